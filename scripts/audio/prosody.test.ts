import { parsePronunciation } from './pronunciation';
import {
  createDurationTier,
  createPitchTier,
  listSyllablePitches,
  type PhonemeInterval,
} from './prosody';

function listPitches(pronunciation: string): number[][] {
  return parsePronunciation(pronunciation).flatMap(listSyllablePitches);
}

/** Each phoneme lasts one second. */
function createIntervals(...symbols: string[]): PhonemeInterval[] {
  return symbols.map((symbol, index) => ({ symbol, start: index + 1, end: index + 2 }));
}

it('gives a phrase the levels 0, 2.5, 1.5, 0.5, 3.5 minus a declination of up to 1.5', () => {
  expect(listPitches('가나다라마 가나.').slice(0, 5)).toEqual([[0], [2.25], [1], [-0.25], [2.5]]);
});

it.each(['까', '카', '사', '하'])('starts a phrase high after the onset of %s', (syllable) => {
  expect(listPitches(`${syllable}나다라.`).slice(0, 2)).toEqual([[4], [4]]);
});

it.each([
  ['?', 9],
  ['.', -4],
  ['!', -4],
])('glides the last syllable before "%s" to %i semitones', (punctuation, level) => {
  expect(listPitches(`가요${punctuation}`).at(-1)).toEqual([0, level]);
});

it('gives each sentence its own boundary tone', () => {
  expect(listPitches('네? 네.')).toEqual([
    [0, 9],
    [0, -4],
  ]);
});

it('places a steady pitch at the vowel center and a glide at the vowel edges, in Hz', () => {
  const phonemes = createIntervals('k', 'ˈɐ', 'j', 'ˈo');
  expect(createPitchTier(parsePronunciation('가요?'), phonemes)).toEqual([
    { time: 2.5, value: 105 },
    { time: 4, value: 105 },
    { time: 5, value: expect.closeTo(176.6, 1) },
  ]);
});

it('throws if the synthesized vowels do not match the syllables', () => {
  expect(() => createPitchTier(parsePronunciation('가요.'), createIntervals('k', 'ˈɐ'))).toThrow(
    'expected 2 phoneme events, received 1',
  );
});

it.each([
  ['사', 's', 0.9],
  ['싸', 's-', 1.7],
  ['씨', 'ɕ', 1.7],
])('stretches only the onset of %s (%s) by %d', (syllable, symbol, factor) => {
  expect(createDurationTier(parsePronunciation(syllable), createIntervals(symbol, 'ˈɐ'))).toEqual([
    { time: 0, value: 1 },
    { time: 1, value: 1 },
    { time: 1.001, value: factor },
    { time: 1.999, value: factor },
    { time: 2, value: 1 },
  ]);
});
