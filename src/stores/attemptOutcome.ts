import { countCorrect, scoreCompletedPoints, type QuestionRun } from '@/domain/questionRun';

import type { AppStores } from './appStores';
import type { AttemptPlan, RunnerQuestion } from './attemptPlan';

export interface AttemptOutcome {
  /** True for a point's first study and for a quest's first clear. */
  isFirstCompletion: boolean;
}

/** Applies a finished `run` to the learner's progress. */
export function recordOutcome(
  { progressStore, settingsStore }: AppStores,
  plan: AttemptPlan,
  run: QuestionRun<RunnerQuestion>,
): AttemptOutcome {
  const { recordLesson, recordQuest, recordReview, recordScore } = progressStore.getState();
  const { intervals } = settingsStore.getState().settings;

  if (plan.type === 'quest') {
    return { isFirstCompletion: recordQuest(plan.questId, countCorrect(run.answers)) };
  }
  for (const [pointId, score] of scoreCompletedPoints(run)) recordScore(pointId, score);
  if (plan.type === 'lesson') return { isFirstCompletion: recordLesson(plan.pointId, intervals) };
  if (plan.type === 'review') recordReview(plan.pointId, intervals);
  return { isFirstCompletion: false };
}
