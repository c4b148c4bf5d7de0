import type { PointProgress } from '@/domain/types';

import type { Database, StoredRow } from './types';
import { upsertRow } from './upsertRow';

export async function loadPointProgress(database: Database): Promise<PointProgress[]> {
  const rows = await database.getAllAsync<StoredRow<PointProgress>>(
    `SELECT point_id AS pointId, studied_at AS studiedAt, review_stage AS reviewStage,
       next_review_at AS nextReviewAt, mastered, weak, last_score AS lastScore
     FROM point_progress`,
  );
  return rows.map((row) => ({ ...row, mastered: row.mastered === 1, weak: row.weak === 1 }));
}

export function savePointProgress(database: Database, progress: PointProgress): Promise<void> {
  return upsertRow(database, 'point_progress', {
    point_id: progress.pointId,
    studied_at: progress.studiedAt,
    review_stage: progress.reviewStage,
    next_review_at: progress.nextReviewAt,
    mastered: progress.mastered,
    weak: progress.weak,
    last_score: progress.lastScore,
  });
}
