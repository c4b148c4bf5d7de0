import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveSettings } from '@/database/settingsRepository';
import type { Settings } from '@/domain/settings';
import type { Level } from '@/domain/types';

import type { StoreDependencies } from './types';

export interface SettingsState {
  settings: Settings;
  isFirstLaunch: boolean;
  updateSettings(changes: Partial<Settings>): void;
  completeFirstLaunch(level: Level): void;
}

export function createSettingsStore(
  { services, writeQueue }: StoreDependencies,
  initialState: Pick<SettingsState, 'settings' | 'isFirstLaunch'>,
): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    ...initialState,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      writeQueue.enqueueWrite((database) => saveSettings(database, settings));
    },

    completeFirstLaunch(level) {
      get().updateSettings({ currentLevel: level });
      set({ isFirstLaunch: false });
      writeQueue.enqueueAfterCommit(() => services.firstLaunchFlag.setCompleted(true));
    },
  }));
}
