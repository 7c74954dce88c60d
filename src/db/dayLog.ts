import { VALUE_SCALE } from '../domain/decimal';
import type { AmountUsage } from '../domain/quickValues';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, Entry, Summary } from '../types';
import { combineSplitSum, SPLIT_SUM_SQL, type SplitSum } from './daySummaries';
import { selectEntries } from './entries';

type DayTotals = Omit<Summary, 'latest'> & { parameterId: string };

/** One row for each parameter that has entries on `day`. */
export async function listDayTotals(db: SqlExecutor, day: DayNumber): Promise<DayTotals[]> {
  const rows = await db.execute<Omit<DayTotals, 'scaledSum'> & SplitSum>(
    `SELECT p.id AS parameterId, count(*) AS count, ${SPLIT_SUM_SQL},
       min(scaledValue) / ${VALUE_SCALE}.0 AS min, max(scaledValue) / ${VALUE_SCALE}.0 AS max
     FROM parameters p CROSS JOIN entries INDEXED BY entriesByDay USING (parameterKey)
     WHERE day = ? GROUP BY p.parameterKey`,
    [day],
  );
  return rows.map(({ sumHigh, sumLow, ...totals }) => ({
    ...totals,
    scaledSum: combineSplitSum({ sumHigh, sumLow }),
  }));
}

/** The last `limit` entries of each parameter on `day`, oldest first. */
export function listLastEntriesOnDay(
  db: SqlExecutor,
  day: DayNumber,
  limit: number,
): Promise<Entry[]> {
  return selectEntries(
    db,
    `FROM parameters p CROSS JOIN entries e ON e.sequence IN (
       SELECT sequence FROM entries INDEXED BY entriesByDay
       WHERE parameterKey = p.parameterKey AND day = ?
       ORDER BY instantMs DESC, sequence DESC LIMIT ?)
     ORDER BY e.instantMs, e.sequence`,
    [day, limit],
  );
}

/** The distinct values among the last `entryCount` entries of each parameter, most used first. */
export function listAmountUsages(
  db: SqlExecutor,
  parameterIds: readonly string[],
  entryCount: number,
): Promise<(AmountUsage & { parameterId: string })[]> {
  return db.execute(
    `SELECT p.id AS parameterId, e.scaledValue / ${VALUE_SCALE}.0 AS amount, count(*) AS useCount
     FROM parameters p CROSS JOIN entries e ON e.sequence IN (
       SELECT sequence FROM entries INDEXED BY entriesByInstant
       WHERE parameterKey = p.parameterKey ORDER BY instantMs DESC, sequence DESC LIMIT ?)
     WHERE p.id IN (SELECT value FROM json_each(?))
     GROUP BY p.id, e.scaledValue ORDER BY useCount DESC, max(e.instantMs) DESC`,
    [entryCount, JSON.stringify(parameterIds)],
  );
}
