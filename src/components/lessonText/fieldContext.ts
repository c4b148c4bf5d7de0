import type { LessonText } from '@/content/types';
import type { TextRange } from '@/domain/types';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { HighlightTarget } from '@/stores/highlightStore';

import type { CharacterLocator } from './characterLocator';

/** What every run of text in one field (解説 or 使い方) shares. Constant while the field is mounted. */
export interface Field {
  target: HighlightTarget;
  lessonText: LessonText;
  locator: CharacterLocator;
  isReadOnly: boolean;
}

export const [FieldContext, useField] = createRequiredContext<Field>('FieldContext');

/** The stored highlights merged with the one being traced. Changes on every step of a drag. */
export const [DrawnRangesContext, useDrawnRanges] =
  createRequiredContext<TextRange[]>('DrawnRangesContext');
