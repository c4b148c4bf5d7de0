import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { TimePicker } from '@/components/TimePicker';
import { TAB_ROLE } from '@/components/Touchable';
import { getPoint } from '@/content/course';
import { showNotice } from '@/services/notice';
import { isQuestQuestion } from '@/stores/attemptPlan';

import { findQuestionByTestId, listDistractors } from './courseQuestions';
import { FakeDevice } from './fakeDevice';
import type { Sample } from '../../dev/sampleProgress';

type Name = string | RegExp;

const FRAME_MS = 17;

/** Advances the fake clock by `durationMs`, then lets queued writes commit. */
export async function advanceTime(durationMs = FRAME_MS) {
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await new Promise(setImmediate);
  });
}

export async function renderApp(device: FakeDevice) {
  render(<App services={{ ...device.services, showNotice, TimePicker }} />);
  await advanceTime();
  await advanceTime();
}

/** Without a `sample`, starts as a fresh install. */
export async function launchApp(sample?: Sample) {
  const device = await FakeDevice.create(sample);
  await renderApp(device);
  return device;
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await renderApp(device);
}

export async function advanceDays(device: FakeDevice, dayCount: number) {
  act(() => device.advanceDays(dayCount));
  await advanceTime();
}

export async function pressControl(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function selectOption(name: Name) {
  return pressControl(name, 'radio');
}

export function openTab(name: string) {
  return pressControl(new RegExp(`^${name}(、|$)`), TAB_ROLE);
}

/** Matches the label of a point's row in any list. */
export function getRowName(pointId: string) {
  return new RegExp(`^No\\.${getPoint(pointId).order} `);
}

export async function waitForArticle() {
  while (!screen.queryByTestId('lesson-article-complete')) await advanceTime();
}

export async function leaveAttempt() {
  await pressControl('閉じる');
  await pressControl('やめる');
}

export async function goToSolve() {
  await pressControl('例文を聞く');
  await pressControl('問題を解く');
}

/** Launches on point 51, `-고 싶다`, whose first answer is `보고 싶어요`. */
export async function launchReferenceLesson() {
  const device = await launchApp({ studiedCount: 50 });
  await pressControl(/^つぎへ/);
  return device;
}

export function getQuestion() {
  return findQuestionByTestId(screen.getByTestId(/^question-/).props.testID);
}

async function pressChoice(choice: string) {
  const choices = screen.getAllByTestId('choice');
  fireEvent.press(choices.find((element) => element.props.accessibilityLabel === choice));
  await advanceTime();
}

export function chooseCorrect() {
  return pressChoice(getQuestion().answer);
}

export function chooseWrong() {
  return pressChoice(listDistractors(getQuestion())[0]);
}

export async function submitText(text: string) {
  fireEvent.changeText(screen.getByLabelText('答え'), text);
  await pressControl('答え合わせ');
}

/** Answers `questionCount` questions, the first `wrongCount` of them wrongly. */
export async function answerQuestions(questionCount: number, wrongCount = 0) {
  for (let index = 0; index < questionCount; index += 1) {
    const canRetry = !isQuestQuestion(getQuestion());
    await (index < wrongCount ? chooseWrong() : chooseCorrect());
    if (index < wrongCount && canRetry) await pressControl('答えを見る');
    await pressControl(/^(つぎの問題へ|結果を見る)$/);
  }
}

export async function completeNextLesson(wrongCount = 0) {
  await pressControl(/^つぎへ/);
  await goToSolve();
  await answerQuestions(5, wrongCount);
}

/** Scrolls the visible list to its row at `rowIndex`, which mounts the rows around it. */
export async function scrollToRowIndex(rowIndex: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * 64 },
    contentSize: { width: 390, height: 8000 },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(screen.getByTestId('tab-list'), { nativeEvent });
  await advanceTime(200);
}

export async function startFirstQuest() {
  await scrollToRowIndex(18);
  await pressControl(/^まとめクエスト 1、/);
  await pressControl('クエストを始める');
}

/** Delivers two presses before React has rendered the result of the first. */
export function pressTwice(element: Parameters<typeof fireEvent.press>[0]) {
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}
