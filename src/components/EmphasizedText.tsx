import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { i18n } from '@/i18n';

import { Emphasis, Text, type TextProps } from './Text';

/** Renders a translated UI string whose `<em>` phrase is blue. Never pass text that was typed. */
export function EmphasizedText({
  children,
  ...props
}: TextProps & { children: string }): ReactElement {
  return (
    <Text {...props}>
      <Trans i18n={i18n} defaults={children} components={{ em: <Emphasis /> }} />
    </Text>
  );
}
