import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseTime } from '@/domain/settings';
import { t } from '@/i18n';

import type { Reminder } from './types';

/** Scheduling under one identifier replaces the previous notification instead of adding one. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'reminder';

async function schedule(timeHHmm: string): Promise<{ id: string } | 'denied'> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('reminder.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  if ((await getPermissionStatus()) !== 'granted') {
    const { status } = await Notifications.requestPermissionsAsync();
    if (status !== 'granted') return 'denied';
  }
  const id = await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: t('reminder.title'), body: t('reminder.body'), sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      ...parseTime(timeHHmm),
    },
  });
  return { id };
}

/** Reads `status`: on Android, `granted` stays true when notifications are turned off for the app. */
async function getPermissionStatus(): Promise<'granted' | 'denied'> {
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

/** No foreground handler is set, so the reminder stays silent while the learner is in the app. */
export const notificationReminder: Reminder = {
  schedule,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  getPermissionStatus,
};
