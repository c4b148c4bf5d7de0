import type { ReactElement } from 'react';

import { Emphasis, Text, type TextProps } from './Text';

/** Renders a UI string whose `<em>` phrase is blue. Never pass text that the learner typed. */
export function EmphasizedText({
  children,
  ...props
}: TextProps & { children: string }): ReactElement {
  const [before, emphasized, after] = children.split(/<\/?em>/);
  return (
    <Text {...props}>
      {before}
      <Emphasis>{emphasized}</Emphasis>
      {after}
    </Text>
  );
}
