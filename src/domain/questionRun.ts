import { isAnswerCorrect } from './grading';
import type { AnswerRecord } from './types';

export interface GradableQuestion {
  id: string;
  pointId: string;
  answer: string;
  acceptedAnswers?: readonly string[];
}

export type QuestionPhase = 'answering' | 'wrong' | 'correct' | 'revealed';

/**
 * The state of a sequence of questions. Each transition returns `run` itself when the phase does
 * not allow it, so a repeated tap has no effect.
 */
export interface QuestionRun<Question extends GradableQuestion> {
  questions: readonly Question[];
  index: number;
  phase: QuestionPhase;
  /** `answers[i]` belongs to `questions[i]`. */
  answers: readonly AnswerRecord[];
  /** The wrong answers given to the current question. */
  rejectedAnswers: readonly string[];
  /** If false, a wrong answer reveals the correct one at once. */
  allowsRetry: boolean;
}

type AnyRun = QuestionRun<GradableQuestion>;

export function createRun<Question extends GradableQuestion>(
  questions: readonly Question[],
  allowsRetry: boolean,
): QuestionRun<Question> {
  return { questions, index: 0, phase: 'answering', answers: [], rejectedAnswers: [], allowsRetry };
}

export function getCurrentQuestion<Question extends GradableQuestion>(
  run: QuestionRun<Question>,
): Question {
  const question = run.questions[run.index];
  if (!question) throw new Error(`index ${run.index} exceeds ${run.questions.length} questions`);
  return question;
}

/** Returns true once the answer to the current question may be shown. */
export function isResolved(phase: QuestionPhase): boolean {
  return phase === 'correct' || phase === 'revealed';
}

export function isLastQuestion(run: AnyRun): boolean {
  return run.index === run.questions.length - 1;
}

export function countCorrect(answers: readonly AnswerRecord[]): number {
  return answers.filter((record) => record.correctFirst).length;
}

export function submitAnswer<Run extends AnyRun>(run: Run, input: string): Run {
  if (run.phase !== 'answering') return run;
  const { id, answer, acceptedAnswers = [] } = getCurrentQuestion(run);
  const isCorrect = isAnswerCorrect(input, { answer, acceptedAnswers });
  const previous = run.answers[run.index];
  const record: AnswerRecord = {
    questionId: id,
    firstAnswer: previous?.firstAnswer ?? input,
    finalAnswer: input,
    correctFirst: previous?.correctFirst ?? isCorrect,
    correctFinal: isCorrect,
    usedTryAgain: previous !== undefined,
  };
  const answers = [...run.answers.slice(0, run.index), record];
  if (isCorrect) return { ...run, answers, phase: 'correct' };
  return {
    ...run,
    answers,
    phase: run.allowsRetry ? 'wrong' : 'revealed',
    rejectedAnswers: [...run.rejectedAnswers, input],
  };
}

export function retryQuestion<Run extends AnyRun>(run: Run): Run {
  return run.phase === 'wrong' ? { ...run, phase: 'answering' } : run;
}

export function revealAnswer<Run extends AnyRun>(run: Run): Run {
  return run.phase === 'wrong' ? { ...run, phase: 'revealed' } : run;
}

export function advanceQuestion<Run extends AnyRun>(run: Run): Run {
  if (!isResolved(run.phase) || isLastQuestion(run)) return run;
  return { ...run, index: run.index + 1, phase: 'answering', rejectedAnswers: [] };
}

/** Returns the score of each point whose questions in `run` have all been answered. */
export function scoreCompletedPoints(run: AnyRun): Map<string, number> {
  const scoreByPointId = new Map<string, number>();
  run.questions.forEach(({ pointId }, index) => {
    const scoreIncrement = run.answers[index]?.correctFirst ? 1 : 0;
    scoreByPointId.set(pointId, (scoreByPointId.get(pointId) ?? 0) + scoreIncrement);
  });
  for (const { pointId } of run.questions.slice(run.answers.length)) scoreByPointId.delete(pointId);
  return scoreByPointId;
}
