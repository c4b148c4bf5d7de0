import { loadLesson, POINTS } from '@/content/course';
import { saveHighlight } from '@/database/highlightRepository';
import type { Database } from '@/database/types';

const ATTEMPT_COUNT = 40_000;
const HIGHLIGHTS_PER_POINT = 10;
const HIGHLIGHT_LENGTH = 8;
const HIGHLIGHT_SPACING = 14;

/** Writes five answers for each of `ATTEMPT_COUNT` attempts, and ten highlights on every point. */
export async function writeBulkHistory(database: Database, now: Date): Promise<void> {
  const createdAt = now.toISOString();
  await database.runAsync(
    `WITH RECURSIVE sequence (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM sequence WHERE n < ?)
     INSERT INTO attempt SELECT 'attempt-' || n, 'review', 'ida', ?, 90, 5, 5 FROM sequence`,
    [ATTEMPT_COUNT, createdAt],
  );
  await database.runAsync(
    `WITH question (n) AS (VALUES (1), (2), (3), (4), (5))
     INSERT INTO answer_log SELECT id, 'ida_q' || n, '예요', '예요', 1, 1, 0 FROM attempt, question`,
    [],
  );

  for (const { id: pointId } of POINTS) {
    const { text } = loadLesson(pointId).explanation;
    for (let index = 0; index < HIGHLIGHTS_PER_POINT; index += 1) {
      const start = index * HIGHLIGHT_SPACING;
      const end = start + HIGHLIGHT_LENGTH;
      await saveHighlight(database, {
        id: `${pointId}-${index}`,
        pointId,
        field: 'explanation',
        start,
        end,
        highlightedText: text.slice(start, end),
        createdAt,
      });
    }
  }
}
