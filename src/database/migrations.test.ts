import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAppStores } from '@/stores/appStores';

import { migrateDatabase, NewerDatabaseError, SCHEMA_VERSION } from './migrations';
import { loadUserData } from './userData';
import { FakeDevice } from '../../test/support/fakeDevice';
import { SqliteFile } from '../../test/support/sqliteFile';
import { dumpTables, listNonEmptyTables } from '../../test/support/storeInspection';

const TABLE_NAMES = [
  'answer_log',
  'attempt',
  'highlight',
  'point_progress',
  'quest_result',
  'settings',
  'study_day',
];

/** The fixture stands for files on learners' phones. Never regenerate it; add one per version. */
function readVersion1Bytes() {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../test/fixtures/version1.sqlite')));
}

async function openMigratedFile(bytes?: Uint8Array) {
  const file = await SqliteFile.create(bytes);
  await migrateDatabase(file.connect());
  return file;
}

describe('a new file', () => {
  it('gets the seven user tables and the current user_version', async () => {
    const file = await openMigratedFile();
    expect(Object.keys(dumpTables(file))).toEqual(TABLE_NAMES);
    expect(file.query('PRAGMA user_version')).toEqual([{ user_version: SCHEMA_VERSION }]);
  });

  it('rejects an answer that has no attempt', async () => {
    const file = await openMigratedFile();
    expect(() =>
      file.query("INSERT INTO answer_log VALUES ('missing', 'q1', '가', '가', 1, 1, 0)"),
    ).toThrow('FOREIGN KEY');
  });

  it('is rolled back whole when a statement of the migration fails', async () => {
    const file = await SqliteFile.create();
    file.query('CREATE TABLE settings (id, value)');
    await expect(migrateDatabase(file.connect())).rejects.toThrow('already exists');
    expect(Object.keys(dumpTables(file))).toEqual(['settings']);
    expect(file.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });
});

describe('a version 1 file', () => {
  it('ends with the same schema as a new file', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_master ORDER BY name';
    const file = await openMigratedFile(readVersion1Bytes());
    expect(file.query(schemaQuery)).toEqual((await openMigratedFile()).query(schemaQuery));
  });

  it('keeps the rows of all seven tables', async () => {
    const originalRows = dumpTables(await SqliteFile.create(readVersion1Bytes()));
    const file = await openMigratedFile(readVersion1Bytes());
    expect(listNonEmptyTables(file)).toEqual(TABLE_NAMES);
    expect(dumpTables(file)).toMatchObject(originalRows);
  });

  it('loads every field of the user data', async () => {
    const file = await openMigratedFile(readVersion1Bytes());
    expect(await loadUserData(file.connect())).toEqual({
      settings: {
        intervals: [2, 5, 14],
        reminderOn: true,
        reminderTime: '07:30',
        bgmTrack: 2,
        bgmVolume: 0.75,
        theme: 'dark',
        practiceMode: 'input',
        currentLevel: 'intermediate',
        notificationId: 'daily-reminder',
      },
      pointProgress: [
        {
          pointId: 'ida',
          studiedAt: '2027-01-01T00:00:00.000Z',
          reviewStage: 3,
          nextReviewAt: null,
          mastered: true,
          weak: false,
          lastScore: 5,
        },
        {
          pointId: 'go-sipda',
          studiedAt: '2027-01-09T23:30:00.000Z',
          reviewStage: 1,
          nextReviewAt: '2027-01-14',
          mastered: false,
          weak: true,
          lastScore: 3,
        },
        {
          pointId: 'banmal',
          studiedAt: null,
          reviewStage: 0,
          nextReviewAt: null,
          mastered: false,
          weak: true,
          lastScore: null,
        },
      ],
      questResults: [
        { questId: 1, bestScore: 18, cleared: true, clearedAt: '2027-01-05T12:00:00.000Z' },
        { questId: 2, bestScore: 15, cleared: false, clearedAt: null },
      ],
      studyDays: [
        { date: '2027-01-10', seconds: 300, pointsStudied: 1 },
        { date: '2027-01-11', seconds: 42, pointsStudied: 0 },
      ],
      highlights: [
        {
          id: 'highlight-1',
          pointId: 'go-sipda',
          field: 'explanation',
          start: 0,
          end: 5,
          highlightedText: '-고 싶다',
          createdAt: '2027-01-09T23:25:00.000Z',
        },
      ],
    });
  });
});

describe('a file that cannot be used', () => {
  async function createNewerBytes() {
    const file = await SqliteFile.create(readVersion1Bytes());
    file.query(`PRAGMA journal_mode = DELETE; PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    return file.exportBytes();
  }

  it('is reported as NewerDatabaseError when its user_version is newer', async () => {
    await expect(openMigratedFile(await createNewerBytes())).rejects.toThrow(NewerDatabaseError);
  });

  it.each([
    ['has a newer user_version', createNewerBytes, /newer/],
    ['has corrupt table pages', () => readVersion1Bytes().fill(0xff, 4096), /malformed/],
  ])('fails startup and stays byte-identical when it %s', async (_, createBytes, message) => {
    const bytes = await createBytes();
    const device = await FakeDevice.create();
    device.file = await SqliteFile.create(bytes.slice());

    await expect(loadAppStores(device.services)).rejects.toThrow(message);
    expect(Buffer.compare(device.file.exportBytes(), bytes)).toBe(0);
  });

  // sql.js cannot export a file that SQLite cannot open, so these cases check the statements.
  it.each([
    ['has no SQLite header', () => readVersion1Bytes().fill(0x41, 0, 100), /not a database/],
    ['is truncated', () => readVersion1Bytes().slice(0, 6000), /malformed/],
  ])('fails startup and receives no write when it %s', async (_, createBytes, message) => {
    const { services } = await FakeDevice.create();
    const file = await SqliteFile.create(createBytes());
    const write = jest.fn();
    const database = {
      ...file.connect(),
      execAsync: write,
      runAsync: write,
      withTransactionAsync: write,
    };

    await expect(
      loadAppStores({ ...services, openDatabase: async () => database }),
    ).rejects.toThrow(message);
    expect(write).not.toHaveBeenCalled();
  });

  it('is closed, so that a retry can open it again', async () => {
    const { services } = await FakeDevice.create();
    const file = await SqliteFile.create(await createNewerBytes());
    const database = { ...file.connect(), closeAsync: jest.fn() };

    await expect(
      loadAppStores({ ...services, openDatabase: async () => database }),
    ).rejects.toThrow();
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });
});
