import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Attempt, Highlight, PointProgress } from '@/domain/types';

import { saveAnswer } from './answerLogRepository';
import { saveAttempt } from './attemptRepository';
import { saveHighlight } from './highlightRepository';
import { migrateDatabase } from './migrations';
import { savePointProgress } from './pointProgressRepository';
import { saveQuestResult } from './questResultRepository';
import { saveSettings } from './settingsRepository';
import { saveStudyDay } from './studyDayRepository';
import type { Database } from './types';
import { deleteUserData, loadUserData } from './userData';
import { SqliteFile } from '../../test/support/sqliteFile';
import { listNonEmptyTables } from '../../test/support/storeInspection';

const TIME = '2027-01-10T23:30:00.000Z';
const settings: Settings = {
  intervals: [2, 5, 60],
  reminderOn: true,
  reminderTime: '07:05',
  bgmTrack: 3,
  bgmVolume: 0.15,
  theme: 'dark',
  practiceMode: 'input',
  currentLevel: 'advanced',
  notificationId: 'notification-1',
};
const progress: PointProgress = {
  pointId: 'ida',
  studiedAt: TIME,
  reviewStage: 2,
  nextReviewAt: '2027-01-22',
  mastered: false,
  weak: true,
  lastScore: 0,
};
const highlight: Highlight = {
  id: 'highlight-1',
  pointId: 'ida',
  field: 'usage',
  start: 3,
  end: 8,
  highlightedText: "語'\n이다",
  createdAt: TIME,
};
const attempt: Attempt = {
  id: 'attempt-1',
  kind: 'lesson',
  refId: 'ida',
  startedAt: TIME,
  seconds: 9,
  correct: 0,
  total: 1,
};
const answer = {
  questionId: 'ida_q1',
  firstAnswer: '가여',
  finalAnswer: '가요',
  correctFirst: false,
  correctFinal: true,
  usedTryAgain: true,
};
const questResult = { questId: 1, bestScore: 17, cleared: true, clearedAt: TIME };
const studyDay = { date: '2027-01-11', seconds: 9, pointsStudied: 1 };

let file: SqliteFile;
let database: Database;

async function saveAllRows() {
  await saveSettings(database, settings);
  await savePointProgress(database, progress);
  await saveHighlight(database, highlight);
  await saveAttempt(database, attempt);
  await saveAnswer(database, attempt.id, answer);
  await saveQuestResult(database, questResult);
  await saveStudyDay(database, studyDay);
}

beforeEach(async () => {
  file = await SqliteFile.create();
  database = file.connect();
  await migrateDatabase(database);
});

it('loads the default settings and no rows from an empty file', async () => {
  expect(await loadUserData(database)).toEqual({
    settings: DEFAULT_SETTINGS,
    pointProgress: [],
    questResults: [],
    studyDays: [],
    highlights: [],
  });
});

it('loads every saved field unchanged', async () => {
  await saveAllRows();
  expect(await loadUserData(database)).toEqual({
    settings,
    pointProgress: [progress],
    questResults: [questResult],
    studyDays: [studyDay],
    highlights: [highlight],
  });
});

it('keeps one row per key when writes are repeated', async () => {
  await saveAllRows();
  const userData = await loadUserData(database);
  await saveAllRows();
  expect(await loadUserData(database)).toEqual(userData);
});

it('keeps the answers of an attempt that is saved again', async () => {
  await saveAllRows();
  await saveAttempt(database, { ...attempt, seconds: 20 });
  expect(
    file.query('SELECT seconds, question_id FROM attempt JOIN answer_log ON attempt_id = id'),
  ).toEqual([{ seconds: 20, question_id: 'ida_q1' }]);
});

it('does not read attempts or the answer log at startup', async () => {
  const getAllAsync = jest.spyOn(database, 'getAllAsync');
  await loadUserData(database);
  expect(getAllAsync.mock.calls.join()).not.toMatch(/attempt|answer_log/);
});

it('deletes the rows of every table in the schema', async () => {
  await saveAllRows();
  expect(listNonEmptyTables(file)).toHaveLength(7);
  await deleteUserData(database);
  expect(listNonEmptyTables(file)).toEqual([]);
});
