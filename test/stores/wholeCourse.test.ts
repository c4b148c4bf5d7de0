import { POINTS, QUESTS } from '@/content/course';
import { findNextPoint, summarizeLevel } from '@/domain/courseProgress';
import { countDaysBetween } from '@/domain/localDate';
import { countTrophies, listMissingPoints } from '@/domain/quest';
import { listDueReviews } from '@/domain/reviewSchedule';
import { countBestStreak, countCurrentStreak } from '@/domain/streak';
import { sumSeconds } from '@/domain/studyTime';
import { LEVELS } from '@/domain/types';

import { completeAttempt, launchStores } from '../support/storeDriver';
import {
  expectConsistentFile,
  flushPromises,
  getUserState,
  relaunchStores,
  type LaunchedStores,
} from '../support/storeInspection';

const LESSONS_PER_DAY = 5;
/** 40 days of lessons, then 11 more until the last point's third review. */
const DAY_COUNT = 51;
/** Each point is one lesson and three reviews of 5 questions; each quest has 20. */
const ANSWER_COUNT = 200 * 4 * 5 + 10 * 20;

let stores: LaunchedStores;
let stateBeforeRelaunch: ReturnType<typeof getUserState>;
const datesByPointId = new Map<string, string[]>();
const questDayNumbers: number[] = [];

function getProgressState() {
  return stores.progressStore.getState();
}

function completeDueReviews() {
  const { progressByPointId, today } = getProgressState();
  for (const { id } of listDueReviews(POINTS, progressByPointId, today)) {
    completeAttempt(stores, { type: 'review', pointId: id });
    datesByPointId.get(id).push(today);
  }
}

function completeNextLessons() {
  for (let index = 0; index < LESSONS_PER_DAY; index += 1) {
    const point = findNextPoint(POINTS, getProgressState().progressByPointId, 'beginner');
    if (!point) return;
    completeAttempt(stores, { type: 'lesson', pointId: point.id }, index);
    datesByPointId.set(point.id, [getProgressState().today]);
  }
}

function completeUnlockedQuests(dayNumber: number) {
  const { progressByPointId, resultByQuestId } = getProgressState();
  for (const { id } of QUESTS) {
    if (resultByQuestId[id] || listMissingPoints(POINTS, progressByPointId, id).length) continue;
    completeAttempt(stores, { type: 'quest', questId: id }, 4);
    questDayNumbers.push(dayNumber);
  }
}

describe('after five lessons a day with punctual reviews and quests', () => {
  beforeAll(async () => {
    stores = await launchStores();
    for (let dayNumber = 1; dayNumber <= DAY_COUNT; dayNumber += 1) {
      if (dayNumber > 1) stores.device.advanceDays(1);
      completeDueReviews();
      completeNextLessons();
      completeUnlockedQuests(dayNumber);
      await flushPromises();
    }
    stateBeforeRelaunch = getUserState(stores);
    stores = await relaunchStores(stores.device);
  });

  it('the points were studied in course order', () => {
    expect([...datesByPointId.keys()]).toEqual(POINTS.map(({ id }) => id));
  });

  it('every point was reviewed on study day + 1, + 4 and + 11', () => {
    const dayOffsets = [...datesByPointId.values()].map(([studyDate, ...reviewDates]) =>
      reviewDates.map((date) => countDaysBetween(studyDate, date)),
    );
    expect(dayOffsets).toEqual(Array(200).fill([1, 4, 11]));
  });

  it('each quest was unlocked on the day its block was finished', () => {
    expect(questDayNumbers).toEqual([4, 8, 12, 16, 20, 24, 28, 32, 36, 40]);
  });

  it('200 points have a gold star', () => {
    const progress = Object.values(getProgressState().progressByPointId);
    expect(progress.filter(({ mastered }) => mastered)).toHaveLength(200);
  });

  it('no review is ever due again', () => {
    expect(listDueReviews(POINTS, getProgressState().progressByPointId, '2099-12-31')).toEqual([]);
  });

  it('the shelf has ten trophies', () => {
    expect(countTrophies(getProgressState().resultByQuestId)).toBe(10);
  });

  it('all three levels are flowers', () => {
    const { progressByPointId } = getProgressState();
    const stages = LEVELS.map(
      (level) => summarizeLevel(POINTS, progressByPointId, level).growthStage,
    );
    expect(stages).toEqual(['flower', 'flower', 'flower']);
  });

  it('the current and best streak are 51 days', () => {
    const { studyDays, today } = getProgressState();
    expect([countCurrentStreak(studyDays, today), countBestStreak(studyDays)]).toEqual([51, 51]);
  });

  it('the total time is the one second spent on each question', () => {
    expect(sumSeconds(getProgressState().studyDays)).toBe(ANSWER_COUNT);
  });

  it('the file holds every attempt and answer', () => {
    expect(
      stores.device.file.query('SELECT kind, COUNT(*) AS rowCount FROM attempt GROUP BY kind'),
    ).toEqual([
      { kind: 'lesson', rowCount: 200 },
      { kind: 'quest', rowCount: 10 },
      { kind: 'review', rowCount: 600 },
    ]);
    expect(stores.device.file.query('SELECT 1 FROM answer_log')).toHaveLength(ANSWER_COUNT);
  });

  it('the tables agree with each other', () => {
    expectConsistentFile(stores.device.file);
  });

  it('a relaunch restores the same state', () => {
    expect(getUserState(stores)).toEqual(stateBeforeRelaunch);
  });

  it('no error notice was shown', () => {
    expect(stores.services.showNotice).not.toHaveBeenCalled();
  });
});
