import path from 'node:path';

import { BLANK } from '@/content/types';

import { checkLeftoverMarkup } from '../markup/leftoverMarkup';
import { parseRichText } from '../markup/richText';

export function checkCount(actualCount: number, expectedCount: number): string[] {
  return actualCount === expectedCount ? [] : [`expected ${expectedCount}, found ${actualCount}`];
}

export function checkFileName(file: string, expectedStem: string): string[] {
  const expectedName = `${expectedStem}.yaml`;
  return path.basename(file) === expectedName ? [] : [`expected file name "${expectedName}"`];
}

/** `prefix` contains only `[a-z0-9_]`, so a valid `id` does too. */
export function checkItemId(id: string, prefix: string): string[] {
  const isValid = id.startsWith(prefix) && /^\d+$/.test(id.slice(prefix.length));
  return isValid ? [] : [`expected "${prefix}" followed by digits, found "${id}"`];
}

/** Checks plain `text` that must contain exactly one blank. */
export function checkTextWithBlank(text: string): string[] {
  const blanks = text.match(/_+/g) ?? [];
  const hasOneBlank = blanks.length === 1 && blanks[0] === BLANK;
  return [
    ...(hasOneBlank ? [] : [`expected exactly one blank "${BLANK}", found [${blanks.join(', ')}]`]),
    ...checkLeftoverMarkup(text.replaceAll('_', '')),
  ];
}

export function checkEmphasizedText(markup: string): string[] {
  const { richText, errors } = parseRichText(markup);
  return richText.emphasis.length > 0 ? errors : [...errors, 'expected at least one **emphasis**'];
}
