import { screen, within } from '@testing-library/react-native';

import { createClipPlayer } from '@/services/audio';

import { FakeDevice } from '../support/fakeDevice';
import { getLastNativePlayer } from '../support/fakeExpoAudio';
import {
  getHighlightedText,
  tapCharacter,
  toggleHighlighter,
  traceCharacters,
} from '../support/highlighterDriver';
import {
  advanceDays,
  answerQuestions,
  chooseCorrect,
  completeNextLesson,
  getRowName,
  goToSolve,
  launchApp,
  launchReferenceLesson,
  leaveAttempt,
  openTab,
  pressControl,
  renderApp,
  scrollToRowIndex,
  selectOption,
  startFirstQuest,
  submitText,
} from '../support/screenDriver';

it('1. First launch: intermediate shows 0/100, three seeds, and Next opens point 61', async () => {
  await launchApp();

  await pressControl(/^中級/);

  expect(screen.getByRole('radio', { name: /^中級.*100項目中0項目を学習/ })).toBeChecked();
  expect(screen.getAllByRole('radio', { name: /たね/ })).toHaveLength(3);
  await pressControl(/^つぎへ/);
  expect(screen.getByText('No.61・TOPIK 3級')).toBeOnTheScreen();
});

it('2. Review scheduling: a studied point is not due today and is listed a day later', async () => {
  const device = await launchApp({ studiedCount: 0 });
  await completeNextLesson();
  await pressControl('ホームへ');

  await openTab('復習');
  expect(screen.getByText('今日の復習はありません')).toBeOnTheScreen();

  await advanceDays(device, 1);
  expect(screen.getByRole('button', { name: getRowName('ida') })).toBeOnTheScreen();
});

it('3. Mastery: the review at stage 2 gives stage 3 and the gold star, and leaves Review', async () => {
  const device = await launchApp({ studiedCount: 1, dueCount: 1 });
  await openTab('復習');
  expect(screen.getByText('3/3')).toBeOnTheScreen();

  await pressControl(getRowName('ida'));
  await answerQuestions(5);
  await pressControl('ホームへ');

  expect(device.file.query('SELECT review_stage FROM point_progress')).toEqual([
    { review_stage: 3 },
  ]);
  const row = screen.getByRole('button', { name: getRowName('ida') });
  expect(within(row).getByTestId('gold-star')).toBeOnTheScreen();
  await openTab('復習');
  expect(screen.getByText('今日の復習はありません')).toBeOnTheScreen();
});

it('4. Try again: a corrected answer regrades as correct and is scored as first-wrong', async () => {
  const device = await launchReferenceLesson();
  await goToSolve();
  await selectOption('入力');

  await submitText('보고 있어요');
  await pressControl('もう一度');
  await submitText('보고 싶어요');

  expect(screen.getByText('正解！')).toBeOnTheScreen();
  expect(device.file.query('SELECT correct, total FROM attempt')).toEqual([
    { correct: 0, total: 1 },
  ]);
  expect(device.file.query('SELECT * FROM answer_log')).toMatchObject([
    {
      first_answer: '보고 있어요',
      final_answer: '보고 싶어요',
      correct_first: 0,
      correct_final: 1,
      used_try_again: 1,
    },
  ]);
});

it('5. Four-choice mode: four options show, and one tap grades the question', async () => {
  await launchReferenceLesson();
  await goToSolve();
  await selectOption('入力');

  await selectOption('4択');
  expect(screen.getAllByTestId('choice')).toHaveLength(4);

  await chooseCorrect();
  expect(screen.getByText('正解！')).toBeOnTheScreen();
});

