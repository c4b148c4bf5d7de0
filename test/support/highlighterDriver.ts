import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { LessonField } from '@/domain/types';

import { getCharacterPoint } from './gridLayout';
import { advanceTime, pressControl } from './screenDriver';

interface TraceOptions {
  field?: LessonField;
  gestureName?: 'drag' | 'long-press';
  finalState?: State;
}

export function toggleHighlighter() {
  return pressControl('マーカー', 'switch');
}

export async function traceCharacters(
  fromOffset: number,
  toOffset: number,
  options: TraceOptions = {},
) {
  const { field = 'explanation', gestureName = 'drag', finalState = State.END } = options;
  act(() =>
    fireGestureHandler(getByGestureTestId(`${field}-${gestureName}`), [
      { state: State.BEGAN, ...getCharacterPoint(fromOffset) },
      { state: State.ACTIVE, ...getCharacterPoint(fromOffset + 1) },
      { state: State.ACTIVE, ...getCharacterPoint(toOffset) },
      { state: finalState, ...getCharacterPoint(toOffset) },
    ]),
  );
  await advanceTime();
}

export async function tapCharacter(offset: number) {
  const point = getCharacterPoint(offset);
  act(() =>
    fireGestureHandler(getByGestureTestId('explanation-tap'), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
      { state: State.END, ...point },
    ]),
  );
  await advanceTime();
}

/** Returns the characters of `field` that are painted with the marker. */
export function getHighlightedText(field: LessonField = 'explanation'): string {
  return screen
    .getAllByTestId(new RegExp(`^${field}-character-`), { includeHiddenElements: true })
    .filter((character) => StyleSheet.flatten(character.props.style).backgroundColor)
    .map((character) => character.props.children)
    .join('')
    .replaceAll('\u00A0', ' ');
}
