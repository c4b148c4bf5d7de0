import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  answerQuestions,
  chooseCorrect,
  getRowName,
  pressTwice,
  launchApp,
  openTab,
  pressControl,
  restartApp,
} from '../support/screenDriver';
import { SqliteFile } from '../support/sqliteFile';

async function launchReview(dueCount: number) {
  const device = await launchApp({ studiedCount: 3, dueCount });
  await openTab('復習');
  return device;
}

it('lists due points oldest first, with their stage and age', async () => {
  await launchReview(3);
  const labels = screen
    .getAllByRole('button', { name: /^No\./ })
    .map((row) => row.props.accessibilityLabel);
  expect(labels).toEqual([
    expect.stringMatching(/^No\.1 .*復習3回目、2日遅れ$/),
    expect.stringMatching(/^No\.2 .*復習2回目、1日遅れ$/),
    expect.stringMatching(/^No\.3 .*復習1回目、今日$/),
  ]);
});

it('shows the next due date when nothing is due', async () => {
  await launchReview(0);
  expect(screen.getByText('つぎの復習は 1月13日（水）')).toBeOnTheScreen();
});

it('runs the due points in order', async () => {
  await launchReview(2);
  await pressControl('順番に復習する');
  await answerQuestions(5);
  await pressControl('つぎの復習へ（残り1件）');
  expect(screen.getByTestId(/^question-ayo_eoyo/)).toBeOnTheScreen();
});

it('counts a review that is closed after its fifth answer', async () => {
  await launchReview(1);
  await pressControl('順番に復習する');
  await answerQuestions(4);
  await chooseCorrect();
  await pressControl('閉じる');
  expect(screen.getByText('축하해요! 習得しました')).toBeOnTheScreen();
});

it('advances one stage when Finish is pressed twice', async () => {
  const device = await launchReview(3);
  await pressControl(getRowName('banmal'));
  await answerQuestions(4);
  await chooseCorrect();
  pressTwice(screen.getByRole('button', { name: '結果を見る' }));
  await advanceTime();
  const rows = device.file.query(
    "SELECT review_stage FROM point_progress WHERE point_id = 'banmal'",
  );
  expect(rows).toEqual([{ review_stage: 1 }]);
});

it('keeps the point due, with its time and answers, when the app is killed at question 4', async () => {
  const device = await launchReview(1);
  await pressControl('順番に復習する');
  await advanceTime(30_000);
  await answerQuestions(3);

  // A killed app runs no cleanup, so nothing more reaches the file.
  const fileAtKill = await SqliteFile.create(device.file.exportBytes());
  device.file = fileAtKill;
  await restartApp(device);

  expect(screen.getByLabelText('復習、1件')).toBeOnTheScreen();
  expect(fileAtKill.query('SELECT seconds, total FROM attempt')).toEqual([
    { seconds: 30, total: 3 },
  ]);
});
