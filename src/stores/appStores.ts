import type { StoreApi } from 'zustand/vanilla';

import { migrateDatabase } from '@/database/migrations';
import { deleteUserData, loadUserData } from '@/database/userData';
import { createWriteQueue } from '@/database/writeQueue';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Services } from '@/services/types';

import { createAudioStore, type AudioState } from './audioStore';
import { createHighlightStore, type HighlightState } from './highlightStore';
import { createProgressStore, type ProgressState } from './progressStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { StoreDependencies } from './types';

export interface AppStores extends StoreDependencies {
  settingsStore: StoreApi<SettingsState>;
  progressStore: StoreApi<ProgressState>;
  highlightStore: StoreApi<HighlightState>;
  audioStore: StoreApi<AudioState>;
  reminderStore: StoreApi<ReminderState>;
}

/** Opens and migrates the database and fills the stores. On failure the file is closed as it was. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const database = await services.openDatabase();
  try {
    const [isFirstLaunchCompleted, userData] = await Promise.all([
      services.firstLaunchFlag.isCompleted(),
      migrateDatabase(database).then(() => loadUserData(database)),
    ]);
    const writeQueue = createWriteQueue(database, () => services.showNotice('writeFailed'));
    const dependencies = { services, writeQueue };
    const settingsStore = createSettingsStore(dependencies, {
      settings: userData.settings,
      isFirstLaunch: !isFirstLaunchCompleted,
    });
    return {
      ...dependencies,
      settingsStore,
      progressStore: createProgressStore(dependencies, userData),
      highlightStore: createHighlightStore(dependencies, userData.highlights),
      audioStore: createAudioStore(services, settingsStore),
      reminderStore: createReminderStore(services, settingsStore),
    };
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Cancels the reminder, deletes every user table's rows and returns to first launch. */
export async function resetAppStores(stores: AppStores): Promise<void> {
  await stores.reminderStore.getState().setReminderOn(false);
  const { notificationId } = stores.settingsStore.getState().settings;
  stores.reminderStore.setState({ isPermissionDenied: false });
  stores.settingsStore.setState({ settings: DEFAULT_SETTINGS, isFirstLaunch: true });
  stores.progressStore.setState({ progressByPointId: {}, resultByQuestId: {}, studyDays: [] });
  stores.highlightStore.setState({ highlights: [] });
  stores.writeQueue.enqueueWrite(deleteUserData);
  // The id remains only if cancelling failed; keeping it lets `refreshReminder` try again.
  if (notificationId !== null) stores.settingsStore.getState().updateSettings({ notificationId });
  stores.writeQueue.enqueueAfterCommit(() => stores.services.firstLaunchFlag.setCompleted(false));
}
