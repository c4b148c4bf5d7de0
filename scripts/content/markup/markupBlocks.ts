import type { Token } from 'markdown-it';

import type { TextBlock } from '@/content/types';

import { markdownParser } from './markdownParser';

/** A block whose content still contains inline markup. */
export type MarkupBlock =
  { kind: TextBlock['kind']; content: string } | { kind: 'table'; rows: string[][] };

export interface MarkupBlocksResult {
  blocks: MarkupBlock[];
  errors: string[];
}

const MAX_COLUMN_COUNT = 3;
const MARKER_LENGTH = '○ '.length;

/** Keyed by the HTML tags that enclose the text, outermost first. */
const TEXT_BLOCK_KINDS: Record<string, TextBlock['kind']> = {
  p: 'paragraph',
  h2: 'heading',
  'blockquote>p': 'note',
  'ul>li>p': 'listItem',
};

function createTextBlock(kind: TextBlock['kind'], content: string): MarkupBlock {
  if (kind === 'listItem' && content.startsWith('○ ')) {
    return { kind: 'correctItem', content: content.slice(MARKER_LENGTH) };
  }
  if (kind === 'listItem' && content.startsWith('× ')) {
    return { kind: 'wrongItem', content: content.slice(MARKER_LENGTH) };
  }
  return { kind, content };
}

/** Checks the source lines, because the parser silently pads short rows and truncates long ones. */
function checkTable(tableToken: Token, markup: string): string[] {
  const lines = markup.split('\n').slice(...(tableToken.map ?? []));
  const cellCounts = lines.map(
    (line) =>
      line
        .trim()
        .replace(/^\||\|$/g, '')
        .split('|').length,
  );
  const columnCount = cellCounts[0] ?? 0;
  if (columnCount > MAX_COLUMN_COUNT) {
    return [`table has ${columnCount} columns; expected at most ${MAX_COLUMN_COUNT}`];
  }
  return lines
    .filter((_, index) => cellCounts[index] !== columnCount)
    .map((line) => `table row "${line}" does not have ${columnCount} cells`);
}

export function parseMarkupBlocks(markup: string): MarkupBlocksResult {
  const blocks: MarkupBlock[] = [];
  const errors: string[] = [];
  const openTags: string[] = [];
  let tableRows: string[][] = [];

  for (const token of markdownParser.parse(markup, {})) {
    if (token.type === 'table_open') {
      tableRows = [];
      blocks.push({ kind: 'table', rows: tableRows });
      errors.push(...checkTable(token, markup));
    } else if (token.type === 'tr_open') {
      tableRows.push([]);
    }

    const tagPath = openTags.join('>');
    const textBlockKind = TEXT_BLOCK_KINDS[tagPath];
    if (token.nesting === 1) {
      openTags.push(token.tag);
    } else if (token.nesting === -1) {
      openTags.pop();
    } else if (openTags[0] === 'table') {
      tableRows.at(-1)?.push(token.content);
    } else if (token.type === 'inline' && textBlockKind) {
      blocks.push(createTextBlock(textBlockKind, token.content));
    } else {
      errors.push(`unsupported markup (${tagPath || token.type}) at "${token.content.trim()}"`);
    }
  }
  return { blocks, errors };
}
