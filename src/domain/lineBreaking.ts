import type { TextRange } from './types';

/** Characters that Japanese typesetting (JIS X 4051) keeps off the start of a line. */
const NO_LINE_START =
  /[、。，．・：；？！）」』】〕〉》｝］ー々…‥ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ,.:;?!)\]%／ ]/;
/** Characters kept off the end of a line. 〜 and → introduce the text that follows them. */
const NO_LINE_END = /[（「『【〔〈《｛［([〜→]/;
/** Characters of a Korean or Latin word, including forms such as `-(으)니까` and `[먹꼬]`. */
const WORD_CHARACTER = /[가-힣ㄱ-ㅣ!-~]/;
/** A digit or jamo that forms one term with the kanji after it, as in 1文字 and ㄹ語幹. */
const TERM_PREFIX = /[0-9ㄱ-ㅣ]/;
const KATAKANA = /[ァ-ヶー]/;
const KANJI = /[一-龯々]/;
const HIRAGANA = /[ぁ-ん]/;
const WORD_JOINER = '\u2060';

/** The last line of a paragraph starts at a word if that word is at most this long. */
const MAX_LAST_WORD_LENGTH = 7;
/** A shorter last line, such as 「す。」, looks like a mistake. */
const MIN_LAST_LINE_LENGTH = 3;

/**
 * `character` breaks wherever Japanese allows; `prose` also avoids a very short last line;
 * `phrase` keeps Japanese words whole.
 */
export type BreakStyle = 'character' | 'prose' | 'phrase';

function isInsideWord(before: string, after: string): boolean {
  return WORD_CHARACTER.test(before) && WORD_CHARACTER.test(after);
}

function isInsideJapaneseWord(before: string, after: string): boolean {
  if (KATAKANA.test(before)) return KATAKANA.test(after);
  if (KANJI.test(before)) return KANJI.test(after) || HIRAGANA.test(after);
  return HIRAGANA.test(before) && HIRAGANA.test(after);
}

function canBreakBetween(before: string, after: string, style: BreakStyle): boolean {
  if (NO_LINE_START.test(after) || NO_LINE_END.test(before)) return false;
  if (isInsideWord(before, after)) return false;
  if (TERM_PREFIX.test(before) && KANJI.test(after)) return false;
  return style !== 'phrase' || !isInsideJapaneseWord(before, after);
}

function listBreakOffsets(text: string, { start, end }: TextRange, style: BreakStyle): number[] {
  const offsets: number[] = [];
  for (let offset = start + 1; offset < end; offset += 1) {
    if (canBreakBetween(text.charAt(offset - 1), text.charAt(offset), style)) offsets.push(offset);
  }
  return offsets;
}

/** Returns the greatest offset at which the last line of the paragraph `range` may start. */
function findLastLineStart(text: string, { start, end }: TextRange): number {
  const latestStart = end - MIN_LAST_LINE_LENGTH;
  const tail = { start: Math.max(start, end - MAX_LAST_WORD_LENGTH - 1), end: latestStart + 1 };
  return listBreakOffsets(text, tail, 'phrase').at(-1) ?? latestStart;
}

/** Splits `range` of `text` into the segments between which a line may break. */
export function splitIntoSegments(text: string, range: TextRange, style: BreakStyle): TextRange[] {
  if (range.start === range.end) return [];
  const lastBreak = style === 'prose' ? findLastLineStart(text, range) : range.end;
  const breakOffsets = listBreakOffsets(text, range, style).filter((offset) => offset <= lastBreak);
  return [range.start, ...breakOffsets].map((start, index) => ({
    start,
    end: breakOffsets[index] ?? range.end,
  }));
}

/**
 * Returns `range` of `text` with U+2060 inside each Korean word and in the text's last word, for
 * ordinary `Text`. Android's text layout otherwise breaks between any two Hangul syllables.
 */
export function joinWords(text: string, range: TextRange): string {
  const lastLineStart = findLastLineStart(text, { start: 0, end: text.length });
  let joined = '';
  for (let offset = range.start; offset < range.end; offset += 1) {
    const [before, after] = [text.charAt(offset - 1), text.charAt(offset)];
    const isInLastWord = offset > lastLineStart && HIRAGANA.test(after);
    if (isInLastWord || isInsideWord(before, after)) joined += WORD_JOINER;
    joined += after;
  }
  return joined;
}
