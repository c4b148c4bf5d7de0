import { splitIntoSegments } from './lineBreaking';
import type { TextRange } from './types';

const HANGUL_CHARACTER = /[가-힣ㄱ-ㅣ]/;
const ASCII_CHARACTER = /[ -~]/;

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

/** A longer Japanese phrase may wrap inside its cell rather than force the table to stack. */
const MAX_UNBROKEN_JAPANESE_WIDTH = 4;

function estimateMinimumWidth(segment: string): number {
  const width = estimateTextWidth(segment);
  return HANGUL_CHARACTER.test(segment) ? width : Math.min(width, MAX_UNBROKEN_JAPANESE_WIDTH);
}

interface ColumnExtent {
  minimum: number;
  preferred: number;
}

function measureColumn(text: string, cells: TextRange[], cellPadding: number): ColumnExtent {
  const sliceText = ({ start, end }: TextRange): string => text.slice(start, end);
  const segments = cells.flatMap((cell) => splitIntoSegments(text, cell, 'phrase'));
  return {
    minimum: Math.max(0, ...segments.map(sliceText).map(estimateMinimumWidth)) + cellPadding,
    preferred: Math.max(...cells.map(sliceText).map(estimateTextWidth)) + cellPadding,
  };
}

/**
 * Returns the relative width of each column, or null if the columns cannot fit side by side
 * without splitting a Korean word. `tableWidth` and `cellPadding` (both sides) are in em.
 */
export function computeColumnWidths(
  text: string,
  rows: readonly TextRange[][],
  tableWidth: number,
  cellPadding: number,
): number[] | null {
  const columns = (rows[0] ?? []).map((_, columnIndex) =>
    measureColumn(
      text,
      rows.flatMap((row) => row[columnIndex] ?? []),
      cellPadding,
    ),
  );
  const minimumTotal = sumNumbers(columns.map((column) => column.minimum));
  const preferredTotal = sumNumbers(columns.map((column) => column.preferred));
  if (preferredTotal <= tableWidth) return columns.map((column) => column.preferred);
  if (minimumTotal > tableWidth) return null;

  const growthRatio = (tableWidth - minimumTotal) / (preferredTotal - minimumTotal);
  return columns.map(({ minimum, preferred }) => minimum + (preferred - minimum) * growthRatio);
}
