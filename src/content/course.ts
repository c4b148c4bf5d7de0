import courseIndex from './generated/index.json';
import { lessonLoaders } from './generated/lessonLoaders';
import { questLoaders } from './generated/questLoaders';
import type { CourseIndex, Lesson, PointSummary, QuestBody } from './types';

/** `points` and `quests` are in course order. */
export const { points: POINTS, quests: QUESTS } = courseIndex as CourseIndex;

const pointsById = new Map(POINTS.map((point) => [point.id, point]));

export function getPoint(pointId: string): PointSummary {
  const point = pointsById.get(pointId);
  if (!point) throw new Error(`Unknown pointId "${pointId}"`);
  return point;
}

/** Evaluates the lesson's module on the first call; startup reads only the index. */
export function loadLesson(pointId: string): Lesson {
  const load = lessonLoaders[pointId];
  if (!load) throw new Error(`No lesson for pointId "${pointId}"`);
  return load();
}

export function loadQuest(questId: number): QuestBody {
  const load = questLoaders[questId];
  if (!load) throw new Error(`No quest for questId ${questId}`);
  return load();
}
