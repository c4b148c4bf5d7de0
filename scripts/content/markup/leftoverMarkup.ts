const MARKUP_PATTERN = /[*`|\\]+|_+|~~|^#+|^>|<\/?[a-z][^>]*>/m;

/** Returns an error if `displayedText` contains characters that are meaningful only as markup. */
export function checkLeftoverMarkup(displayedText: string): string[] {
  const match = MARKUP_PATTERN.exec(displayedText);
  if (!match) return [];
  const excerpt = displayedText.slice(Math.max(match.index - 10, 0), match.index + 20);
  return [`leftover markup "${match[0]}" near ${JSON.stringify(excerpt)}`];
}
