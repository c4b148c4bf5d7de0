import { findNextPoint, summarizeLevel } from './courseProgress';
import { createProgress } from './reviewSchedule';
import { createStudiedRange, SYNTHETIC_POINTS } from '../../test/support/syntheticCourse';

describe('findNextPoint', () => {
  it.each([
    ['beginner', 1],
    ['intermediate', 61],
    ['advanced', 161],
  ] as const)('starts %s at point %i', (level, order) => {
    expect(findNextPoint(SYNTHETIC_POINTS, {}, level)?.order).toBe(order);
  });

  it('returns a skipped point before the points after it', () => {
    const progress = { ...createStudiedRange(1, 2), ...createStudiedRange(4, 10) };
    expect(findNextPoint(SYNTHETIC_POINTS, progress, 'beginner')?.order).toBe(3);
  });

  it('treats a point that is only starred as unstudied', () => {
    const progress = { p1: { ...createProgress('p1'), weak: true } };
    expect(findNextPoint(SYNTHETIC_POINTS, progress, 'beginner')?.order).toBe(1);
  });

  it('continues in a later level when the current level is finished', () => {
    const progress = createStudiedRange(61, 160);
    expect(findNextPoint(SYNTHETIC_POINTS, progress, 'intermediate')?.order).toBe(161);
  });

  it('falls back to an earlier level when the later levels are finished too', () => {
    const progress = createStudiedRange(61, 200);
    expect(findNextPoint(SYNTHETIC_POINTS, progress, 'intermediate')?.order).toBe(1);
  });

  it('returns undefined when every point is studied', () => {
    expect(findNextPoint(SYNTHETIC_POINTS, createStudiedRange(1, 200), 'advanced')).toBeUndefined();
  });
});

describe('summarizeLevel', () => {
  it('counts only the points of the given level', () => {
    const progress = {
      ...createStudiedRange(1, 65, { mastered: true }),
      ...createStudiedRange(66, 94),
    };
    expect(summarizeLevel(SYNTHETIC_POINTS, progress, 'intermediate')).toEqual({
      totalCount: 100,
      studiedCount: 34,
      masteredCount: 5,
      growthStage: 'sprout',
    });
  });
});
