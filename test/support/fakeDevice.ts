import { millisecondsInDay } from 'date-fns/constants';

import { migrateDatabase } from '@/database/migrations';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/types';

import { SqliteFile } from './sqliteFile';
import { writeSample, type Sample } from '../../dev/sampleProgress';
import { createFakeReminder } from '../../dev/standIns/fakeReminder';
import { addWriteFaults } from '../../dev/standIns/faultyDatabase';

/** A Monday, 08:30 in Japan and still the 10th in UTC. */
const START_TIME = '2027-01-11T08:30:00+09:00';

/** A linear congruential generator, so that shuffles repeat from run to run. */
export function createSeededRandom(seed = 1): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** A phone: its storage, clock and switches, and the `services` through which the app sees them. */
export class FakeDevice {
  isPermissionDenied = false;
  isFirstLaunchCompleted = false;
  shouldFailWrite = () => false;
  /** The track that is audible now. */
  audibleTrack: number | null = null;
  readonly reminder = createFakeReminder(() => this.isPermissionDenied);
  readonly services: Services;
  private isActive = true;
  private readonly lifecycleListeners = new Set<(isActive: boolean) => void>();

  private constructor(public file: SqliteFile) {
    this.services = {
      clock: systemClock,
      random: createSeededRandom(),
      lifecycle: {
        isActive: () => this.isActive,
        subscribe: (listener) => {
          this.lifecycleListeners.add(listener);
          return () => this.lifecycleListeners.delete(listener);
        },
      },
      openDatabase: async () => addWriteFaults(this.file.connect(), () => this.shouldFailWrite()),
      firstLaunchFlag: {
        isCompleted: async () => this.isFirstLaunchCompleted,
        setCompleted: async (isCompleted) => void (this.isFirstLaunchCompleted = isCompleted),
      },
      clipPlayer: { play: jest.fn(async () => {}), stop: jest.fn() },
      musicPlayer: {
        play: jest.fn((track) => void (this.audibleTrack = track)),
        pause: () => void (this.audibleTrack = null),
      },
      reminder: this.reminder,
      haptics: { signalGrade: jest.fn() },
      display: { getFontScale: () => 1, applyTheme: jest.fn() },
      showNotice: jest.fn(),
      openSystemSettings: jest.fn(),
      TimePicker: () => null,
    };
  }

  /** Starts Jest's fake clock at `time`. Without a `sample`, the device is a fresh install. */
  static async create(sample?: Sample, time = START_TIME): Promise<FakeDevice> {
    const device = new FakeDevice(await SqliteFile.create());
    jest.useFakeTimers({
      now: new Date(time),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    if (sample) {
      await migrateDatabase(device.file.connect());
      await writeSample(device.file.connect(), sample, new Date());
      device.isFirstLaunchCompleted = true;
    }
    return device;
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    for (const listener of this.lifecycleListeners) listener(isActive);
  }

  /** Leaves the app, moves the date forward by `dayCount` days, and returns. */
  advanceDays(dayCount: number): void {
    this.setActive(false);
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    this.setActive(true);
  }
}
