import { getGrowthStage, type GrowthStage } from './growthStage';
import { isStudied } from './reviewSchedule';
import type { CoursePoint, Level, ProgressByPointId } from './types';

export interface LevelSummary {
  totalCount: number;
  studiedCount: number;
  masteredCount: number;
  growthStage: GrowthStage;
}

export function listUnstudiedPoints<Point extends CoursePoint>(
  points: readonly Point[],
  progressByPointId: ProgressByPointId,
): Point[] {
  return points.filter((point) => !isStudied(progressByPointId[point.id]));
}

export function summarizeLevel(
  points: readonly CoursePoint[],
  progressByPointId: ProgressByPointId,
  level: Level,
): LevelSummary {
  const levelPoints = points.filter((point) => point.level === level);
  const totalCount = levelPoints.length;
  const studiedCount = totalCount - listUnstudiedPoints(levelPoints, progressByPointId).length;
  return {
    totalCount,
    studiedCount,
    masteredCount: levelPoints.filter((point) => progressByPointId[point.id]?.mastered).length,
    growthStage: getGrowthStage(studiedCount, totalCount),
  };
}

/** Returns the first unstudied point of `currentLevel`, else of a later level, else of an earlier one. */
export function findNextPoint<Point extends CoursePoint>(
  points: readonly Point[],
  progressByPointId: ProgressByPointId,
  currentLevel: Level,
): Point | undefined {
  const levelStartIndex = points.findIndex((point) => point.level === currentLevel);
  const searchOrder = [...points.slice(levelStartIndex), ...points.slice(0, levelStartIndex)];
  return listUnstudiedPoints(searchOrder, progressByPointId)[0];
}
