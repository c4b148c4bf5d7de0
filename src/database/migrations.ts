import type { Database } from './types';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. Never edit a released entry; append one. */
const MIGRATIONS = [
  `
  CREATE TABLE point_progress (
    point_id TEXT PRIMARY KEY,
    studied_at TEXT,
    review_stage INTEGER NOT NULL,
    next_review_at TEXT,
    mastered INTEGER NOT NULL,
    weak INTEGER NOT NULL,
    last_score INTEGER
  );
  CREATE TABLE attempt (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    started_at TEXT NOT NULL,
    seconds INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL
  );
  CREATE TABLE answer_log (
    attempt_id TEXT NOT NULL REFERENCES attempt (id),
    question_id TEXT NOT NULL,
    first_answer TEXT NOT NULL,
    final_answer TEXT NOT NULL,
    correct_first INTEGER NOT NULL,
    correct_final INTEGER NOT NULL,
    used_try_again INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, question_id)
  );
  CREATE TABLE highlight (
    id TEXT PRIMARY KEY,
    point_id TEXT NOT NULL,
    field TEXT NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    highlighted_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE TABLE quest_result (
    quest_id INTEGER PRIMARY KEY,
    best_score INTEGER NOT NULL,
    cleared INTEGER NOT NULL,
    cleared_at TEXT
  );
  CREATE TABLE study_day (
    date TEXT PRIMARY KEY,
    seconds INTEGER NOT NULL,
    points_studied INTEGER NOT NULL
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    intervals TEXT NOT NULL,
    reminder_on INTEGER NOT NULL,
    reminder_time TEXT NOT NULL,
    bgm_track INTEGER NOT NULL,
    bgm_volume REAL NOT NULL,
    theme TEXT NOT NULL,
    practice_mode TEXT NOT NULL,
    current_level TEXT NOT NULL,
    notification_id TEXT
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(userVersion: number) {
    super(`user_version ${userVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
}

/** Upgrades `database` to `SCHEMA_VERSION`. A newer database is rejected before any write. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const userVersion = row?.user_version ?? 0;
  if (userVersion > SCHEMA_VERSION) throw new NewerDatabaseError(userVersion);

  // SQLite ignores or rejects both pragmas inside a transaction.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  for (let version = userVersion; version < SCHEMA_VERSION; version += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`),
    );
  }
}
