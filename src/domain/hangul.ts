/** A syllable or a standalone jamo. */
export const HANGUL_CHARACTER = /[가-힣ㄱ-ㅣ]/;
