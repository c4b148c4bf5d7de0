import type { ReactElement } from 'react';

import { joinWords } from '@/domain/lineBreaking';
import type { TextRange } from '@/domain/types';

import { Emphasis, Text, type TextProps } from './Text';

interface CourseTextProps extends Omit<TextProps, 'children'> {
  text: string;
  emphasis?: readonly TextRange[];
}

/** Renders course content with its emphasis, and never breaks a line inside a Korean word. */
export function CourseText({ text, emphasis = [], ...props }: CourseTextProps): ReactElement {
  const getPlainStart = (index: number): number => emphasis[index - 1]?.end ?? 0;
  return (
    <Text accessibilityLabel={text} {...props}>
      {emphasis.flatMap((range, index) => [
        joinWords(text, { start: getPlainStart(index), end: range.start }),
        <Emphasis key={range.start}>{joinWords(text, range)}</Emphasis>,
      ])}
      {joinWords(text, { start: getPlainStart(emphasis.length), end: text.length })}
    </Text>
  );
}
