import type { Settings } from '@/domain/settings';
import type { Highlight, PointProgress, QuestResult, StudyDay } from '@/domain/types';

import { loadHighlights } from './highlightRepository';
import { loadPointProgress } from './pointProgressRepository';
import { loadQuestResults } from './questResultRepository';
import { loadSettings } from './settingsRepository';
import { loadStudyDays } from './studyDayRepository';
import type { Database } from './types';

/** `answer_log` precedes `attempt`, which it references. */
const USER_TABLES = [
  'answer_log',
  'attempt',
  'point_progress',
  'highlight',
  'quest_result',
  'study_day',
  'settings',
] as const;

/** What the app holds in memory. Attempts and the answer log are written but never loaded. */
export interface UserData {
  settings: Settings;
  pointProgress: PointProgress[];
  questResults: QuestResult[];
  studyDays: StudyDay[];
  highlights: Highlight[];
}

export async function loadUserData(database: Database): Promise<UserData> {
  const [settings, pointProgress, questResults, studyDays, highlights] = await Promise.all([
    loadSettings(database),
    loadPointProgress(database),
    loadQuestResults(database),
    loadStudyDays(database),
    loadHighlights(database),
  ]);
  return { settings, pointProgress, questResults, studyDays, highlights };
}

export async function deleteUserData(database: Database): Promise<void> {
  for (const tableName of USER_TABLES) await database.runAsync(`DELETE FROM ${tableName}`, []);
}
