import * as fc from 'fast-check';

import { joinWords, splitIntoSegments, type BreakStyle } from './lineBreaking';

function splitText(text: string, style: BreakStyle = 'prose') {
  const segments = splitIntoSegments(text, { start: 0, end: text.length }, style);
  return segments.map(({ start, end }) => text.slice(start, end));
}

const anyText = fc.string({ unit: fc.constantFrom(...'語幹のをっカー가요a-（）「」、。 ') });
const anyStyle = fc.constantFrom<BreakStyle>('prose', 'phrase');

describe('splitIntoSegments', () => {
  it('allows a break between any two Japanese characters in prose', () => {
    expect(splitText('動詞の語幹につけて使います。').slice(0, 4)).toEqual(['動', '詞', 'の', '語']);
  });

  it('keeps Japanese words whole in a phrase', () => {
    expect(splitText('パッチムがある語幹', 'phrase')).toEqual(['パッチム', 'がある', '語幹']);
  });

  it('breaks Korean only after spaces', () => {
    expect(splitText('한국에 가고 싶어요.')).toEqual(['한국에 ', '가고 ', '싶어요.']);
  });

  it.each(['-(으)니까', '[먹꼬]', '을/를', 'TOPIK'])('keeps %s whole', (word) => {
    expect(splitText(`ここでは${word}の形を使います。`)).toContain(word);
  });

  it('keeps the last word of a paragraph on one line', () => {
    expect(splitText('自分の希望を伝えます。').at(-1)).toBe('伝えます。');
  });

  it('returns offsets into the whole text for a range inside it', () => {
    expect(splitIntoSegments('前\n가고 싶다\n後', { start: 2, end: 7 }, 'phrase')).toEqual([
      { start: 2, end: 5 },
      { start: 5, end: 7 },
    ]);
  });

  it('partitions any text into non-empty segments', () => {
    fc.assert(
      fc.property(anyText, anyStyle, (text, style) => {
        expect(splitText(text, style).join('')).toBe(text);
        expect(splitText(text, style)).not.toContain('');
      }),
    );
  });

  it('never breaks before closing punctuation, a small kana or a space', () => {
    fc.assert(
      fc.property(anyText, anyStyle, (text, style) => {
        expect(splitText(text, style).join('\n')).not.toMatch(/\n[、。）」っー ]/);
      }),
    );
  });

  it('never breaks after an opening bracket', () => {
    fc.assert(
      fc.property(anyText, anyStyle, (text, style) => {
        expect(splitText(text, style).join('\n')).not.toMatch(/[（「]\n/);
      }),
    );
  });
});

describe('joinWords', () => {
  it('inserts U+2060 inside Korean words but not around spaces', () => {
    expect(joinWords('가고 싶다', { start: 0, end: 5 })).toBe('가\u2060고 싶\u2060다');
  });

  it('joins a word across the start of the range', () => {
    expect(joinWords('가고 싶다', { start: 1, end: 2 })).toBe('\u2060고');
  });

  it('changes no visible character', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(joinWords(text, { start: 0, end: text.length }).replaceAll('\u2060', '')).toBe(text);
      }),
    );
  });
});
