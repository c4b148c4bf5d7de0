import type { Highlight } from '@/domain/types';

import { selectRows } from './selectRows';
import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function loadHighlights(database: Database): Promise<Highlight[]> {
  return selectRows<Highlight>(database, 'highlight', {
    id: 'id',
    pointId: 'point_id',
    field: 'field',
    start: 'start_offset',
    end: 'end_offset',
    highlightedText: 'highlighted_text',
    createdAt: 'created_at',
  });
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
