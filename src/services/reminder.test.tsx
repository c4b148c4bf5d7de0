import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationReminder } from './reminder';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const JAPANESE_TEXT = /[ぁ-んァ-ヶ一-龯]/;

function setPermission(currentStatus: string, statusAfterPrompt = currentStatus) {
  notifications.getPermissionsAsync.mockResolvedValue({ status: currentStatus } as never);
  notifications.requestPermissionsAsync.mockResolvedValue({ status: statusAfterPrompt } as never);
}

function listRequests() {
  return notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted');
});

describe('schedule', () => {
  it('uses a daily trigger at the local hour and minute', async () => {
    await notificationReminder.schedule('07:05');
    expect(listRequests()).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 5 } }]);
  });

  it('gives the notification a Japanese title and body', async () => {
    await notificationReminder.schedule('20:00');
    const [{ content }] = listRequests();
    expect(content.title).toMatch(JAPANESE_TEXT);
    expect(content.body).toMatch(JAPANESE_TEXT);
  });

  it('reuses one identifier, so that a second notification replaces the first', async () => {
    await notificationReminder.schedule('20:00');
    await notificationReminder.schedule('21:00');
    const [first, second] = listRequests();
    expect(first.identifier).toEqual(expect.any(String));
    expect(second.identifier).toBe(first.identifier);
  });

  it('does not prompt when permission is already granted', async () => {
    await notificationReminder.schedule('20:00');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the id after the learner grants permission', async () => {
    setPermission('undetermined', 'granted');
    expect(await notificationReminder.schedule('20:00')).toEqual({
      id: listRequests()[0].identifier,
    });
  });

  it('returns denied and schedules nothing after the learner denies permission', async () => {
    setPermission('undetermined', 'denied');
    expect(await notificationReminder.schedule('20:00')).toBe('denied');
    expect(listRequests()).toEqual([]);
  });

  it('creates the channel of the trigger before the prompt, on Android only', async () => {
    let channelIds: string[];
    setPermission('undetermined');
    notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'granted' } as never;
    });
    await notificationReminder.schedule('20:00');
    const [{ trigger }] = listRequests();
    expect(channelIds).toEqual(Platform.OS === 'android' ? [trigger.channelId] : []);
  });

  it('rejects when scheduling throws', async () => {
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('No alarm'));
    await expect(notificationReminder.schedule('20:00')).rejects.toThrow('No alarm');
  });
});

describe('cancel', () => {
  it('cancels the notification with the given id', async () => {
    await notificationReminder.cancel('stored-id');
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('stored-id');
  });
});

describe('getPermissionStatus', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('maps %s to %s without a prompt', async (status, expected) => {
    setPermission(status);
    expect(await notificationReminder.getPermissionStatus()).toBe(expected);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports denied when notifications are turned off although `granted` is true', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: true,
    } as never);
    expect(await notificationReminder.getPermissionStatus()).toBe('denied');
  });
});
