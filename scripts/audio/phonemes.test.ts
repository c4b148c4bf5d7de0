import { mapToPhonemes } from './phonemes';
import { parsePronunciation } from './pronunciation';

function mapPronunciation(pronunciation: string): string {
  return mapToPhonemes(parsePronunciation(pronunciation));
}

it('joins phonemes with a bar and phrases with a space, inside double brackets', () => {
  expect(mapPronunciation('나 마셔.')).toBe("[[n|'a m|'a|S;|j|'@]]");
});

it.each([
  ['가', 'k', 'g'],
  ['다', 't', 'd'],
  ['바', 'p', 'b'],
  ['자', 'tS;', 'dZ;'],
])('maps the onset of %s to %s at the start and to %s later', (syllable, voiceless, voiced) => {
  expect(mapPronunciation(`${syllable}${syllable} ${syllable}`)).toBe(
    `[[${voiceless}|'a|${voiced}|'a ${voiced}|'a]]`,
  );
});

it('maps a comma to a pause and devoices the next onset', () => {
  expect(mapPronunciation('네, 가')).toBe("[[n|'e _: k|'a]]");
});

it('maps a sentence boundary to a longer pause and devoices the next onset', () => {
  expect(mapPronunciation('네? 가!')).toBe("[[n|'e _: _: _: _: k|'a]]");
});

it('distinguishes lax, tense and aspirated onsets', () => {
  expect(mapPronunciation('아다따타')).toBe("[['a|d|'a|t-|'a|t|h|'a]]");
});

it('maps the onset ㄹ to a lateral only after the coda ㄹ', () => {
  expect(mapPronunciation('몰라라')).toBe("[[m|'o|l|l|'a|*|'a]]");
});

it.each(['시', '씨', '샤', '셔', '쇼', '슈', '쉬'])('palatalizes the onset of %s', (syllable) => {
  expect(mapPronunciation(syllable)).toMatch(/^\[\[S;\|/);
});

it('distinguishes ㅅ from ㅆ before other vowels', () => {
  expect(mapPronunciation('사싸')).toBe("[[s|'a|s-|'a]]");
});

it('maps a compound vowel to a glide and one stressed vowel', () => {
  expect(mapPronunciation('와 외 웨 의')).toBe("[[w|'a w|'e w|'e 'u-|j]]");
});

it('maps the seven pronounced codas', () => {
  expect(mapPronunciation('악 안 앋 알 암 압 앙')).toBe("[['a|q 'a|n 'a|t- 'a|l 'a|m 'a|p- 'a|N]]");
});

it('maps every combination of an onset and a vowel to exactly one stressed vowel', () => {
  const syllables = Array.from({ length: 19 * 21 }, (_, index) =>
    String.fromCodePoint(0xac00 + index * 28),
  );
  expect(mapPronunciation(syllables.join('')).match(/'/g)).toHaveLength(syllables.length);
});

it('throws on a coda that is never pronounced', () => {
  expect(() => mapPronunciation('싶')).toThrow('no phoneme is defined for the jamo "ㅍ"');
});
