import { ALL_DAYS } from '../domain/periods';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, Parameter } from '../types';
import { PARAMETER_KEY_SQL } from './entries';

/**
 * The days that continue a streak, in ascending order: those with an entry or, for a yes/no
 * parameter, with a yes. It seeks from day to day, so its cost follows the days, not the entries.
 */
export async function listStreakDays(db: SqlExecutor, parameter: Parameter): Promise<DayNumber[]> {
  const valueFilter = parameter.type === 'boolean' ? 'AND scaledValue > 0' : '';
  const [row] = await db.execute<{ json: string }>(
    `WITH RECURSIVE days (day) AS (
       SELECT ?2
       UNION ALL
       SELECT (SELECT e.day FROM entries e INDEXED BY entriesByDay
         WHERE parameterKey = ${PARAMETER_KEY_SQL} AND e.day > days.day ${valueFilter}
         ORDER BY e.day LIMIT 1)
       FROM days WHERE day IS NOT NULL)
     SELECT json_group_array(day ORDER BY day) AS json FROM days WHERE day > ?2`,
    [parameter.id, ALL_DAYS.startDay],
  );
  return JSON.parse(row?.json ?? '[]') as DayNumber[];
}
