import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { DevSettings, Platform } from 'react-native';

import { DevControlsPage } from './browser/DevControlsPage';
import { ignoreBrowserErrors } from './browser/ignoreBrowserErrors';
import { createDevServices } from './createDevServices';
import { createDevApi } from './devApi';
import { DEV_CONTROLS } from './devControls';
import { devState } from './devState';

const MIN_CONTROLS_PAGE_WIDTH = 760;

function addDevMenuItems(): void {
  for (const { group, label, run, needsReload } of DEV_CONTROLS) {
    DevSettings.addMenuItem(`${group}: ${label}`, async () => {
      await run(globalThis.devApi);
      if (needsReload) DevSettings.reload();
    });
  }
}

function createDevApp(): ComponentType {
  const services = createDevServices();
  globalThis.devApi = createDevApi(services);
  if (Platform.OS === 'web') ignoreBrowserErrors();
  else addDevMenuItems();
  return function DevApp(): ReactElement {
    return <App services={services} />;
  };
}

const isWideBrowser = Platform.OS === 'web' && window.innerWidth >= MIN_CONTROLS_PAGE_WIDTH;
const Content = isWideBrowser ? DevControlsPage : createDevApp();

function DevRoot(): ReactElement | null {
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void Promise.resolve(devState.persist.rehydrate()).then(() => setIsHydrated(true));
  }, []);
  return isHydrated ? <Content /> : null;
}

registerRootComponent(DevRoot);
