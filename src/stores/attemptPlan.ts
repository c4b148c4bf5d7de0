import { loadLesson, loadQuest } from '@/content/course';
import type { Question, QuestQuestion } from '@/content/types';
import { drawQuestQuestions } from '@/domain/quest';
import { shuffleItems } from '@/domain/shuffle';
import type { Attempt, RandomSource } from '@/domain/types';

/** `weak` opens one lesson at Solve; `drill` mixes the questions of several points. */
export type AttemptPlan =
  | { type: 'lesson' | 'review' | 'weak'; pointId: string }
  | { type: 'drill'; pointIds: readonly string[] }
  | { type: 'quest'; questId: number };

export type RunnerQuestion = Question | QuestQuestion;

export function isQuestQuestion(question: RunnerQuestion): question is QuestQuestion {
  return 'questId' in question;
}

export function getAttemptReference(plan: AttemptPlan): Pick<Attempt, 'kind' | 'refId'> {
  if (plan.type === 'drill') return { kind: 'weak', refId: 'all' };
  if (plan.type === 'quest') return { kind: 'quest', refId: String(plan.questId) };
  return { kind: plan.type, refId: plan.pointId };
}

function selectQuestions(plan: AttemptPlan, random: RandomSource): RunnerQuestion[] {
  switch (plan.type) {
    case 'lesson':
    case 'weak':
      return loadLesson(plan.pointId).questions;
    case 'review':
      return shuffleItems(loadLesson(plan.pointId).questions, random);
    case 'drill':
      return shuffleItems(
        plan.pointIds.flatMap((pointId) => loadLesson(pointId).questions),
        random,
      );
    case 'quest':
      return drawQuestQuestions(loadQuest(plan.questId).questions, random);
  }
}

/** Returns the questions of one attempt in the order asked, each with its choices shuffled. */
export function prepareQuestions(plan: AttemptPlan, random: RandomSource): RunnerQuestion[] {
  return selectQuestions(plan, random).map((question) => ({
    ...question,
    choices: shuffleItems(question.choices, random),
  }));
}
