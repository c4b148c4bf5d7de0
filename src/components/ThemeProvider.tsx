import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from '@/constants/theme';
import type { ThemeSetting } from '@/domain/settings';
import { ThemeContext } from '@/hooks/useTheme';
import type { Display } from '@/services/types';

interface ThemeProviderProps {
  setting: ThemeSetting;
  display: Display;
  children: ReactNode;
}

export function ThemeProvider({ setting, display, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;
  // `useWindowDimensions` also re-renders when the system font size changes.
  const { width } = useWindowDimensions();
  const fontScale = display.getFontScale();
  const theme = useMemo(() => createTheme(scheme, fontScale, width), [scheme, fontScale, width]);

  useEffect(() => {
    display.applyTheme(setting, theme.colors.background);
  }, [display, setting, theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
