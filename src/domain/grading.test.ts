import * as fc from 'fast-check';

import { findInputProblem, isAnswerCorrect, normalizeAnswer } from './grading';

function gradeInput(input: string, answer: string, acceptedAnswers: string[] = []) {
  return isAnswerCorrect(input, { answer, acceptedAnswers });
}

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
const words = fc.array(fc.string({ unit: syllable, minLength: 1 }), { minLength: 1 });
const whitespace = fc.string({ unit: fc.constantFrom(' ', '\u00A0', '\u3000'), minLength: 1 });
const punctuation = fc.string({ unit: fc.constantFrom(...'.。?？!！~～…、 ') });

describe('isAnswerCorrect', () => {
  it('accepts the answer in NFD', () => {
    expect(gradeInput('먹어요'.normalize('NFD'), '먹어요')).toBe(true);
  });

  it.each(['가요。', '가요？', '가요~', '가요～', '가요 .'])(
    'ignores the trailing punctuation of %s',
    (input) => {
      expect(gradeInput(input, '가요')).toBe(true);
    },
  );

  it.each([
    ['U+00A0', '갈\u00A0수 있어요'],
    ['U+3000', '갈\u3000수 있어요'],
    ['two spaces', '갈  수 있어요'],
    ['an added U+200B', '갈 수\u200B 있어요'],
    ['surrounding spaces', ' 갈 수 있어요 '],
  ])('accepts the answer with %s', (_, input) => {
    expect(gradeInput(input, '갈 수 있어요')).toBe(true);
  });

  it('accepts an entry of acceptedAnswers', () => {
    expect(gradeInput('되어요', '돼요', ['되어요'])).toBe(true);
  });

  it.each([
    ['missing spaces', '갈수있어요', '갈 수 있어요'],
    ['one different jamo', '간', '갈'],
    ['punctuation inside the word', '가.요', '가요'],
    ['katakana', 'カヨ', '가요'],
    ['romanization', 'gayo', '가요'],
  ])('rejects an input with %s', (_, input, answer) => {
    expect(gradeInput(input, answer)).toBe(false);
  });
});

describe('normalizeAnswer', () => {
  it('keeps a standalone jamo, which NFKC would rewrite', () => {
    expect(normalizeAnswer('ㄹ게요')).toBe('ㄹ게요');
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), punctuation, (text, suffix) => {
        const normalized = normalizeAnswer(text + suffix);
        expect(normalizeAnswer(normalized)).toBe(normalized);
      }),
    );
  });

  it('restores any Korean phrase from NFD, irregular whitespace and trailing punctuation', () => {
    fc.assert(
      fc.property(words, whitespace, punctuation, (phraseWords, separator, suffix) => {
        const input = separator + phraseWords.join(separator).normalize('NFD') + suffix;
        expect(normalizeAnswer(input)).toBe(phraseWords.join(' '));
      }),
    );
  });
});

describe('findInputProblem', () => {
  it.each(['', '   ', '\u3000', '。？~', '\u200B'])('reports %j as empty', (input) => {
    expect(findInputProblem(input)).toBe('empty');
  });

  it.each([101, 10_000])('reports %i characters as too long', (length) => {
    expect(findInputProblem('가'.repeat(length))).toBe('tooLong');
  });

  it.each(['NFC', 'NFD'])('allows 100 syllables in %s', (form) => {
    expect(findInputProblem('각'.repeat(100).normalize(form))).toBeNull();
  });
});
