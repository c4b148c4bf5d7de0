import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import { TimePicker } from '@/components/TimePicker';
import { configureAudioMode, createClipPlayer, createMusicPlayer } from '@/services/audio';
import { systemClock } from '@/services/clock';
import { deviceDisplay } from '@/services/display';
import { firstLaunchFlag } from '@/services/firstLaunchFlag';
import { deviceHaptics } from '@/services/haptics';
import { appLifecycle } from '@/services/lifecycle';
import { showNotice } from '@/services/notice';
import { notificationReminder } from '@/services/reminder';
import type { Services } from '@/services/types';

const DATABASE_NAME = 'mamekan.db';

/** Creates the real services. Call it once: it allocates the two native audio players. */
export function createServices(): Services {
  configureAudioMode().catch(console.warn);
  return {
    clock: systemClock,
    random: Math.random,
    lifecycle: appLifecycle,
    // Android remounts `App` when it recreates the activity. A shared connection would be closed
    // under the new mount as soon as the old one is garbage-collected.
    openDatabase: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    firstLaunchFlag,
    clipPlayer: createClipPlayer(),
    musicPlayer: createMusicPlayer(),
    reminder: notificationReminder,
    haptics: deviceHaptics,
    display: deviceDisplay,
    showNotice,
    openSystemSettings: openSettings,
    TimePicker,
  };
}
