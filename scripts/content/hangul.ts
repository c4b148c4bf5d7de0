/** Returns the precomposed Hangul syllables of `text`, without spaces and punctuation. */
export function listSyllables(text: string): string[] {
  return text.match(/[가-힣]/g) ?? [];
}
