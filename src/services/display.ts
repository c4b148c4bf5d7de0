import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, PixelRatio } from 'react-native';

import type { Display } from './types';

export const deviceDisplay: Display = {
  getFontScale: () => PixelRatio.getFontScale(),
  applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    setBackgroundColorAsync(backgroundColor).catch(console.warn);
  },
};
