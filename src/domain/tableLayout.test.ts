import { chooseCellBreakStyle, computeColumnWidths, estimateTextWidth } from './tableLayout';

const CELL_PADDING = 1;

function layOutTable(cells: string[][], tableWidth: number) {
  let text = '';
  const rows = cells.map((row) =>
    row.map((cell) => {
      const start = text.length;
      text += `${cell}\n`;
      return { start, end: start + cell.length };
    }),
  );
  return computeColumnWidths(text, rows, tableWidth, CELL_PADDING);
}

describe('computeColumnWidths', () => {
  const cells = [
    ['形', '例'],
    ['語幹', '한국에 가고 싶었습니다'],
  ];

  it('sizes each column for its longest cell when the table fits', () => {
    expect(layOutTable(cells, 30)).toEqual([
      estimateTextWidth('語幹') + CELL_PADDING,
      estimateTextWidth('한국에 가고 싶었습니다') + CELL_PADDING,
    ]);
  });

  it('fills the table width exactly when cells must wrap', () => {
    const [firstWidth, secondWidth] = layOutTable(cells, 10);
    expect(firstWidth + secondWidth).toBeCloseTo(10);
  });

  it('keeps a column as wide as its longest Korean word', () => {
    const [, secondWidth] = layOutTable(cells, 8.6);
    expect(secondWidth).toBeGreaterThanOrEqual(estimateTextWidth('싶었습니다') + CELL_PADDING);
  });

  it('returns null when a Korean word would have to be split', () => {
    expect(layOutTable(cells, 8)).toBeNull();
  });

  it('wraps a long Japanese phrase instead of returning null', () => {
    expect(layOutTable([['가다', 'ありがとうございました']], 8)).toHaveLength(2);
  });

  it('gives an empty column only its padding', () => {
    expect(layOutTable([['', '形']], 30)).toEqual([CELL_PADDING, 1 + CELL_PADDING]);
  });
});

describe('estimateTextWidth', () => {
  it('measures a Japanese character as 1 em, and Hangul and ASCII as narrower', () => {
    expect(estimateTextWidth('語')).toBe(1);
    expect(estimateTextWidth('가')).toBeLessThan(1);
    expect(estimateTextWidth('a')).toBeLessThan(estimateTextWidth('가'));
  });
});

describe('chooseCellBreakStyle', () => {
  const text = '눕다（横になる）';
  const cell = { start: 0, end: text.length };

  it('keeps Japanese words whole when the widest one fits', () => {
    expect(chooseCellBreakStyle(text, cell, 6)).toBe('phrase');
  });

  it('breaks between characters when a Japanese word is wider than the cell', () => {
    expect(chooseCellBreakStyle(text, cell, 5)).toBe('character');
  });
});
