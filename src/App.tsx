import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ThemeProvider } from '@/components/ThemeProvider';
import { ToastHost } from '@/components/ToastHost';
import { FONT_SOURCES } from '@/constants/fonts';
import { useStartup } from '@/hooks/useStartup';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/error/ErrorScreen';
import type { Services } from '@/services/types';
import type { AppStores } from '@/stores/appStores';
import { connectLifecycle } from '@/stores/connectLifecycle';

function LoadedApp({ stores }: { stores: AppStores }): ReactElement {
  const themeSetting = useStore(stores.settingsStore, (state) => state.settings.theme);
  useEffect(() => connectLifecycle(stores), [stores]);
  return (
    <StoresContext value={stores}>
      <ThemeProvider setting={themeSetting} display={stores.services.display}>
        <ErrorBoundary renderFallback={(retry) => <ErrorScreen cause="render" onRetry={retry} />}>
          <RootNavigator />
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </StoresContext>
  );
}

/** The splash screen stays up until the first screen can be drawn in the learner's theme. */
export function App({ services }: { services: Services }): ReactElement | null {
  const startup = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'ready' ? (
          <LoadedApp stores={startup.stores} />
        ) : (
          <ThemeProvider setting="system" display={services.display}>
            <ErrorScreen cause={startup.cause} onRetry={startup.retry} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
