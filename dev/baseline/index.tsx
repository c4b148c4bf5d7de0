import './libraries';

import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FONT_SOURCES } from '@/constants/fonts';

/** The launch benchmark's baseline: the app's libraries and fonts, an empty database and screen. */
function Baseline(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  const [isDatabaseOpen, setIsDatabaseOpen] = useState(false);
  useEffect(() => {
    void openDatabaseAsync('baseline.db')
      .then((database) => database.getAllAsync('PRAGMA user_version'))
      .then(() => setIsDatabaseOpen(true));
  }, []);
  return areFontsLoaded && isDatabaseOpen ? <View testID="baseline" style={{ flex: 1 }} /> : null;
}

registerRootComponent(Baseline);
