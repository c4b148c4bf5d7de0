import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  advanceTime,
  chooseCorrect,
  chooseWrong,
  getQuestion,
  goToSolve,
  launchReferenceLesson,
  pressControl,
  pressTwice,
  selectOption,
  submitText,
} from '../support/screenDriver';

async function launchSolve(modeName = '4択') {
  const device = await launchReferenceLesson();
  await goToSolve();
  await selectOption(modeName);
  return device;
}

describe('four-choice mode', () => {
  it('discloses neither audio nor explanation after a wrong answer', async () => {
    await launchSolve();
    await chooseWrong();
    expect(screen.queryByRole('button', { name: '音声を再生' })).toBeNull();
    expect(screen.queryByLabelText(getQuestion().explanation)).toBeNull();
  });

  it('shows the full sentence and the explanation once the answer is revealed', async () => {
    await launchSolve();
    await chooseWrong();
    await pressControl('答えを見る');
    expect(screen.getByLabelText('주말에 영화를 보고 싶어요.')).toBeOnTheScreen();
    expect(screen.getByLabelText(getQuestion().explanation)).toBeOnTheScreen();
  });

  it('disables only the wrong option on the next try', async () => {
    await launchSolve();
    await chooseWrong();
    await pressControl('もう一度');
    expect(screen.getByRole('button', { name: /、不正解$/ })).toBeDisabled();
    expect(screen.getAllByRole('button', { name: /^[보봐]고 /, disabled: false })).toHaveLength(3);
  });

  it('keeps the first answer wrong after a switch of mode', async () => {
    const device = await launchSolve();
    await chooseWrong();
    await selectOption('入力');
    await submitText('보고 싶어요');
    expect(device.file.query('SELECT correct_first FROM answer_log')).toEqual([
      { correct_first: 0 },
    ]);
  });

  it('announces the grade to screen readers', async () => {
    await launchSolve();
    await chooseCorrect();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('正解！');
  });

  it('grades once when a choice is pressed twice', async () => {
    const device = await launchSolve();
    pressTwice(screen.getAllByTestId('choice')[0]);
    await advanceTime();
    expect(device.services.haptics.signalGrade).toHaveBeenCalledTimes(1);
  });

  it('advances one question when Next is pressed twice', async () => {
    await launchSolve();
    await chooseCorrect();
    pressTwice(screen.getByRole('button', { name: 'つぎの問題へ' }));
    expect(screen.getByText('問題 2 / 5')).toBeOnTheScreen();
  });

  it('returns from the Read text to the same feedback', async () => {
    await launchSolve();
    await chooseCorrect();
    await pressControl('文法の解説を読み直す');
    await pressControl('戻る');
    expect(screen.getByText('正解！')).toBeOnTheScreen();
  });
});

describe('input mode', () => {
  it.each([
    ['in NFD', '보고 싶어요'.normalize('NFD')],
    ['with an ideographic space and a tilde', ' 보고\u3000싶어요~'],
  ])('accepts the answer %s', async (_description, input) => {
    await launchSolve('入力');
    await submitText(input);
    expect(screen.getByText('正解！')).toBeOnTheScreen();
  });

  it.each([
    ['보고싶어요', '分かち書き（スペース）を見直しましょう'],
    ['보고 십어요', '3文字目のパッチムを見直しましょう'],
    ['ポゴシポヨ', 'ハングルで入力しましょう'],
  ])('answers %s with the hint %s', async (input, expectedHint) => {
    await launchSolve('入力');
    await submitText(input);
    expect(screen.getByLabelText(expectedHint)).toBeOnTheScreen();
  });

  it.each([' ', '\u3000', '。？'])('cannot submit %j', async (input) => {
    await launchSolve('入力');
    fireEvent.changeText(screen.getByLabelText('答え'), input);
    expect(screen.getByRole('button', { name: '答え合わせ' })).toBeDisabled();
  });

  it('refuses a 10,000-character paste with a note and logs no answer', async () => {
    const device = await launchSolve('入力');
    await submitText('가'.repeat(10_000));
    expect(screen.getByText('答えは100文字以内で入力してください')).toBeOnTheScreen();
    expect(device.file.query('SELECT * FROM answer_log')).toEqual([]);
  });

  it('stores SQL as text', async () => {
    const device = await launchSolve('入力');
    await submitText("'); DROP TABLE");
    expect(device.file.query('SELECT first_answer FROM answer_log')).toEqual([
      { first_answer: "'); DROP TABLE" },
    ]);
  });

  it('restores the typed text for the next try', async () => {
    await launchSolve('入力');
    await submitText('보고 있어요');
    await pressControl('もう一度');
    expect(screen.getByLabelText('答え').props.defaultValue).toBe('보고 있어요');
  });

  it('grades the latest text that the input method reported when Return is pressed', async () => {
    await launchSolve('入力');
    const field = screen.getByLabelText('答え');
    fireEvent.changeText(field, '보고 싶엉');
    fireEvent.changeText(field, '보고 싶어요');
    fireEvent(field, 'submitEditing');
    await advanceTime();
    expect(screen.getByText('正解！')).toBeOnTheScreen();
  });

  it('starts the next question empty when the composition is committed late', async () => {
    await launchSolve('入力');
    const { onChangeText } = screen.getByLabelText('答え').props;
    await submitText('보고 싶어요');
    await pressControl('つぎの問題へ');
    act(() => onChangeText('보고 싶어요'));
    expect(screen.getByRole('button', { name: '答え合わせ' })).toBeDisabled();
  });

  it('explains how to add a Korean keyboard on this OS', async () => {
    await launchSolve('入力');
    await pressControl('ハングルを入力するには');
    expect(screen.getByLabelText(Platform.OS === 'ios' ? /「一般」/ : /Gboard/)).toBeOnTheScreen();
  });
});
