import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const cachedStyles = stylesByTheme.get(theme);
    if (cachedStyles) return cachedStyles;
    const styles = StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
