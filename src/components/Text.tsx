import type { ReactElement, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { FONT_BOLD, type TextPresetName } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export type TextElement = NativeText;

export interface TextProps extends NativeTextProps {
  preset?: TextPresetName;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<TextElement>;
}

/** The app's only text component. The theme has already applied the system font scale. */
export function Text({
  preset = 'default',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { textStyles, textColors } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyles[preset], textColors[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

/** A bold, colored span inside a `Text`, whose size it inherits. */
export function Emphasis({
  color = 'primaryText',
  style,
  children,
}: Pick<TextProps, 'color' | 'style' | 'children'>): ReactElement {
  const { textColors } = useTheme();
  return <NativeText style={[styles.bold, textColors[color], style]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  bold: { fontFamily: FONT_BOLD },
});
