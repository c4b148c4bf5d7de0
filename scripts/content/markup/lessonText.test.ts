import { parseLessonText } from './lessonText';

it('joins blocks with one line feed and gives each its kind and range', () => {
  expect(parseLessonText('## 見出し\n\n段落\n\n> 注\n\n- 項目').lessonText).toEqual({
    text: '見出し\n段落\n注\n項目',
    emphasis: [],
    blocks: [
      { kind: 'heading', start: 0, end: 3 },
      { kind: 'paragraph', start: 4, end: 6 },
      { kind: 'note', start: 7, end: 8 },
      { kind: 'listItem', start: 9, end: 11 },
    ],
  });
});

it('offsets emphasis ranges by the start of their block', () => {
  expect(parseLessonText('段落\n\n가**고**').lessonText.emphasis).toEqual([{ start: 4, end: 5 }]);
});

it('converts the × and ○ markers to block kinds and removes them from the text', () => {
  expect(parseLessonText('- × 봐고\n- ○ **보고**').lessonText).toEqual({
    text: '봐고\n보고',
    emphasis: [{ start: 3, end: 5 }],
    blocks: [
      { kind: 'wrongItem', start: 0, end: 2 },
      { kind: 'correctItem', start: 3, end: 5 },
    ],
  });
});

it('lists table cells in reading order, starting with the header row', () => {
  const { text, blocks } = parseLessonText('| 形 | 例 |\n| --- | --- |\n| 가 | 고 |').lessonText;
  expect(text).toBe('形\n例\n가\n고');
  expect(blocks).toEqual([
    {
      kind: 'table',
      rows: [
        [
          { start: 0, end: 1 },
          { start: 2, end: 3 },
        ],
        [
          { start: 4, end: 5 },
          { start: 6, end: 7 },
        ],
      ],
    },
  ]);
});

it('rejects a table with more than three columns', () => {
  expect(parseLessonText('| 1 | 2 | 3 | 4 |\n| - | - | - | - |').errors).toEqual([
    'table has 4 columns; expected at most 3',
  ]);
});

it('rejects a table row with another cell count than the header', () => {
  expect(parseLessonText('| 1 | 2 |\n| - | - |\n| 1 | 2 | 3 |').errors).toEqual([
    'table row "| 1 | 2 | 3 |" does not have 2 cells',
  ]);
});

it.each([
  ['a level-3 heading', '### 見出し'],
  ['an ordered list', '1. 項目'],
  ['a nested list', '- 親\n  - 子'],
  ['a code block', '```\nコード\n```'],
  ['a horizontal rule', '---'],
])('rejects %s', (_, markup) => {
  expect(parseLessonText(markup).errors).toEqual([expect.stringContaining('unsupported markup')]);
});
