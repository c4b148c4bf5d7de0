import type { Attempt } from '@/domain/types';

import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function saveAttempt(database: Database, attempt: Attempt): Promise<void> {
  const { refId, startedAt, ...columns } = attempt;
  return upsertRow(database, 'attempt', { ...columns, ref_id: refId, started_at: startedAt });
}
