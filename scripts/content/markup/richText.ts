import type { RichText } from '@/content/types';
import type { TextRange } from '@/domain/types';

import { checkLeftoverMarkup } from './leftoverMarkup';
import { markdownParser } from './markdownParser';

export interface RichTextResult {
  richText: RichText;
  errors: string[];
}

/** Converts one line of `markup`, in which only `**emphasis**` is supported. */
export function parseRichText(markup: string): RichTextResult {
  const tokens = markdownParser.parseInline(markup, {}).flatMap(({ children }) => children ?? []);
  const emphasis: TextRange[] = [];
  const errors: string[] = [];
  let text = '';
  let emphasisStart: number | null = null;

  for (const token of tokens) {
    if (token.type === 'text') {
      text += token.content;
    } else if (token.type === 'strong_open' && emphasisStart === null) {
      emphasisStart = text.length;
    } else if (token.type === 'strong_close' && emphasisStart !== null) {
      emphasis.push({ start: emphasisStart, end: text.length });
      emphasisStart = null;
    } else if (token.type === 'softbreak' || token.type === 'hardbreak') {
      errors.push(`line break inside a paragraph after "${text.slice(-15)}"`);
    } else if (token.nesting !== -1) {
      errors.push(`unsupported markup (${token.type}) in "${markup}"`);
    }
  }
  return { richText: { text, emphasis }, errors: [...errors, ...checkLeftoverMarkup(text)] };
}
