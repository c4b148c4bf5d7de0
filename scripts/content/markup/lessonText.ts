import type { LessonBlock, LessonText, TextBlock } from '@/content/types';
import type { TextRange } from '@/domain/types';

import { parseMarkupBlocks } from './markupBlocks';
import { parseRichText } from './richText';

export interface LessonTextResult {
  lessonText: LessonText;
  errors: string[];
}

export const BLOCK_SEPARATOR = '\n';

/** Converts `markup` to plain text with block and emphasis ranges. ○ and × markers are removed. */
export function parseLessonText(markup: string): LessonTextResult {
  const { blocks: markupBlocks, errors } = parseMarkupBlocks(markup);
  const segments: string[] = [];
  const emphasis: TextRange[] = [];
  let nextOffset = 0;

  function appendSegment(content: string): TextRange {
    const { richText, errors: inlineErrors } = parseRichText(content);
    const offset = nextOffset;
    segments.push(richText.text);
    emphasis.push(
      ...richText.emphasis.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
    );
    errors.push(...inlineErrors);
    nextOffset += richText.text.length + BLOCK_SEPARATOR.length;
    return { start: offset, end: offset + richText.text.length };
  }

  const blocks = markupBlocks.map((block): LessonBlock =>
    block.kind === 'table'
      ? { kind: 'table', rows: block.rows.map((cells) => cells.map(appendSegment)) }
      : { kind: block.kind, ...appendSegment(block.content) },
  );
  return { lessonText: { text: segments.join(BLOCK_SEPARATOR), emphasis, blocks }, errors };
}

export function listBlockTexts({ text, blocks }: LessonText, kind: TextBlock['kind']): string[] {
  return blocks.flatMap((block) => (block.kind === kind ? text.slice(block.start, block.end) : []));
}
