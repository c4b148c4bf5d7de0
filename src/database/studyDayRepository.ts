import type { StudyDay } from '@/domain/types';

import { selectRows } from './selectRows';
import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function loadStudyDays(database: Database): Promise<StudyDay[]> {
  return selectRows<StudyDay>(database, '(SELECT * FROM study_day ORDER BY date)', {
    date: 'date',
    seconds: 'seconds',
    pointsStudied: 'points_studied',
  });
}

export function saveStudyDay(database: Database, day: StudyDay): Promise<void> {
  const { date, seconds, pointsStudied } = day;
  return upsertRow(database, 'study_day', { date, seconds, points_studied: pointsStudied });
}
