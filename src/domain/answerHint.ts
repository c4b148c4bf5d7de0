import { disassembleCompleteCharacter } from 'es-hangul';

import { listCorrectAnswers, normalizeAnswer, type AnswerKey } from './grading';
import { HANGUL_CHARACTER } from './hangul';

export type SyllablePart = 'choseong' | 'jungseong' | 'jongseong';

export interface SyllableHint {
  kind: 'syllable';
  /** One-based position among the characters other than spaces. */
  position: number;
  /** Offset of the syllable in the normalized input. */
  offset: number;
  /** Null if more than one part of the syllable differs. */
  part: SyllablePart | null;
}

export type AnswerHint = { kind: 'noHangul' } | { kind: 'spacing' } | SyllableHint;

const SYLLABLE_PARTS: SyllablePart[] = ['choseong', 'jungseong', 'jongseong'];

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

function findDifferingPart(actual: string, expected: string): SyllablePart | null {
  const actualParts = disassembleCompleteCharacter(actual);
  const expectedParts = disassembleCompleteCharacter(expected);
  const [part, ...otherParts] = SYLLABLE_PARTS.filter(
    (name) => actualParts?.[name] !== expectedParts?.[name],
  );
  return part && otherParts.length === 0 ? part : null;
}

function findSyllableHint(input: string, answer: string): SyllableHint | null {
  const expected = removeSpaces(answer);
  const syllables = [...input.matchAll(/\S/g)];
  if (syllables.length !== expected.length) return null;

  const [mismatch, ...otherMismatches] = syllables.filter(
    (syllable, index) => syllable[0] !== expected[index],
  );
  if (!mismatch || otherMismatches.length > 0) return null;

  const index = syllables.indexOf(mismatch);
  const part = findDifferingPart(mismatch[0], expected.charAt(index));
  // A one-syllable input that differs in several parts is another word, not a near miss.
  if (part === null && expected.length === 1) return null;
  return { kind: 'syllable', position: index + 1, offset: mismatch.index, part };
}

/** Describes how a wrong typed `input` misses, without disclosing the answer. */
export function findAnswerHint(input: string, answerKey: AnswerKey): AnswerHint | null {
  const normalizedInput = normalizeAnswer(input);
  if (!HANGUL_CHARACTER.test(normalizedInput)) return { kind: 'noHangul' };

  const answers = listCorrectAnswers(answerKey);
  if (answers.map(removeSpaces).includes(removeSpaces(normalizedInput))) return { kind: 'spacing' };

  return answers.flatMap((answer) => findSyllableHint(normalizedInput, answer) ?? [])[0] ?? null;
}
