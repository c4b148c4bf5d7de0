import type { Highlight, TextRange } from './types';

export function containsOffset(range: TextRange, offset: number): boolean {
  return range.start <= offset && offset < range.end;
}

/** Returns true if `a` and `b` overlap or are adjacent. */
function areRangesConnected(a: TextRange, b: TextRange): boolean {
  return a.start <= b.end && b.start <= a.end;
}

/** Returns sorted ranges that cover the same characters and neither overlap nor adjoin. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Returns the parts of `ranges` that lie inside `bounds`. */
export function clipRanges(ranges: readonly TextRange[], bounds: TextRange): TextRange[] {
  return ranges
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}

/**
 * Returns the occurrence of `highlightedText` in `text` that is nearest to the stored offset,
 * or null if an edit to the lesson removed it.
 */
export function locateHighlight(
  { start, highlightedText }: Pick<Highlight, 'start' | 'highlightedText'>,
  text: string,
): TextRange | null {
  const [nearestStart] = [
    text.lastIndexOf(highlightedText, start),
    text.indexOf(highlightedText, start),
  ]
    .filter((index) => index !== -1)
    .sort((a, b) => Math.abs(a - start) - Math.abs(b - start));
  if (nearestStart === undefined) return null;
  return { start: nearestStart, end: nearestStart + highlightedText.length };
}

/** Returns the merged ranges at which `highlights` are drawn in `text`. */
export function listDrawnRanges(highlights: readonly Highlight[], text: string): TextRange[] {
  return mergeRanges(highlights.flatMap((highlight) => locateHighlight(highlight, text) ?? []));
}

/** Returns the `highlights` that are drawn over or next to `range`. */
export function listConnectedHighlights(
  highlights: readonly Highlight[],
  text: string,
  range: TextRange,
): Highlight[] {
  return highlights.filter((highlight) => {
    const location = locateHighlight(highlight, text);
    return location !== null && areRangesConnected(location, range);
  });
}

/** Returns what remains of `range` outside `removedRange`. */
export function subtractRange(range: TextRange, removedRange: TextRange): TextRange[] {
  return [
    ...clipRanges([range], { start: range.start, end: removedRange.start }),
    ...clipRanges([range], { start: removedRange.end, end: range.end }),
  ];
}