it('6. Quest unlock and clear: point 20 opens quest 1, and 16 of 20 wins a trophy', async () => {
  await launchApp({ studiedCount: 19 });
  await scrollToRowIndex(18);
  expect(screen.getByRole('button', { name: /^まとめクエスト 1、あと1項目/ })).toBeOnTheScreen();

  await completeNextLesson();
  await pressControl('まとめクエストへ');
  await pressControl('クエストを始める');
  await answerQuestions(20, 4);

  expect(screen.getByText('クエストクリア！')).toBeOnTheScreen();
  await pressControl('ホームへ');
  await openTab('記録');
  expect(screen.getAllByLabelText(/獲得済み/)).toHaveLength(1);
});

it('7. Quest fail: 15 of 20 shows the fail result and awards no trophy', async () => {
  await launchApp({ studiedCount: 20 });

  await startFirstQuest();
  await answerQuestions(20, 5);

  expect(screen.getByText('あと1問でクリア')).toBeOnTheScreen();
  await pressControl('ホームへ');
  await openTab('記録');
  expect(screen.getAllByLabelText(/未獲得/)).toHaveLength(10);
});

it('8. Weak list: a point starred in Read is listed, and unstarring removes it', async () => {
  await launchApp({ studiedCount: 0 });
  await pressControl(getRowName('at-eot'));

  await pressControl(/苦手リスト/, 'checkbox');
  await leaveAttempt();
  await openTab('苦手');
  expect(screen.getByRole('button', { name: getRowName('at-eot') })).toBeOnTheScreen();

  await pressControl(/苦手リスト/, 'checkbox');
  expect(screen.queryByRole('button', { name: getRowName('at-eot') })).toBeNull();
});

it('9. Highlights: a traced highlight persists after reopening, and deleting removes it', async () => {
  const device = await launchReferenceLesson();
  await toggleHighlighter();
  await traceCharacters(0, 4);

  await leaveAttempt();
  await pressControl(/^つぎへ/);
  expect(getHighlightedText()).toBe('-고 싶다');

  await toggleHighlighter();
  await tapCharacter(1);
  await pressControl('消す');
  expect(getHighlightedText()).toBe('');
  expect(device.file.query('SELECT * FROM highlight')).toEqual([]);
});

it('10. Reminder permission: denial turns the toggle off again and shows the note', async () => {
  const device = await launchApp({ studiedCount: 0 });
  const schedule = jest.spyOn(device.reminder, 'schedule');
  device.isPermissionDenied = true;
  await openTab('設定');

  await pressControl('毎日お知らせする', 'switch');

  expect(schedule).toHaveBeenCalledWith('20:00');
  expect(screen.getByRole('switch', { name: '毎日お知らせする' })).not.toBeChecked();
  expect(screen.getByText(/通知が許可されていません/)).toBeOnTheScreen();
});

it('11. Offline: an example and a question play from bundled files with no network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  const device = await FakeDevice.create({ studiedCount: 50 });
  device.services.clipPlayer = createClipPlayer();
  const nativePlayer = getLastNativePlayer();
  await renderApp(device);
  await pressControl(/^つぎへ/);

  await pressControl('例文を聞く');
  await pressControl(/^例文1を再生/);
  await pressControl('問題を解く');
  await chooseCorrect();
  await pressControl('音声を再生');

  expect(nativePlayer.playedSources).toEqual(['go_sipda_e1.mp3', 'go_sipda_q1.mp3']);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('12. Interval validation: 3/2/7 cannot be saved and shows the message', async () => {
  const device = await launchApp({ studiedCount: 0 });
  await openTab('設定');

  await pressControl('1回目の間隔を長くする');
  await pressControl('1回目の間隔を長くする');
  await pressControl('2回目の間隔を短くする');
  await pressControl('保存');

  expect(screen.getAllByText(/^\d+日後$/).map(({ props }) => props.children)).toEqual([
    '3日後',
    '2日後',
    '7日後',
  ]);
  expect(screen.getByText('前の回より長い間隔にしてください')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '保存' })).toBeDisabled();
  expect(device.file.query('SELECT intervals FROM settings')).toEqual([{ intervals: '[1,3,7]' }]);
});
