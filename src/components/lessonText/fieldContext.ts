import type { StoreApi } from 'zustand';

import type { LessonText } from '@/content/types';
import type { TextRange } from '@/domain/types';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { HighlightTarget } from '@/stores/highlightStore';

import type { CharacterLocator } from './characterLocator';

export interface TraceState {
  tracedRange: TextRange | null;
}

/** What every run of text in one field (解説 or 使い方) shares. Constant while the field is mounted. */
export interface LessonFieldState {
  target: HighlightTarget;
  lessonText: LessonText;
  locator: CharacterLocator;
  /** The range under the finger. A store, so that a drag re-renders only the runs it changes. */
  traceStore: StoreApi<TraceState>;
  isReadOnly: boolean;
}

export const [LessonFieldContext, useLessonField] =
  createRequiredContext<LessonFieldState>('LessonFieldContext');

/** Where the field's stored highlights are drawn. */
export const [StoredRangesContext, useStoredRanges] =
  createRequiredContext<TextRange[]>('StoredRangesContext');
