import { AppState } from 'react-native';

import type { AppLifecycle } from './types';

/** iOS reports `inactive` under the app switcher and system sheets; that is not study time. */
export const appLifecycle: AppLifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
