import { StyleSheet, type TextStyle } from 'react-native';

import { PALETTES, type ColorName, type Colors, type ColorScheme } from './colors';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextPresetName } from './typography';

/** Below this window width, measured in default-size text, side-by-side layouts become columns. */
const MIN_ROW_LAYOUT_WIDTH = 290;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  fontScale: number;
  windowWidth: number;
  /** True when the text is so large for the window that rows must stack. */
  isLargeText: boolean;
  textStyles: Record<TextPresetName, TextStyle & { lineHeight: number }>;
  textColors: Record<ColorName, TextStyle>;
}

function createTextStyles<Key extends string, Value, Style extends TextStyle>(
  source: Record<Key, Value>,
  toStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(source).map(([key, value]) => [key, toStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** The theme applies the system's font scale itself, because table layout needs the final size. */
export function createTheme(
  scheme: ColorScheme,
  systemFontScale: number,
  windowWidth: number,
): Theme {
  const colors = PALETTES[scheme];
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    scheme,
    colors,
    fontScale,
    windowWidth,
    isLargeText: windowWidth / fontScale < MIN_ROW_LAYOUT_WIDTH,
    textColors: createTextStyles(colors, (color) => ({ color })),
    textStyles: createTextStyles(TEXT_PRESETS, ({ fontFamily, fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(fontScale, maxScale);
      return {
        fontFamily,
        fontSize: fontSize * scale,
        lineHeight: Math.round(lineHeight * scale),
        includeFontPadding: false,
      };
    }),
  };
}
