import type { Database, SqlValue } from './types';

/** Inserts `row`, or replaces the row with the same primary key. Its keys are the column names. */
export async function upsertRow(
  database: Database,
  tableName: string,
  row: Record<string, SqlValue | boolean>,
): Promise<void> {
  const columnNames = Object.keys(row).join(', ');
  const values = Object.values(row).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  const placeholders = values.map(() => '?').join(', ');
  await database.runAsync(
    `INSERT OR REPLACE INTO ${tableName} (${columnNames}) VALUES (${placeholders})`,
    values,
  );
}
