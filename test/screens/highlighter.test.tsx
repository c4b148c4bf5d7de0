import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadLesson } from '@/content/course';
import { saveHighlight } from '@/database/highlightRepository';

import { FakeDevice } from '../support/fakeDevice';
import {
  getHighlightedText,
  tapCharacter,
  toggleHighlighter,
  traceCharacters,
} from '../support/highlighterDriver';
import {
  advanceTime,
  launchReferenceLesson,
  pressControl,
  renderApp,
  restartApp,
  waitForArticle,
} from '../support/screenDriver';

const { explanation, usage } = loadLesson('go-sipda');
const SELECT_RANGES = 'SELECT start_offset AS start, end_offset AS "end" FROM highlight ORDER BY 1';

async function launchWithHighlighter() {
  const device = await launchReferenceLesson();
  await toggleHighlighter();
  return device;
}

async function launchWithStoredHighlight(start: number, highlightedText: string) {
  const device = await FakeDevice.create({ studiedCount: 50 });
  const end = start + highlightedText.length;
  const highlight = {
    id: 'stored',
    pointId: 'go-sipda',
    start,
    end,
    highlightedText,
    createdAt: '',
  };
  await saveHighlight(device.file.connect(), { ...highlight, field: 'explanation' });
  await renderApp(device);
  await pressControl(/^つぎへ/);
  return device;
}

async function performAccessibilityAction(actionName: string) {
  const [firstRun] = screen.getAllByTestId(/^explanation-run-/);
  fireEvent(firstRun, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

it.each([
  ['forward', 3, 9],
  ['backward', 9, 3],
])('includes both end characters of a %s drag', async (_direction, fromOffset, toOffset) => {
  await launchWithHighlighter();
  await traceCharacters(fromOffset, toOffset);
  expect(getHighlightedText()).toBe(explanation.text.slice(3, 10));
});

it('traces after a long press', async () => {
  await launchWithHighlighter();
  await traceCharacters(0, 4, { gestureName: 'long-press' });
  expect(getHighlightedText()).toBe('-고 싶다');
});

it('stores a drag across two paragraphs as one highlight', async () => {
  const device = await launchWithHighlighter();
  const separatorOffset = explanation.text.indexOf('\n');
  await traceCharacters(separatorOffset - 3, separatorOffset + 3);
  expect(device.file.query(SELECT_RANGES)).toEqual([
    { start: separatorOffset - 3, end: separatorOffset + 4 },
  ]);
});

it('traces across table cells', async () => {
  await launchWithHighlighter();
  await waitForArticle();
  const cellStart = usage.text.indexOf('가다（行く）');
  await traceCharacters(cellStart, cellStart + 8, { field: 'usage' });
  expect(getHighlightedText('usage')).toBe('가다（行く）가고');
});

it('merges a drag with the highlights that it overlaps or adjoins', async () => {
  const device = await launchWithHighlighter();
  await traceCharacters(0, 4);
  await traceCharacters(10, 14);
  await traceCharacters(3, 9);
  expect(device.file.query(SELECT_RANGES)).toEqual([{ start: 0, end: 15 }]);
});

it('discards a cancelled drag', async () => {
  await launchWithHighlighter();
  await traceCharacters(0, 4, { finalState: State.CANCELLED });
  expect(getHighlightedText()).toBe('');
});

it('enables no gesture while the toggle is off', async () => {
  await launchReferenceLesson();
  const gestures = ['drag', 'long-press', 'tap'].map((name) =>
    getByGestureTestId(`explanation-${name}`),
  );
  expect(gestures.map((gesture) => gesture.config.enabled)).toEqual([false, false, false]);
});

it('shows a stored highlight after a restart, with the toggle off', async () => {
  const device = await launchWithHighlighter();
  await traceCharacters(0, 4);
  await restartApp(device);
  await pressControl(/^つぎへ/);
  expect(getHighlightedText()).toBe('-고 싶다');
});

it('keeps the highlight when its deletion is cancelled', async () => {
  await launchWithHighlighter();
  await traceCharacters(0, 4);
  await tapCharacter(1);
  await pressControl('キャンセル');
  expect(getHighlightedText()).toBe('-고 싶다');
});

it('offers no deletion for a tap outside a highlight', async () => {
  await launchWithHighlighter();
  await traceCharacters(0, 4);
  await tapCharacter(20);
  expect(screen.queryByText('このマーカーを消しますか？')).toBeNull();
});

it('moves a highlight to its text after the lesson was edited', async () => {
  await launchWithStoredHighlight(0, '日本語');
  expect(getHighlightedText()).toBe('日本語');
});

it('draws nothing for a highlight whose text was removed from the lesson', async () => {
  await launchWithStoredHighlight(0, '削除された文');
  expect(getHighlightedText()).toBe('');
});

it('highlights a whole paragraph through its accessibility action', async () => {
  await launchReferenceLesson();
  await performAccessibilityAction('highlight');
  expect(getHighlightedText()).toBe(explanation.text.split('\n')[0]);
});

it('clears a paragraph through its accessibility action', async () => {
  await launchWithStoredHighlight(0, '-고 싶다');
  expect(getHighlightedText()).toBe('-고 싶다');

  await performAccessibilityAction('clearHighlight');
  expect(getHighlightedText()).toBe('');
});
