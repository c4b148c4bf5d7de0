import * as fc from 'fast-check';

import { addLocalDays } from './localDate';
import { countBestStreak, countCurrentStreak } from './streak';

/** `pattern` has one character per date from 25 December 2026: `x` for study, `-` for 0 seconds. */
function createStudyDays(pattern: string) {
  return [...pattern].map((mark, index) => ({
    date: addLocalDays('2026-12-25', index),
    seconds: mark === 'x' ? 1 : 0,
    pointsStudied: 0,
  }));
}

const anyPattern = fc.string({
  unit: fc.constantFrom('x', 'x', '-'),
  minLength: 1,
  maxLength: 90,
  size: 'max',
});

describe('countCurrentStreak', () => {
  it('is 0 without study', () => {
    expect(countCurrentStreak([], '2026-12-25')).toBe(0);
  });

  it('counts consecutive dates up to today across the new year', () => {
    expect(countCurrentStreak(createStudyDays('xxxxxxxx'), '2027-01-01')).toBe(8);
  });

  it('is kept while today is not yet studied', () => {
    expect(countCurrentStreak(createStudyDays('xxx'), '2026-12-28')).toBe(3);
  });

  it('is 0 after a whole day without study', () => {
    expect(countCurrentStreak(createStudyDays('xxx'), '2026-12-29')).toBe(0);
  });

  it('does not count a date with 0 seconds', () => {
    expect(countCurrentStreak(createStudyDays('xx-x'), '2026-12-28')).toBe(1);
  });

  it('ignores dates after today', () => {
    expect(countCurrentStreak(createStudyDays('xx---x'), '2026-12-26')).toBe(2);
  });

  it('equals the length of the run that ends today or yesterday, for any history', () => {
    fc.assert(
      fc.property(anyPattern, (pattern) => {
        const studyDays = createStudyDays(pattern);
        const [, lastRun] = pattern.match(/(x*)-?$/);
        expect(countCurrentStreak(studyDays, studyDays.at(-1).date)).toBe(lastRun.length);
      }),
    );
  });
});

describe('countBestStreak', () => {
  it('is 0 without study', () => {
    expect(countBestStreak([])).toBe(0);
  });

  it('equals the length of the longest run, for any history', () => {
    fc.assert(
      fc.property(anyPattern, (pattern) => {
        const runLengths = pattern.split('-').map((run) => run.length);
        expect(countBestStreak(createStudyDays(pattern))).toBe(Math.max(...runLengths));
      }),
    );
  });
});
