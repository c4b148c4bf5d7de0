import { POINTS } from '@/content/course';
import { savePointProgress } from '@/database/pointProgressRepository';
import { saveQuestResult } from '@/database/questResultRepository';
import { saveSettings } from '@/database/settingsRepository';
import { saveStudyDay } from '@/database/studyDayRepository';
import type { Database } from '@/database/types';
import { deleteUserData } from '@/database/userData';
import { addLocalDays, toLocalDate } from '@/domain/localDate';
import { createProgress, REVIEW_COUNT } from '@/domain/reviewSchedule';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { PointProgress } from '@/domain/types';

import { writeBulkHistory } from './bulkHistory';

/** Points are studied in course order from `firstOrder`: mastered ones first, then the due ones. */
export interface Sample {
  firstOrder?: number;
  studiedCount: number;
  masteredCount?: number;
  dueCount?: number;
  weakOrders?: number[];
  trophyCount?: number;
  /** Consecutive study days up to today. */
  dayCount?: number;
  /** Adds 200,000 answers and 2,000 highlights. */
  hasBulkHistory?: boolean;
}

export const SAMPLES = {
  threeWeeks: {
    studiedCount: 24,
    masteredCount: 11,
    dueCount: 3,
    weakOrders: [6, 20],
    dayCount: 12,
  },
  questAhead: { studiedCount: 19, masteredCount: 8, dayCount: 19 },
  levelFinished: { studiedCount: 60, masteredCount: 48, trophyCount: 3, dayCount: 64 },
  courseFinished: { studiedCount: 200, masteredCount: 200, trophyCount: 10, dayCount: 211 },
  tenYears: {
    studiedCount: 199,
    masteredCount: 120,
    dueCount: 60,
    weakOrders: POINTS.map((point) => point.order).filter((order) => order % 4 === 0),
    trophyCount: 9,
    dayCount: 3650,
    hasBulkHistory: true,
  },
} satisfies Record<string, Sample>;

function listSampleProgress(sample: Sample, now: Date): PointProgress[] {
  const { firstOrder = 1, studiedCount, masteredCount = 0, dueCount = 0, weakOrders = [] } = sample;
  return POINTS.slice(firstOrder - 1, firstOrder - 1 + studiedCount).map(({ id, order }, index) => {
    const progress = {
      ...createProgress(id),
      studiedAt: now.toISOString(),
      weak: weakOrders.includes(order),
      lastScore: 2 + (order % 4),
    };
    const pendingIndex = index - masteredCount;
    if (pendingIndex < 0) return { ...progress, reviewStage: REVIEW_COUNT, mastered: true };
    const daysUntilDue = pendingIndex < dueCount ? pendingIndex - dueCount + 1 : 2;
    return {
      ...progress,
      reviewStage: REVIEW_COUNT - 1 - (pendingIndex % REVIEW_COUNT),
      nextReviewAt: addLocalDays(toLocalDate(now), daysUntilDue),
    };
  });
}

/** Replaces all user data in `database` with `sample`, as of `now`. */
export async function writeSample(database: Database, sample: Sample, now: Date): Promise<void> {
  const { firstOrder = 1, trophyCount = 0, dayCount = 0 } = sample;
  const currentLevel = POINTS[firstOrder - 1]?.level ?? DEFAULT_SETTINGS.currentLevel;
  await database.withTransactionAsync(async () => {
    await deleteUserData(database);
    await saveSettings(database, { ...DEFAULT_SETTINGS, currentLevel });
    for (const progress of listSampleProgress(sample, now))
      await savePointProgress(database, progress);
    for (let questId = 1; questId <= trophyCount; questId += 1) {
      const clearedAt = now.toISOString();
      await saveQuestResult(database, { questId, bestScore: 18, cleared: true, clearedAt });
    }
    for (let age = 0; age < dayCount; age += 1) {
      const date = addLocalDays(toLocalDate(now), -age);
      await saveStudyDay(database, { date, seconds: 480 + (age % 5) * 150, pointsStudied: 1 });
    }
    if (sample.hasBulkHistory) await writeBulkHistory(database, now);
  });
}
