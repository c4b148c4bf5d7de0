import type { AppStores } from './appStores';

/** How soon an open app notices midnight or a time zone change. */
const DATE_CHECK_INTERVAL_MS = 5000;

/** Keeps the date, audio and reminder in step with the device. Returns the disconnect function. */
export function connectLifecycle(stores: AppStores): () => void {
  const { services, writeQueue, settingsStore } = stores;
  const { refreshToday } = stores.progressStore.getState();
  const { stopClip, syncMusic } = stores.audioStore.getState();
  const { refreshReminder } = stores.reminderStore.getState();

  const unsubscribeLifecycle = services.lifecycle.subscribe((isActive) => {
    // Also on return: expo-audio resumes a clip that it paused on entering the background.
    stopClip();
    syncMusic();
    if (isActive) {
      refreshToday();
      void refreshReminder();
    } else {
      void writeQueue.flushWrites();
    }
  });
  const unsubscribeSettings = settingsStore.subscribe(({ settings }, { settings: previous }) => {
    if (settings.bgmTrack !== previous.bgmTrack || settings.bgmVolume !== previous.bgmVolume) {
      syncMusic();
    }
  });
  const dateCheckId = setInterval(refreshToday, DATE_CHECK_INTERVAL_MS);

  syncMusic();
  void refreshReminder();

  return () => {
    unsubscribeLifecycle();
    unsubscribeSettings();
    clearInterval(dateCheckId);
    services.musicPlayer.pause();
  };
}
