import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange } from '../types';

/**
 * The days of `range` on which each of `parameterIds` has an entry, by parameter id. It costs one
 * index seek per parameter and day, however many entries a day has.
 */
export async function getLoggedDaysByParameter(
  db: SqlExecutor,
  parameterIds: readonly string[],
  range: DayRange,
): Promise<Map<string, Set<DayNumber>>> {
  const rows = await db.execute<{ id: string; daysJson: string }>(
    `WITH RECURSIVE days (day) AS (SELECT ?1 UNION ALL SELECT day + 1 FROM days WHERE day < ?2)
     SELECT p.id, (
       SELECT json_group_array(d.day) FROM days d WHERE (
         SELECT 1 FROM entries INDEXED BY entriesByDay
         WHERE parameterKey = p.parameterKey AND day = d.day LIMIT 1)
     ) AS daysJson
     FROM parameters p WHERE p.id IN (SELECT value FROM json_each(?3))`,
    [range.startDay, range.endDay, JSON.stringify(parameterIds)],
  );
  return new Map(rows.map(row => [row.id, new Set(JSON.parse(row.daysJson) as DayNumber[])]));
}
