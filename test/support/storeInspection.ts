import { loadAppStores, type AppStores } from '@/stores/appStores';
import { connectLifecycle } from '@/stores/connectLifecycle';

import type { FakeDevice } from './fakeDevice';
import type { SqliteFile } from './sqliteFile';

export type LaunchedStores = AppStores & { device: FakeDevice };

/** Resolves after every pending promise callback, queued writes included, has run. */
export function flushPromises(): Promise<void> {
  return new Promise(setImmediate);
}

/** Starts new stores on the file of `device`. The previous stores get no chance to save. */
export async function relaunchStores(device: FakeDevice): Promise<LaunchedStores> {
  await flushPromises();
  // `clearAllTimers` also resets the fake clock to its start time.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  const stores = await loadAppStores(device.services);
  connectLifecycle(stores);
  await flushPromises();
  return { ...stores, device };
}

/** Returns the committed rows of `tableName`. */
export async function readRows(device: FakeDevice, tableName: string) {
  await flushPromises();
  return device.file.query(`SELECT * FROM ${tableName} ORDER BY 1, 2`);
}

/** Returns the rows of every table in the schema, by table name. */
export function dumpTables(file: SqliteFile) {
  const tables = file.query("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name");
  return Object.fromEntries(
    tables.map(({ name }) => [name, file.query(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}

export function listNonEmptyTables(file: SqliteFile): string[] {
  return Object.entries(dumpTables(file)).flatMap(([name, rows]) => (rows.length ? [name] : []));
}

/** Returns the part of the stores' state that must survive a restart. */
export function getUserState({ progressStore, settingsStore, highlightStore }: AppStores) {
  const { progressByPointId, resultByQuestId, studyDays } = progressStore.getState();
  const { settings, isFirstLaunch } = settingsStore.getState();
  const { highlights } = highlightStore.getState();
  return { progressByPointId, resultByQuestId, studyDays, settings, isFirstLaunch, highlights };
}

/** Checks the invariants that span tables. `file` must hold only rows that the stores wrote. */
export function expectConsistentFile(file: SqliteFile): void {
  expect(file.query('PRAGMA foreign_key_check')).toEqual([]);

  const miscountedAttempts = file.query(`
    SELECT id FROM attempt LEFT JOIN answer_log ON attempt_id = id
    GROUP BY id HAVING total != COUNT(question_id) OR correct != TOTAL(correct_first)`);
  expect(miscountedAttempts).toEqual([]);

  expect(file.query('SELECT TOTAL(points_studied) AS pointCount FROM study_day')).toEqual(
    file.query('SELECT COUNT(studied_at) AS pointCount FROM point_progress'),
  );
  expect(file.query('SELECT TOTAL(seconds) AS seconds FROM study_day')).toEqual(
    file.query('SELECT TOTAL(seconds) AS seconds FROM attempt'),
  );
}
