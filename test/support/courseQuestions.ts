import { loadLesson, loadQuest } from '@/content/course';
import type { RunnerQuestion } from '@/stores/attemptPlan';

/** Returns the question whose card has `testId`, such as `question-go_sipda_q1`. */
export function findQuestionByTestId(testId: string): RunnerQuestion {
  const id = testId.replace('question-', '');
  const ownerId = id.replace(/_q\d+$/, '');
  const questions: RunnerQuestion[] = ownerId.startsWith('quest_')
    ? loadQuest(Number(ownerId.slice(-2))).questions
    : loadLesson(ownerId.replaceAll('_', '-')).questions;
  const question = questions.find((candidate) => candidate.id === id);
  if (!question) throw new Error(`No question for testId "${testId}"`);
  return question;
}

export function listDistractors({ choices, answer }: RunnerQuestion): string[] {
  return choices.filter((choice) => choice !== answer);
}
