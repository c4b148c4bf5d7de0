import { listUnstudiedPoints } from './courseProgress';
import { shuffleItems } from './shuffle';
import type { CoursePoint, ProgressByPointId, QuestResult, RandomSource } from './types';

/** Points in the block that a quest covers, and therefore questions in one attempt. */
export const QUEST_BLOCK_SIZE = 20;
export const QUEST_CLEAR_SCORE = 16;

export function getQuestIdForOrder(order: number): number {
  return Math.ceil(order / QUEST_BLOCK_SIZE);
}

export function getQuestOrderRange(questId: number): { firstOrder: number; lastOrder: number } {
  const lastOrder = questId * QUEST_BLOCK_SIZE;
  return { firstOrder: lastOrder - QUEST_BLOCK_SIZE + 1, lastOrder };
}

/** Returns the unstudied points that keep quest `questId` locked, those of earlier blocks included. */
export function listMissingPoints<Point extends CoursePoint>(
  points: readonly Point[],
  progressByPointId: ProgressByPointId,
  questId: number,
): Point[] {
  const requiredPoints = points.filter((point) => getQuestIdForOrder(point.order) <= questId);
  return listUnstudiedPoints(requiredPoints, progressByPointId);
}

export function isBlockComplete(
  points: readonly CoursePoint[],
  progressByPointId: ProgressByPointId,
  questId: number,
): boolean {
  const blockPoints = points.filter((point) => getQuestIdForOrder(point.order) === questId);
  return listUnstudiedPoints(blockPoints, progressByPointId).length === 0;
}

/** Draws one question per point. The result keeps the order of `questions`, which groups scenes. */
export function drawQuestQuestions<Question extends { pointId: string }>(
  questions: readonly Question[],
  random: RandomSource,
): Question[] {
  const shuffled = shuffleItems(questions, random);
  return questions.filter(
    (question) => shuffled.find(({ pointId }) => pointId === question.pointId) === question,
  );
}

export function isClearingScore(score: number): boolean {
  return score >= QUEST_CLEAR_SCORE;
}

/** Keeps the best score and the time of the first clear. */
export function applyQuestScore(result: QuestResult, score: number, now: Date): QuestResult {
  const clearedAt = result.clearedAt ?? (isClearingScore(score) ? now.toISOString() : null);
  return {
    questId: result.questId,
    bestScore: Math.max(result.bestScore, score),
    cleared: clearedAt !== null,
    clearedAt,
  };
}

export function createQuestResult(questId: number): QuestResult {
  return { questId, bestScore: 0, cleared: false, clearedAt: null };
}

export function countTrophies(results: Readonly<Record<number, QuestResult>>): number {
  return Object.values(results).filter((result) => result.cleared).length;
}
