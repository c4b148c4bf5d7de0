import type { Phrase, SpokenSentence, Syllable } from './pronunciation';

type PhonemeTable = Record<string, string>;

// prettier-ignore
const ONSETS: PhonemeTable = {
  ㄱ: 'g', ㄲ: 'q-', ㅋ: 'kh',
  ㄷ: 'd', ㄸ: 't-', ㅌ: 't|h',
  ㅂ: 'b', ㅃ: 'p-', ㅍ: 'p|h',
  ㅈ: 'dZ;', ㅉ: 'tS;', ㅊ: 'tS;|h',
  ㅅ: 's', ㅆ: 's-', ㅎ: 'h',
  ㄴ: 'n', ㅁ: 'm', ㄹ: '*', ㅇ: '',
};

/** Lax stops and affricates are voiceless after silence. */
const INITIAL_ONSETS: PhonemeTable = { ...ONSETS, ㄱ: 'k', ㄷ: 't', ㅂ: 'p', ㅈ: 'tS;' };

// prettier-ignore
const VOWELS: PhonemeTable = {
  ㅏ: "'a", ㅐ: "'E", ㅓ: "'@", ㅔ: "'e", ㅗ: "'o", ㅜ: "'u", ㅡ: "'u-", ㅣ: "'i",
  ㅑ: "j|'a", ㅒ: "j|'E", ㅕ: "j|'@", ㅖ: "j|'e", ㅛ: "j|'o", ㅠ: "j|'u", ㅡㅣ: "'u-|j",
  ㅗㅏ: "w|'a", ㅗㅐ: "w|'E", ㅗㅣ: "w|'e", ㅜㅔ: "w|'e", ㅜㅓ: "w|'@", ㅜㅣ: "w|'i",
};

// prettier-ignore
const CODAS: PhonemeTable = {
  '': '', ㄱ: 'q', ㄴ: 'n', ㄷ: 't-', ㄹ: 'l', ㅁ: 'm', ㅂ: 'p-', ㅇ: 'N',
};

const PALATALIZING_VOWELS = ['ㅣ', 'ㅑ', 'ㅕ', 'ㅛ', 'ㅠ', 'ㅜㅣ'];
const COMMA_PAUSE = '_:';
const SENTENCE_PAUSE = '_: _: _: _:';

function getPhonemes(table: PhonemeTable, jamo: string): string {
  const phonemes = table[jamo];
  if (phonemes === undefined) throw new Error(`no phoneme is defined for the jamo "${jamo}"`);
  return phonemes;
}

/** `previous` is undefined after silence. */
function mapOnset({ onset, vowel }: Syllable, previous: Syllable | undefined): string {
  if (onset === 'ㄹ' && previous?.coda === 'ㄹ') return 'l';
  if ((onset === 'ㅅ' || onset === 'ㅆ') && PALATALIZING_VOWELS.includes(vowel)) return 'S;';
  return getPhonemes(previous ? ONSETS : INITIAL_ONSETS, onset);
}

function mapPhrase({ syllables, endsWithComma }: Phrase, previous: Phrase | undefined): string {
  const precedingSyllable = previous?.endsWithComma ? undefined : previous?.syllables.at(-1);
  const phonemes = syllables
    .flatMap((syllable, index) => [
      mapOnset(syllable, syllables[index - 1] ?? precedingSyllable),
      getPhonemes(VOWELS, syllable.vowel),
      getPhonemes(CODAS, syllable.coda),
    ])
    .filter((phoneme) => phoneme !== '')
    .join('|');
  return endsWithComma ? `${phonemes} ${COMMA_PAUSE}` : phonemes;
}

/** Returns espeak-ng phoneme input, which bypasses its incorrect reading of Korean spelling. */
export function mapToPhonemes(sentences: SpokenSentence[]): string {
  const mappedSentences = sentences.map(({ phrases }) =>
    phrases.map((phrase, index) => mapPhrase(phrase, phrases[index - 1])).join(' '),
  );
  return `[[${mappedSentences.join(` ${SENTENCE_PAUSE} `)}]]`;
}
