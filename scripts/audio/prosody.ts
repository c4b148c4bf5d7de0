import type { Phrase, SpokenSentence } from './pronunciation';

/** One synthesized phoneme in espeak-ng's IPA notation, with times in seconds. */
export interface PhonemeInterval {
  symbol: string;
  start: number;
  end: number;
}

/** A point of a Praat pitch tier (`value` in Hz) or duration tier (`value` is a factor). */
export interface TierPoint {
  time: number;
  value: number;
}

/** Pitch levels in semitones over `BASE_FREQUENCY_HZ`: one steady level, or two for a glide. */
type SyllablePitch = [level: number] | [startLevel: number, endLevel: number];

const BASE_FREQUENCY_HZ = 105;
const LOW_START = { first: 0, second: 2.5 };
const HIGH_START = { first: 4, second: 4.5 };
const MEDIAL_LEVEL = 1.5;
const PENULTIMATE_LEVEL = 0.5;
const PHRASE_END_LEVEL = 3.5;
const DECLINATION = 1.5;
const RISING_END_LEVEL = 9;
const FALLING_END_LEVEL = -4;

/** Tense, aspirated and fricative onsets start a phrase on a high tone in Seoul Korean. */
const HIGH_TONE_ONSETS = 'ㄲㄸㅃㅉㅆㅋㅌㅍㅊㅅㅎ';

/** espeak-ng plays one sample for both ㅅ and ㅆ, so only their durations distinguish them. */
const SIBILANT_STRETCH_FACTORS: Record<string, number> = { ㅅ: 0.9, ㅆ: 1.7 };
const SIBILANT_SYMBOLS = ['s', 's-', 'ɕ'];
const STRETCH_RAMP_SECONDS = 0.001;

/** Every vowel is sent as stressed, so its symbol, and no other, starts with the stress mark. */
const STRESS_MARK = 'ˈ';

function listPhraseLevels({ syllables }: Phrase): number[] {
  return syllables.map((_, index) => {
    const isHigh = HIGH_TONE_ONSETS.includes(syllables[0]?.onset ?? 'ㅇ');
    const { first, second } = isHigh ? HIGH_START : LOW_START;
    if (index === 0) return first;
    if (index === syllables.length - 1) return PHRASE_END_LEVEL;
    if (index === 1) return second;
    return index === syllables.length - 2 ? PENULTIMATE_LEVEL : MEDIAL_LEVEL;
  });
}

/** The last syllable glides from the level of the preceding syllable to the boundary tone. */
export function listSyllablePitches({ phrases, isRising }: SpokenSentence): SyllablePitch[] {
  const levels = phrases
    .flatMap(listPhraseLevels)
    .map((level, index, { length }) => level - (DECLINATION * index) / Math.max(length - 1, 1));
  const steadyLevels = levels.slice(0, -1);
  return [
    ...steadyLevels.map((level): SyllablePitch => [level]),
    [steadyLevels.at(-1) ?? levels[0] ?? 0, isRising ? RISING_END_LEVEL : FALLING_END_LEVEL],
  ];
}

function pairWithIntervals<Item>(
  items: Item[],
  intervals: PhonemeInterval[],
): [Item, PhonemeInterval][] {
  if (items.length !== intervals.length) {
    throw new Error(`expected ${items.length} phoneme events, received ${intervals.length}`);
  }
  return intervals.map((interval, index) => [items[index] as Item, interval]);
}

function createPitchPoint(time: number, level: number): TierPoint {
  return { time, value: BASE_FREQUENCY_HZ * 2 ** (level / 12) };
}

export function createPitchTier(
  sentences: SpokenSentence[],
  phonemes: PhonemeInterval[],
): TierPoint[] {
  const vowels = phonemes.filter(({ symbol }) => symbol.startsWith(STRESS_MARK));
  return pairWithIntervals(sentences.flatMap(listSyllablePitches), vowels).flatMap(
    ([[level, endLevel], { start, end }]) =>
      endLevel === undefined
        ? [createPitchPoint((start + end) / 2, level)]
        : [createPitchPoint(start, level), createPitchPoint(end, endLevel)],
  );
}

export function createDurationTier(
  sentences: SpokenSentence[],
  phonemes: PhonemeInterval[],
): TierPoint[] {
  const factors = sentences
    .flatMap(({ phrases }) => phrases)
    .flatMap(({ syllables }) => syllables)
    .flatMap(({ onset }) => SIBILANT_STRETCH_FACTORS[onset] ?? []);
  const sibilants = phonemes.filter(({ symbol }) => SIBILANT_SYMBOLS.includes(symbol));
  const points = pairWithIntervals(factors, sibilants).flatMap(([factor, { start, end }]) => [
    { time: start, value: 1 },
    { time: start + STRETCH_RAMP_SECONDS, value: factor },
    { time: end - STRETCH_RAMP_SECONDS, value: factor },
    { time: end, value: 1 },
  ]);
  return [{ time: 0, value: 1 }, ...points];
}
