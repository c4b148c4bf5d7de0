import type { Highlight } from '@/domain/types';

import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function loadHighlights(database: Database): Promise<Highlight[]> {
  return database.getAllAsync<Highlight>(
    `SELECT id, point_id AS pointId, field, start_offset AS start, end_offset AS "end",
       highlighted_text AS highlightedText, created_at AS createdAt
     FROM highlight`,
  );
}

export function saveHighlight(database: Database, highlight: Highlight): Promise<void> {
  return upsertRow(database, 'highlight', {
    id: highlight.id,
    point_id: highlight.pointId,
    field: highlight.field,
    start_offset: highlight.start,
    end_offset: highlight.end,
    highlighted_text: highlight.highlightedText,
    created_at: highlight.createdAt,
  });
}

export async function deleteHighlight(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM highlight WHERE id = ?', [id]);
}
