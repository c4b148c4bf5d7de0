import { findAnswerHint } from './answerHint';

function findHint(input: string, answer: string, acceptedAnswers: string[] = []) {
  return findAnswerHint(input, { answer, acceptedAnswers });
}

describe('findAnswerHint', () => {
  it.each(['カヨ', 'gayo'])('offers the keyboard help for %s', (input) => {
    expect(findHint(input, '가요')).toEqual({ kind: 'noHangul' });
  });

  it.each(['갈수있어요', '갈 수 있 어요'])('reports only the spacing of %s', (input) => {
    expect(findHint(input, '갈 수 있어요')).toEqual({ kind: 'spacing' });
  });

  it.each([
    ['choseong', '벅어요'],
    ['jungseong', '막어요'],
    ['jongseong', '멀어요'],
    ['jongseong', '머어요'],
  ])('names the %s as the wrong part of %s', (part, input) => {
    expect(findHint(input, '먹어요')).toEqual({ kind: 'syllable', position: 1, offset: 0, part });
  });

  it('counts the position without spaces and the offset with them', () => {
    expect(findHint('갈 수 잇어요', '갈 수 있어요')).toMatchObject({ position: 3, offset: 4 });
  });

  it('names no part when several parts of the syllable differ', () => {
    expect(findHint('먹고요', '먹어요')).toMatchObject({ position: 2, part: null });
  });

  it('treats 간 as a near miss of 갈', () => {
    expect(findHint('간', '갈')).toMatchObject({ kind: 'syllable', part: 'jongseong' });
  });

  it('also compares the input with acceptedAnswers', () => {
    expect(findHint('되아요', '돼요', ['되어요'])).toMatchObject({ position: 2 });
  });

  it.each([
    ['two wrong syllables', '막아요', '먹어요'],
    ['a different length', '먹었어요', '먹어요'],
    ['an unrelated single syllable', '도', '는'],
    ['standalone jamo only', 'ㄱㅏㅇㅛ', '가요'],
  ])('gives no hint for %s', (_, input, answer) => {
    expect(findHint(input, answer)).toBeNull();
  });

  it.each(['갈수있어요', '갈 수 잇어요'])('gives the same hint for %s in NFD', (input) => {
    const answer = '갈 수 있어요';
    expect(findHint(input.normalize('NFD'), answer)).toEqual(findHint(input, answer));
  });
});
