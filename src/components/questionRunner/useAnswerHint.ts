import { findAnswerHint, type AnswerHint } from '@/domain/answerHint';
import { getCurrentQuestion } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { isQuestQuestion } from '@/stores/attemptPlan';

/** Returns the hint for the current question's latest answer, if it was typed and is wrong. */
export function useAnswerHint(): AnswerHint | null {
  const run = useAttempt((state) => state.run);
  const gradedMode = useAttempt((state) => state.gradedMode);
  const question = getCurrentQuestion(run);
  const record = run.answers[run.index];
  if (gradedMode !== 'input' || !record || record.correctFinal || isQuestQuestion(question)) {
    return null;
  }
  return findAnswerHint(record.finalAnswer, question);
}
