import { disassembleCompleteCharacter } from 'es-hangul';

import { listSyllables } from '../content/hangul';

/** A compound `vowel` is split into its components, so ㅘ is `ㅗㅏ`. `coda` may be empty. */
export interface Syllable {
  onset: string;
  vowel: string;
  coda: string;
}

export interface Phrase {
  syllables: Syllable[];
  endsWithComma: boolean;
}

export interface SpokenSentence {
  phrases: Phrase[];
  isRising: boolean;
}

function parseSyllable(character: string): Syllable {
  const jamo = disassembleCompleteCharacter(character);
  if (!jamo) throw new Error(`"${character}" is not a Hangul syllable`);
  return { onset: jamo.choseong, vowel: jamo.jungseong, coda: jamo.jongseong };
}

function parseSentence(sentence: string): SpokenSentence {
  const phrases = (sentence.match(/[가-힣]+,?/g) ?? []).map((phrase) => ({
    syllables: listSyllables(phrase).map(parseSyllable),
    endsWithComma: phrase.endsWith(','),
  }));
  return { phrases, isRising: sentence.includes('?') };
}

/** Splits `pronunciation` into sentences at . ? and !, and into phrases at spaces and commas. */
export function parsePronunciation(pronunciation: string): SpokenSentence[] {
  return (pronunciation.match(/[가-힣][^.?!]*[.?!]*/g) ?? []).map(parseSentence);
}
