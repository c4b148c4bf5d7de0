import * as fc from 'fast-check';

import {
  clipRanges,
  containsOffset,
  listDrawnRanges,
  locateHighlight,
  mergeRanges,
  subtractRange,
} from './highlightRange';
import type { Highlight, TextRange } from './types';

function createRange(start: number, end: number): TextRange {
  return { start, end };
}

function collectOffsets(ranges: TextRange[]): Set<number> {
  return new Set(
    ranges.flatMap(({ start, end }) => Array.from({ length: end - start }, (_, i) => start + i)),
  );
}

const anyRange = fc
  .tuple(fc.nat(60), fc.integer({ min: 1, max: 15 }))
  .map(([start, length]) => createRange(start, start + length));
const anyRanges = fc.array(anyRange);

describe('mergeRanges', () => {
  it.each([
    ['overlapping', createRange(3, 8), createRange(0, 8)],
    ['adjacent', createRange(5, 8), createRange(0, 8)],
    ['nested', createRange(1, 3), createRange(0, 5)],
  ])('merges %s ranges', (_, range, expected) => {
    expect(mergeRanges([range, createRange(0, 5)])).toEqual([expected]);
  });

  it('covers exactly the offsets of its input', () => {
    fc.assert(
      fc.property(anyRanges, (ranges) => {
        expect(collectOffsets(mergeRanges(ranges))).toEqual(collectOffsets(ranges));
      }),
    );
  });

  it('returns sorted ranges with a gap between neighbors', () => {
    fc.assert(
      fc.property(anyRanges, (ranges) => {
        const boundaries = mergeRanges(ranges).flatMap(({ start, end }) => [start, end]);
        expect(boundaries).toEqual([...new Set(boundaries)].sort((a, b) => a - b));
      }),
    );
  });

  it('gives the same result when ranges are added one at a time', () => {
    fc.assert(
      fc.property(anyRanges, (ranges) => {
        const merged = ranges.reduce((result, range) => mergeRanges([...result, range]), []);
        expect(merged).toEqual(mergeRanges(ranges));
      }),
    );
  });

  it('does not mutate its input', () => {
    const ranges = [createRange(3, 8), createRange(0, 5)];
    mergeRanges(ranges);
    expect(ranges).toEqual([createRange(3, 8), createRange(0, 5)]);
  });
});

describe('range operations', () => {
  it('includes start and excludes end', () => {
    const results = [1, 2, 3, 4].map((offset) => containsOffset(createRange(2, 4), offset));
    expect(results).toEqual([false, true, true, false]);
  });

  it('clips ranges to the bounds and drops those outside', () => {
    const ranges = [createRange(0, 3), createRange(2, 5), createRange(7, 12)];
    expect(clipRanges(ranges, createRange(3, 9))).toEqual([createRange(3, 5), createRange(7, 9)]);
  });

  it('subtracts exactly the offsets of the removed range', () => {
    fc.assert(
      fc.property(anyRange, anyRange, (range, removed) => {
        const removedOffsets = collectOffsets([removed]);
        const expected = [...collectOffsets([range])].filter((i) => !removedOffsets.has(i));
        expect([...collectOffsets(subtractRange(range, removed))]).toEqual(expected);
      }),
    );
  });
});

describe('re-anchoring', () => {
  const highlight = { start: 6, end: 8, highlightedText: '語幹' } as Highlight;

  it.each([
    ['keeps the offset in unchanged text', '語幹と動詞の語幹', 6],
    ['follows text that moved later', 'これは、その動詞の語幹', 9],
    ['follows text that moved earlier', '語幹につける', 0],
    ['prefers the nearer, later occurrence', '語幹と形容詞の語幹', 7],
    ['prefers the nearer, earlier occurrence', 'この動詞の語幹と形容詞の語幹', 5],
  ])('%s', (_, text, start) => {
    expect(locateHighlight(highlight, text)).toEqual(createRange(start, start + 2));
  });

  it('draws nothing when highlightedText no longer occurs', () => {
    expect(listDrawnRanges([highlight], '動詞の基本形につけます')).toEqual([]);
  });

  it('never marks other words, whatever the edit', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...'語幹の'), maxLength: 20 });
    fc.assert(
      fc.property(anyText, (text) => {
        const range = locateHighlight(highlight, text);
        const markedText = range && text.slice(range.start, range.end);
        expect(markedText).toBe(text.includes('語幹') ? '語幹' : null);
      }),
    );
  });
});
