import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { AppStores } from '@/stores/appStores';
import type { ProgressState } from '@/stores/progressStore';

import { createRequiredContext } from './createRequiredContext';

export const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');

export function useProgress<Selected>(selector: (state: ProgressState) => Selected): Selected {
  return useStore(useStores().progressStore, selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (state) => state.settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useStore(useStores().settingsStore, (state) => state.updateSettings);
}
