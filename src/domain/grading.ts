export const MAX_ANSWER_LENGTH = 100;

export interface AnswerKey {
  answer: string;
  acceptedAnswers: readonly string[];
}

export type InputProblem = 'empty' | 'tooLong';

/** Zero-width and directional format characters, and the Hangul fillers that render as nothing. */
const INVISIBLE_CHARACTERS = /[\p{Cf}\u115F\u1160\u3164\uFFA0]/gu;
/** The ASCII and full-width tildes are symbols, so `\p{P}` does not match them. */
const TRAILING_PUNCTUATION = /[\p{P}~～∼\s]+$/u;

/** Uses NFC because NFKC rewrites standalone jamo such as the ㄹ of `ㄹ게요`. */
export function normalizeAnswer(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(TRAILING_PUNCTUATION, '')
    .trim();
}

/** Returns `answer` and `acceptedAnswers` in normalized form. */
export function listCorrectAnswers({ answer, acceptedAnswers }: AnswerKey): string[] {
  return [answer, ...acceptedAnswers].map(normalizeAnswer);
}

export function isAnswerCorrect(input: string, answerKey: AnswerKey): boolean {
  return listCorrectAnswers(answerKey).includes(normalizeAnswer(input));
}

/** Returns the reason that `input` cannot be submitted, or null if it can be graded. */
export function findInputProblem(input: string): InputProblem | null {
  if (input.normalize('NFC').length > MAX_ANSWER_LENGTH) return 'tooLong';
  return normalizeAnswer(input) === '' ? 'empty' : null;
}
