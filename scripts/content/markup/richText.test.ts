import { parseRichText } from './richText';

it('converts emphasis to ranges of the displayed text', () => {
  expect(parseRichText('물**을** 마시**고**')).toEqual({
    richText: {
      text: '물을 마시고',
      emphasis: [
        { start: 1, end: 2 },
        { start: 5, end: 6 },
      ],
    },
    errors: [],
  });
});

it('recognizes emphasis that starts with punctuation directly after a Japanese letter', () => {
  expect(parseRichText('は**-고**です').richText).toEqual({
    text: 'は-고です',
    emphasis: [{ start: 1, end: 3 }],
  });
});

it('keeps a pronunciation in square brackets as text', () => {
  expect(parseRichText('먹고は**[먹꼬]**です').richText.text).toBe('먹고は[먹꼬]です');
});

it.each(['*가요*', '`가요`', '~~가요~~', '[가요](가다)'])('rejects the markup %s', (markup) => {
  expect(parseRichText(markup).errors).toEqual([expect.stringContaining('unsupported markup')]);
});

it.each(['**가요', '가요<br>'])('reports leftover markup in %s', (markup) => {
  expect(parseRichText(markup).errors).toEqual([expect.stringContaining('leftover markup')]);
});

it('rejects a line break', () => {
  expect(parseRichText('あ\nい').errors).toEqual([expect.stringContaining('line break')]);
});
