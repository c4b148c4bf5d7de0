import type { QuestResult } from '@/domain/types';

import type { Database, StoredRow } from './types';
import { upsertRow } from './upsertRow';

export async function loadQuestResults(database: Database): Promise<QuestResult[]> {
  const rows = await database.getAllAsync<StoredRow<QuestResult>>(
    `SELECT quest_id AS questId, best_score AS bestScore, cleared, cleared_at AS clearedAt
     FROM quest_result`,
  );
  return rows.map((row) => ({ ...row, cleared: row.cleared === 1 }));
}

export function saveQuestResult(database: Database, result: QuestResult): Promise<void> {
  return upsertRow(database, 'quest_result', {
    quest_id: result.questId,
    best_score: result.bestScore,
    cleared: result.cleared,
    cleared_at: result.clearedAt,
  });
}
