import type { StudyDay } from '@/domain/types';

import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function loadStudyDays(database: Database): Promise<StudyDay[]> {
  return database.getAllAsync<StudyDay>(
    'SELECT date, seconds, points_studied AS pointsStudied FROM study_day ORDER BY date',
  );
}

export function saveStudyDay(database: Database, day: StudyDay): Promise<void> {
  const { date, seconds, pointsStudied } = day;
  return upsertRow(database, 'study_day', { date, seconds, points_studied: pointsStudied });
}
