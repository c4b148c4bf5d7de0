import { disassembleCompleteCharacter } from 'es-hangul';

import { listSyllables } from '../hangul';
import { attachField, type FieldIssue } from '../issues';
import type { VoicedSentence } from '../sources/sentences';

const PRONOUNCED_CODAS = ['ㄱ', 'ㄴ', 'ㄷ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅇ'];

function checkVoicedCharacters(text: string): string[] {
  const invalidCharacters = new Set(text.match(/[^가-힣 .,?!]/gu));
  if (invalidCharacters.size === 0) return [];
  const found = JSON.stringify([...invalidCharacters].join(''));
  return [`expected only Hangul syllables, spaces and . , ? ! but found ${found} in "${text}"`];
}

function checkSyllableCount(pronunciation: string, text: string): string[] {
  const actualCount = listSyllables(pronunciation).length;
  const expectedCount = listSyllables(text).length;
  if (actualCount === expectedCount) return [];
  return [`has ${actualCount} syllables, but "${text}" has ${expectedCount}`];
}

function checkCodas(pronunciation: string): string[] {
  return listSyllables(pronunciation)
    .filter((syllable) => {
      const coda = disassembleCompleteCharacter(syllable)?.jongseong;
      return coda && !PRONOUNCED_CODAS.includes(coda);
    })
    .map((syllable) => `"${syllable}" has a final consonant outside ${PRONOUNCED_CODAS.join('')}`);
}

export function validateVoicedSentence(sentence: VoicedSentence): FieldIssue[] {
  const { itemField, field, text, pronunciation } = sentence;
  return [
    ...attachField(field, checkVoicedCharacters(text)),
    ...attachField(`${itemField}.pronunciation`, [
      ...checkVoicedCharacters(pronunciation),
      ...checkSyllableCount(pronunciation, text),
      ...checkCodas(pronunciation),
    ]),
  ];
}
