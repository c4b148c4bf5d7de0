import { migrateDatabase } from '@/database/migrations';
import type { Services } from '@/services/types';

import { devState, type DevState } from './devState';
import { writeSample, type Sample } from './sampleProgress';
import { countOpenTransactions } from './standIns/faultyDatabase';

/** What the dev controls, the browser tests and the debugger's console can do to a running app. */
export interface DevApi {
  getState(): DevState;
  setState(changes: Partial<DevState>): void;
  /** Returns true if no transaction is open. */
  isDatabaseIdle(): boolean;
  /** Replaces the stored data. The app shows it after a reload. */
  writeSample(sample: Sample): Promise<void>;
}

declare global {
  var devApi: DevApi;
}

export function createDevApi({ clock, firstLaunchFlag, openDatabase }: Services): DevApi {
  return {
    getState: devState.getState,
    setState: (changes) => void devState.setState(changes),
    isDatabaseIdle: () => countOpenTransactions() === 0,
    async writeSample(sample) {
      const database = await openDatabase();
      await migrateDatabase(database);
      await writeSample(database, sample, clock.getNow());
      await firstLaunchFlag.setCompleted(true);
    },
  };
}
