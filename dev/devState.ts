import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEV_STATE_KEY = 'devState';

const DEFAULT_DEV_STATE = {
  dayOffset: 0,
  /** Multiplies the device's font scale. */
  fontScale: 1,
  isPermissionDenied: false,
  isAudioFailing: false,
  isWriteFailing: false,
  isDatabaseUnreadable: false,
};

export type DevState = typeof DEFAULT_DEV_STATE;

/** What the dev controls have changed. Persisted, so that a reload acts as an app restart. */
export const devState = createStore<DevState>()(
  persist(() => DEFAULT_DEV_STATE, {
    name: DEV_STATE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
