import * as fc from 'fast-check';

import { launchStores } from '../../test/support/storeDriver';
import {
  flushPromises,
  relaunchStores,
  type LaunchedStores,
} from '../../test/support/storeInspection';

let stores: LaunchedStores;

function setReminderOn(isOn: boolean) {
  return stores.reminderStore.getState().setReminderOn(isOn);
}

function setReminderTime(time: string) {
  return stores.reminderStore.getState().setReminderTime(time);
}

function getReminderStatus() {
  return {
    isOn: stores.settingsStore.getState().settings.reminderOn,
    isDenied: stores.reminderStore.getState().isPermissionDenied,
    times: [...stores.device.reminder.scheduledTimes.values()],
  };
}

function resumeApp() {
  stores.device.setActive(false);
  stores.device.setActive(true);
  return flushPromises();
}

beforeEach(async () => {
  stores = await launchStores();
});

describe('while the reminder is off', () => {
  it('schedules one notification at 20:00 when turned on', async () => {
    await setReminderOn(true);
    expect(getReminderStatus()).toEqual({ isOn: true, isDenied: false, times: ['20:00'] });
  });

  it('does not ask for permission on launch, resume or a time change', async () => {
    const schedule = jest.spyOn(stores.device.reminder, 'schedule');
    stores = await relaunchStores(stores.device);
    await resumeApp();
    await setReminderTime('07:30');
    expect(schedule).not.toHaveBeenCalled();
  });

  it('reverts the toggle and shows the note when permission is denied', async () => {
    stores.device.isPermissionDenied = true;
    await setReminderOn(true);
    expect(getReminderStatus()).toEqual({ isOn: false, isDenied: true, times: [] });
  });

  it('hides the note after permission is granted in system settings', async () => {
    stores.device.isPermissionDenied = true;
    await setReminderOn(true);
    stores.device.isPermissionDenied = false;
    await resumeApp();
    expect(getReminderStatus()).toEqual({ isOn: false, isDenied: false, times: [] });
  });

  it('reverts the toggle and shows a notice when scheduling throws', async () => {
    jest.spyOn(stores.device.reminder, 'schedule').mockRejectedValueOnce(new Error('No alarm'));
    await setReminderOn(true);
    expect(getReminderStatus()).toEqual({ isOn: false, isDenied: false, times: [] });
    expect(stores.services.showNotice).toHaveBeenCalledWith('reminderFailed');
  });

  it('can be turned on after a scheduling error', async () => {
    jest.spyOn(stores.device.reminder, 'schedule').mockRejectedValueOnce(new Error('No alarm'));
    await setReminderOn(true);
    await setReminderOn(true);
    expect(getReminderStatus().times).toEqual(['20:00']);
  });
});

describe('while the reminder is on', () => {
  beforeEach(() => setReminderOn(true));

  it('cancels the notification when turned off', async () => {
    await setReminderOn(false);
    expect(getReminderStatus().times).toEqual([]);
  });

  it('replaces the notification when the time changes', async () => {
    await setReminderTime('07:30');
    expect(getReminderStatus().times).toEqual(['07:30']);
  });

  it('reverts the toggle to on when cancelling throws', async () => {
    jest.spyOn(stores.device.reminder, 'cancel').mockRejectedValueOnce(new Error('No alarm'));
    await setReminderOn(false);
    expect(getReminderStatus()).toMatchObject({ isOn: true, times: ['20:00'] });
  });

  it('reverts the time when the old notification cannot be cancelled', async () => {
    await setReminderTime('07:30');
    jest.spyOn(stores.device.reminder, 'cancel').mockRejectedValueOnce(new Error('No alarm'));
    await setReminderTime('21:15');
    expect(stores.settingsStore.getState().settings.reminderTime).toBe('07:30');
  });

  it('replaces the notification on relaunch', async () => {
    stores = await relaunchStores(stores.device);
    expect([...stores.device.reminder.scheduledTimes]).toEqual([['notification-2', '20:00']]);
  });

  it('replaces the notification on resume, since the time zone may have changed', async () => {
    await resumeApp();
    expect([...stores.device.reminder.scheduledTimes]).toEqual([['notification-2', '20:00']]);
  });

  it('turns off when permission was revoked in system settings', async () => {
    stores.device.isPermissionDenied = true;
    await resumeApp();
    expect(getReminderStatus()).toEqual({ isOn: false, isDenied: true, times: [] });
  });
});

it('leaves one notification or none, matching the last of any quick changes', async () => {
  const anyChange = fc.record({
    value: fc.oneof(fc.boolean(), fc.constantFrom('07:30', '21:15')),
    microtaskCount: fc.nat(6),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyChange), async (changes) => {
      stores = await launchStores();
      let isOn = false;
      let time = '20:00';
      for (const { value, microtaskCount } of changes) {
        if (typeof value === 'boolean') void setReminderOn((isOn = value));
        else void setReminderTime((time = value));
        // Varies how far the previous operation has run when the next change arrives.
        for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      }
      await flushPromises();
      expect(getReminderStatus()).toEqual({ isOn, isDenied: false, times: isOn ? [time] : [] });
    }),
  );
});
