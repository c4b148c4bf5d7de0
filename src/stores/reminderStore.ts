import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/types';

import type { SettingsState } from './settingsStore';

export interface ReminderState {
  isPermissionDenied: boolean;
  setReminderOn(reminderOn: boolean): Promise<void>;
  setReminderTime(reminderTime: string): Promise<void>;
  /** Rechecks the permission and reschedules, since Android keeps the old time zone's alarm. */
  refreshReminder(): Promise<void>;
}

export function createReminderStore(
  { reminder, showNotice }: Services,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<ReminderState> {
  const { updateSettings } = settingsStore.getState();
  const getSettings = (): Settings => settingsStore.getState().settings;
  let lastOperation = Promise.resolve();
  let scheduledTime = getSettings().reminderTime;

  /** Runs one operation at a time, so that quick changes leave exactly one notification. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(() => {
      // The settings return to describing the notification that is still scheduled, if any.
      const isScheduled = getSettings().notificationId !== null;
      updateSettings(
        isScheduled ? { reminderOn: true, reminderTime: scheduledTime } : { reminderOn: false },
      );
      showNotice('reminderFailed');
    });
    return lastOperation;
  }

  return createStore((set, get) => {
    function handleDenial(): void {
      updateSettings({ reminderOn: false });
      set({ isPermissionDenied: true });
    }

    async function applySettings(): Promise<void> {
      const { notificationId } = getSettings();
      if (notificationId !== null) {
        await reminder.cancel(notificationId);
        updateSettings({ notificationId: null });
      }
      if (!getSettings().reminderOn) return;

      const { reminderTime } = getSettings();
      const result = await reminder.schedule(reminderTime);
      if (result === 'denied') return handleDenial();
      scheduledTime = reminderTime;
      updateSettings({ notificationId: result.id });
      set({ isPermissionDenied: false });
    }

    async function recheckPermission(): Promise<void> {
      const { reminderOn, notificationId } = getSettings();
      if (!reminderOn && notificationId === null && !get().isPermissionDenied) return;
      if ((await reminder.getPermissionStatus()) === 'granted') set({ isPermissionDenied: false });
      else handleDenial();
      await applySettings();
    }

    return {
      isPermissionDenied: false,

      setReminderOn(reminderOn) {
        updateSettings({ reminderOn });
        return enqueueOperation(applySettings);
      },

      setReminderTime(reminderTime) {
        updateSettings({ reminderTime });
        return enqueueOperation(applySettings);
      },

      refreshReminder: () => enqueueOperation(recheckPermission),
    };
  });
}
