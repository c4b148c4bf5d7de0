import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  chooseWrong,
  completeNextLesson,
  getQuestion,
  launchApp,
  pressControl,
  scrollToRowIndex,
  startFirstQuest,
} from '../support/screenDriver';

it('leads from a locked quest to its first missing point', async () => {
  await launchApp({ studiedCount: 17 });
  await scrollToRowIndex(18);
  await pressControl(/^まとめクエスト 1、あと3項目/);
  await pressControl('No.18を学ぶ');
  expect(screen.getByText(/^No\.18・/)).toBeOnTheScreen();
});

it('names the missing earlier points when a later block is completed', async () => {
  await launchApp({ firstOrder: 61, studiedCount: 19 });
  await completeNextLesson();
  expect(screen.getByText(/あと60項目学ぶと/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'No.1を学ぶ' })).toBeOnTheScreen();
});

it('shows the explanation at once after a wrong answer, with no second try', async () => {
  await launchApp({ studiedCount: 20 });
  await startFirstQuest();
  await chooseWrong();
  expect(screen.getByLabelText(getQuestion().explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'もう一度' })).toBeNull();
});

it.each([
  ['the first clear', 0, 1],
  ['a later clear', 1, 0],
])(
  'on %s, with %i trophies, shows %i trophy animations',
  async (_name, trophyCount, animationCount) => {
    await launchApp({ studiedCount: 20, trophyCount });
    await startFirstQuest();
    await answerQuestions(20);
    expect(screen.queryAllByTestId('celebration')).toHaveLength(animationCount);
  },
);

it('starts again from question 1 on retry', async () => {
  await launchApp({ studiedCount: 20 });
  await startFirstQuest();
  await answerQuestions(20, 10);
  await pressControl('もう一度挑戦する');
  expect(screen.getByText('問題 1 / 20')).toBeOnTheScreen();
});
