import { createProgress } from '@/domain/reviewSchedule';
import type { CoursePoint, Level, PointProgress, ProgressByPointId } from '@/domain/types';

function getLevel(order: number): Level {
  if (order <= 60) return 'beginner';
  return order <= 160 ? 'intermediate' : 'advanced';
}

/** Has the course's shape without its content. The id of point n is `p${n}`. */
export const SYNTHETIC_POINTS: CoursePoint[] = Array.from({ length: 200 }, (_, index) => ({
  id: `p${index + 1}`,
  order: index + 1,
  level: getLevel(index + 1),
}));

/** Marks the points from `firstOrder` to `lastOrder` as studied, then applies `overrides` to each. */
export function createStudiedRange(
  firstOrder: number,
  lastOrder: number,
  overrides: Partial<PointProgress> = {},
): ProgressByPointId {
  return Object.fromEntries(
    SYNTHETIC_POINTS.slice(firstOrder - 1, lastOrder).map(({ id }) => [
      id,
      { ...createProgress(id), studiedAt: '2027-01-01T00:00:00.000Z', ...overrides },
    ]),
  );
}
