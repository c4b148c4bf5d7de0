import type { TextRange } from './types';

/** Characters that Japanese typesetting (JIS X 4051) keeps off the start of a line. */
const NO_LINE_START =
  /[、。，．・：；？！）」』】〕〉》｝］ー々…‥ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ,.:;?!)\]%／ ]/;
/** Characters kept off the end of a line. 〜 and → introduce the text that follows them. */
const NO_LINE_END = /[（「『【〔〈《｛［([〜→]/;
/** Characters of a Korean or Latin word, including forms such as `-(으)니까` and `[먹꼬]`. */
const WORD_CHARACTER = /[가-힣ㄱ-ㅣ!-~]/;
const KATAKANA = /[ァ-ヶー]/;
const KANJI = /[一-龯々]/;
const HIRAGANA = /[ぁ-ん]/;
const WORD_JOINER = '\u2060';

/** A shorter last line, such as 「す。」, looks like a mistake. */
const MIN_LAST_LINE_LENGTH = 4;

/** `prose` breaks wherever Japanese allows; `phrase` also keeps Japanese words whole. */
export type BreakStyle = 'prose' | 'phrase';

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
  return style === 'prose' || !isInsideJapaneseWord(before, after);
}

/** Splits `range` of `text` into the segments between which a line may break. */
export function splitIntoSegments(text: string, range: TextRange, style: BreakStyle): TextRange[] {
  const segments: TextRange[] = [];
  let start = range.start;
  for (let offset = range.start + 1; offset < range.end; offset += 1) {
    const before = text.charAt(offset - 1);
    const leavesShortLine =
      style === 'prose' && before !== ' ' && range.end - offset < MIN_LAST_LINE_LENGTH;
    if (!leavesShortLine && canBreakBetween(before, text.charAt(offset), style)) {
      segments.push({ start, end: offset });
      start = offset;
    }
  }
  return start < range.end ? [...segments, { start, end: range.end }] : segments;
}

/**
 * Returns `range` of `text` with U+2060 inside each Korean word. Android's text layout otherwise
 * breaks a line between any two Hangul syllables.
 */
export function joinWords(text: string, range: TextRange): string {
  let joined = '';
  for (let offset = range.start; offset < range.end; offset += 1) {
    if (isInsideWord(text.charAt(offset - 1), text.charAt(offset))) joined += WORD_JOINER;
    joined += text.charAt(offset);
  }
  return joined;
}
