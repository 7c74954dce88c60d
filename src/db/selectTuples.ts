import type { SqlExecutor, SqlValue } from '../services/sql';

/**
 * The `columns` of each row of `subquery`, in its order. All rows leave SQLite as one JSON value,
 * because the drivers are slow to return single values. A REAL keeps at least 15 digits, and a
 * stored value has at most 13.
 */
export async function selectTuples<Tuple extends SqlValue[]>(
  db: SqlExecutor,
  columns: string,
  subquery: string,
  params: readonly SqlValue[],
): Promise<Tuple[]> {
  const [row] = await db.execute<{ json: string }>(
    `SELECT json_group_array(json_array(${columns})) AS json FROM (${subquery})`,
    params,
  );
  return JSON.parse(row?.json ?? '[]') as Tuple[];
}
