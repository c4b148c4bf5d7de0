import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { Database, StoredRow } from './types';
import { upsertRow } from './upsertRow';

type SettingsRow = Omit<StoredRow<Settings>, 'intervals'> & { intervals: string };

export async function loadSettings(database: Database): Promise<Settings> {
  const [row] = await database.getAllAsync<SettingsRow>(
    `SELECT intervals, reminder_on AS reminderOn, reminder_time AS reminderTime,
       bgm_track AS bgmTrack, bgm_volume AS bgmVolume, theme, practice_mode AS practiceMode,
       current_level AS currentLevel, notification_id AS notificationId
     FROM settings`,
  );
  if (!row) return DEFAULT_SETTINGS;
  return { ...row, intervals: JSON.parse(row.intervals), reminderOn: row.reminderOn === 1 };
}

export function saveSettings(database: Database, settings: Settings): Promise<void> {
  return upsertRow(database, 'settings', {
    id: 1,
    intervals: JSON.stringify(settings.intervals),
    reminder_on: settings.reminderOn,
    reminder_time: settings.reminderTime,
    bgm_track: settings.bgmTrack,
    bgm_volume: settings.bgmVolume,
    theme: settings.theme,
    practice_mode: settings.practiceMode,
    current_level: settings.currentLevel,
    notification_id: settings.notificationId,
  });
}
