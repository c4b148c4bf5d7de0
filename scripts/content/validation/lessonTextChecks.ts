import type { LessonText } from '@/content/types';

import { BLOCK_SEPARATOR, listBlockTexts, parseLessonText } from '../markup/lessonText';

interface LengthRange {
  min: number;
  max: number;
}

const EXPLANATION_LENGTH: LengthRange = { min: 150, max: 350 };
const USAGE_LENGTH: LengthRange = { min: 350, max: 900 };
const REQUIRED_HEADINGS = ['作り方', '間違えやすいポイント'];
const CONFUSABLE_POINTS_HEADING = '似ている文法';

function checkLength({ text }: LessonText, { min, max }: LengthRange): string[] {
  const length = [...text.replaceAll(BLOCK_SEPARATOR, '')].length;
  if (length >= min && length <= max) return [];
  return [`has ${length} displayed characters; expected ${min} to ${max}`];
}

export function checkExplanation(markup: string): string[] {
  const { lessonText, errors } = parseLessonText(markup);
  return [...errors, ...checkLength(lessonText, EXPLANATION_LENGTH)];
}

export function checkUsage(markup: string, hasConfusablePoints: boolean): string[] {
  const { lessonText, errors } = parseLessonText(markup);
  const headings = listBlockTexts(lessonText, 'heading');
  const expectedHeadings = hasConfusablePoints
    ? [...REQUIRED_HEADINGS, CONFUSABLE_POINTS_HEADING]
    : REQUIRED_HEADINGS;
  const kinds = lessonText.blocks.map(({ kind }) => kind);

  for (const heading of expectedHeadings) {
    if (!headings.includes(heading)) errors.push(`missing heading "## ${heading}"`);
  }
  if (!kinds.includes('table')) errors.push('expected a table');
  if (!kinds.some((kind, index) => kind === 'wrongItem' && kinds[index + 1] === 'correctItem')) {
    errors.push('expected a "- × " item directly followed by a "- ○ " item');
  }
  return [...errors, ...checkLength(lessonText, USAGE_LENGTH)];
}
