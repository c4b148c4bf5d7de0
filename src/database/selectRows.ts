import type { Database } from './types';

/**
 * Returns the rows of `source` (a table or subquery) as objects, with `columnByKey` naming the
 * column of each property. SQLite serializes them into one JSON value, which crosses into
 * JavaScript faster than thousands of separate rows.
 */
export async function selectRows<Row>(
  database: Database,
  source: string,
  columnByKey: Record<keyof Row, string>,
): Promise<Row[]> {
  const properties = Object.entries(columnByKey).map(([key, column]) => `'${key}', ${column}`);
  const results = await database.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${properties.join(', ')})) AS json FROM ${source}`,
  );
  return results.flatMap(({ json }) => JSON.parse(json));
}
