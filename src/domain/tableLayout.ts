import { HANGUL_CHARACTER } from './hangul';
import { splitIntoSegments, type BreakStyle } from './lineBreaking';
import type { TextRange } from './types';

const ASCII_CHARACTER = /[ -~]/;
/** A table stacks rather than wrap a Japanese word in a narrower column than this many em. */
const MIN_JAPANESE_LINE_WIDTH = 4;

const ROUNDING_TOLERANCE = 0.001;

/** Upper estimates of Pretendard JP's advance widths, in em. */
function estimateCharacterWidth(character: string): number {
  if (character === ' ') return 0.28;
  if (ASCII_CHARACTER.test(character)) return 0.5;
  return HANGUL_CHARACTER.test(character) ? 0.9 : 1;
}

function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}

export function estimateTextWidth(text: string): number {
  return sumNumbers([...text].map(estimateCharacterWidth));
}

function measureWidestRange(text: string, ranges: TextRange[]): number {
  return Math.max(0, ...ranges.map(({ start, end }) => estimateTextWidth(text.slice(start, end))));
}

function measureWidestSegment(text: string, cells: TextRange[], style: BreakStyle): number {
  return measureWidestRange(
    text,
    cells.flatMap((cell) => splitIntoSegments(text, cell, style)),
  );
}

/** Keeps Japanese words whole in `cell` if each of them fits in `contentWidth` em. */
export function chooseCellBreakStyle(
  text: string,
  cell: TextRange,
  contentWidth: number,
): BreakStyle {
  return measureWidestSegment(text, [cell], 'phrase') <= contentWidth + ROUNDING_TOLERANCE
    ? 'phrase'
    : 'character';
}

/** Returns widths between `narrow` and `wide` that add up to `tableWidth`. */
function interpolateWidths(narrow: number[], wide: number[], tableWidth: number): number[] {
  const ratio = (tableWidth - sumNumbers(narrow)) / (sumNumbers(wide) - sumNumbers(narrow));
  return narrow.map((width, index) => width + ((wide[index] ?? width) - width) * ratio);
}

/**
 * Returns the width of each column, or null if the columns cannot fit side by side without
 * splitting a Korean word. All widths, and `cellPadding` (both sides together), are in em.
 */
export function computeColumnWidths(
  text: string,
  rows: readonly TextRange[][],
  tableWidth: number,
  cellPadding: number,
): number[] | null {
  const columns = (rows[0] ?? []).map((_, index) => rows.flatMap((row) => row[index] ?? []));
  const unwrappedWidths = columns.map((cells) => measureWidestRange(text, cells) + cellPadding);
  if (sumNumbers(unwrappedWidths) <= tableWidth) return unwrappedWidths;

  const phraseWidths = columns.map(
    (cells) => measureWidestSegment(text, cells, 'phrase') + cellPadding,
  );
  if (sumNumbers(phraseWidths) <= tableWidth)
    return interpolateWidths(phraseWidths, unwrappedWidths, tableWidth);

  const characterWidths = columns.map((cells) => {
    const japaneseWidth = Math.min(
      measureWidestSegment(text, cells, 'phrase'),
      MIN_JAPANESE_LINE_WIDTH,
    );
    return Math.max(measureWidestSegment(text, cells, 'character'), japaneseWidth) + cellPadding;
  });
  if (sumNumbers(characterWidths) <= tableWidth)
    return interpolateWidths(characterWidths, phraseWidths, tableWidth);
  return null;
}
