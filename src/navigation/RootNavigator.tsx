import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { FirstLaunchScreen } from '@/screens/firstLaunch/FirstLaunchScreen';
import { LessonScreen } from '@/screens/lesson/LessonScreen';
import { QuestIntroScreen } from '@/screens/quest/QuestIntroScreen';
import { QuestSessionScreen } from '@/screens/quest/QuestSessionScreen';
import { PointReferenceScreen } from '@/screens/reference/PointReferenceScreen';
import { ReviewSessionScreen } from '@/screens/review/ReviewSessionScreen';
import { DrillScreen } from '@/screens/weak/DrillScreen';

import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const isFirstLaunch = useStore(useStores().settingsStore, (state) => state.isFirstLaunch);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isFirstLaunch ? (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="PointReference" component={PointReferenceScreen} />
            <Stack.Screen name="QuestIntro" component={QuestIntroScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {/* iOS 26 swipes back from anywhere on the screen, which would steal highlighter drags. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Lesson" component={LessonScreen} />
              <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
              <Stack.Screen name="Drill" component={DrillScreen} />
              <Stack.Screen name="QuestSession" component={QuestSessionScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
