import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getRowName,
  launchApp,
  openTab,
  pressControl,
} from '../support/screenDriver';

async function launchWeak(weakOrders: number[]) {
  await launchApp({ studiedCount: 3, weakOrders });
  await openTab('苦手');
}

it('explains the star when the list is empty', async () => {
  await launchWeak([]);
  expect(screen.getByText(/星を押すと/)).toBeOnTheScreen();
});

it('opens a point at Solve', async () => {
  await launchWeak([2]);
  await pressControl(getRowName('ayo-eoyo'));
  expect(screen.getByTestId('question-ayo_eoyo_q1')).toBeOnTheScreen();
});

it('shows the new score in the list after practice', async () => {
  await launchWeak([2]);
  await pressControl(getRowName('ayo-eoyo'));
  await answerQuestions(5);
  await pressControl('苦手リストへ');
  expect(screen.getByText('前回 5/5')).toBeOnTheScreen();
});

it('drills the questions of every starred point', async () => {
  await launchWeak([1, 2, 3]);
  await pressControl('まとめて特訓する');
  expect(screen.getByText('問題 1 / 15')).toBeOnTheScreen();
});

it('gives a result for the answered questions when a drill is ended early', async () => {
  await launchWeak([1, 2]);
  await pressControl('まとめて特訓する');
  await answerQuestions(3, 1);
  await pressControl('閉じる');
  await pressControl('結果を見る');
  expect(screen.getByLabelText('正解 2 / 3')).toBeOnTheScreen();
});

it('mounts only the first rows of a long list of missed questions', async () => {
  await launchApp({ studiedCount: 5, weakOrders: [1, 2, 3, 4, 5] });
  await openTab('苦手');
  await pressControl('まとめて特訓する');
  await answerQuestions(25, 25);
  expect(screen.getAllByLabelText(/問題\d+・不正解$/)).toHaveLength(20);
});
