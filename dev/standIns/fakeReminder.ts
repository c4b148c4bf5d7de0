import type { Reminder } from '@/services/types';

export interface FakeReminder extends Reminder {
  /** The time of each scheduled notification, by id. */
  scheduledTimes: Map<string, string>;
}

/** Gives every notification a new id, so that a missed `cancel` leaves a second one visible. */
export function createFakeReminder(isPermissionDenied: () => boolean): FakeReminder {
  const scheduledTimes = new Map<string, string>();
  let scheduleCount = 0;
  return {
    scheduledTimes,
    async schedule(timeHHmm) {
      if (isPermissionDenied()) return 'denied';
      scheduleCount += 1;
      const id = `notification-${scheduleCount}`;
      scheduledTimes.set(id, timeHHmm);
      return { id };
    },
    async cancel(id) {
      scheduledTimes.delete(id);
    },
    getPermissionStatus: async () => (isPermissionDenied() ? 'denied' : 'granted'),
  };
}
