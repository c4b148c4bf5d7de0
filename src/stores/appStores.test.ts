import { DEFAULT_SETTINGS } from '@/domain/settings';

import { resetAppStores } from './appStores';
import { FakeDevice } from '../../test/support/fakeDevice';
import { completeAttempt, launchStores } from '../../test/support/storeDriver';
import {
  flushPromises,
  getUserState,
  listNonEmptyTables,
  relaunchStores,
  type LaunchedStores,
} from '../../test/support/storeInspection';

const FRESH_STATE = {
  progressByPointId: {},
  resultByQuestId: {},
  studyDays: [],
  highlights: [],
  settings: DEFAULT_SETTINGS,
  isFirstLaunch: true,
};

describe('a fresh install', () => {
  it('starts at first launch with the defaults', async () => {
    expect(getUserState(await relaunchStores(await FakeDevice.create()))).toEqual(FRESH_STATE);
  });

  it('keeps the chosen level and skips first launch after a relaunch', async () => {
    const { device, settingsStore } = await relaunchStores(await FakeDevice.create());
    settingsStore.getState().completeFirstLaunch('intermediate');
    expect(getUserState(await relaunchStores(device))).toMatchObject({
      isFirstLaunch: false,
      settings: { currentLevel: 'intermediate' },
    });
  });
});

describe('resetAppStores', () => {
  let stores: LaunchedStores;

  beforeEach(async () => {
    stores = await launchStores({ studiedCount: 20, trophyCount: 1, dayCount: 3 });
    completeAttempt(stores, { type: 'lesson', pointId: 'go-sipda' });
    stores.highlightStore
      .getState()
      .addHighlight({ pointId: 'ida', field: 'usage' }, { start: 0, end: 5 });
    stores.settingsStore.getState().updateSettings({ bgmTrack: 1, theme: 'dark' });
    await stores.reminderStore.getState().setReminderOn(true);
    await flushPromises();
  });

  it('empties all seven tables', async () => {
    expect(listNonEmptyTables(stores.device.file)).toHaveLength(7);
    await resetAppStores(stores);
    await flushPromises();
    expect(listNonEmptyTables(stores.device.file)).toEqual([]);
  });

  it('returns the session to first launch', async () => {
    await resetAppStores(stores);
    expect(getUserState(stores)).toEqual(FRESH_STATE);
  });

  it('starts at first launch after a relaunch', async () => {
    await resetAppStores(stores);
    expect(getUserState(await relaunchStores(stores.device))).toEqual(FRESH_STATE);
  });

  it('stops the BGM', async () => {
    await resetAppStores(stores);
    expect(stores.device.audibleTrack).toBeNull();
  });

  it('cancels the reminder', async () => {
    await resetAppStores(stores);
    expect(stores.device.reminder.scheduledTimes.size).toBe(0);
  });

  it('cancels a reminder that is still being rescheduled', async () => {
    void stores.reminderStore.getState().setReminderTime('07:30');
    await resetAppStores(stores);
    await flushPromises();
    expect(stores.device.reminder.scheduledTimes.size).toBe(0);
  });

  it('cancels the reminder at the next launch if cancelling failed', async () => {
    jest.spyOn(stores.device.reminder, 'cancel').mockRejectedValueOnce(new Error('Cancel error'));
    await resetAppStores(stores);
    const relaunchedStores = await relaunchStores(stores.device);
    await relaunchedStores.reminderStore.getState().refreshReminder();
    expect(stores.device.reminder.scheduledTimes.size).toBe(0);
  });

  it('does not restore rows from writes that failed earlier', async () => {
    stores.device.shouldFailWrite = () => true;
    completeAttempt(stores, { type: 'lesson', pointId: 'ida' });
    await flushPromises();
    stores.device.shouldFailWrite = () => false;
    await resetAppStores(stores);
    await flushPromises();
    expect(listNonEmptyTables(stores.device.file)).toEqual([]);
  });

  it('keeps a level that is chosen right after the reset', async () => {
    await resetAppStores(stores);
    stores.settingsStore.getState().completeFirstLaunch('advanced');
    expect(getUserState(await relaunchStores(stores.device))).toEqual({
      ...FRESH_STATE,
      isFirstLaunch: false,
      settings: { ...DEFAULT_SETTINGS, currentLevel: 'advanced' },
    });
  });
});
