import './libraries';

import { FONT_SOURCES } from '@/constants/fonts';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { EmptyTabs } from './EmptyTabs';

/** The benchmark's baseline: the app's libraries and fonts, an empty database, an empty screen. */
function Baseline(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  const [isDatabaseOpen, setIsDatabaseOpen] = useState(false);
  const [tapCount, setTapCount] = useState(0);
  useEffect(() => {
    void openDatabaseAsync('baseline.db')
      .then((database) => database.getAllAsync('PRAGMA user_version'))
      .then(() => setIsDatabaseOpen(true));
  }, []);
  if (!areFontsLoaded || !isDatabaseOpen) return null;
  return (
    <Pressable testID="baseline" onPress={() => setTapCount(tapCount + 1)} style={{ flex: 1 }}>
      <View testID={`tap-${tapCount}`} />
    </Pressable>
  );
}

registerRootComponent(window.location.search === '?tabs' ? EmptyTabs : Baseline);
