import { rollups } from 'd3-array';
import { VALUE_SCALE } from '../domain/decimal';
import type { AmountUsage } from '../domain/quickValues';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, Entry, Summary } from '../types';
import { combineSplitSum, SPLIT_SUM_SQL } from './daySummaries';
import { decodeValue, selectEntries } from './entries';
import { selectTuples } from './selectTuples';

type DayTotals = Omit<Summary, 'latest'> & { parameterId: string };

type DayTotalsTuple = [
  parameterId: string,
  count: number,
  sumHigh: number | null,
  sumLow: number | null,
  scaledMin: number | null,
  scaledMax: number | null,
];

/** One row for each parameter that has entries on `day`. */
export async function listDayTotals(db: SqlExecutor, day: DayNumber): Promise<DayTotals[]> {
  const tuples = await selectTuples<DayTotalsTuple>(
    db,
    'id, count, sumHigh, sumLow, min, max',
    `SELECT p.id, count(*) AS count, ${SPLIT_SUM_SQL}, min(scaledValue) AS min, max(scaledValue) AS max
     FROM parameters p CROSS JOIN entries INDEXED BY entriesByDay USING (parameterKey)
     WHERE day = ? GROUP BY p.parameterKey`,
    [day],
  );
  return tuples.map(([parameterId, count, sumHigh, sumLow, scaledMin, scaledMax]) => ({
    parameterId,
    count,
    scaledSum: combineSplitSum({ sumHigh, sumLow }),
    min: decodeValue(scaledMin),
    max: decodeValue(scaledMax),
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

function countAmountUsages(scaledValues: number[]): AmountUsage[] {
  return rollups(
    scaledValues,
    matches => matches.length,
    scaledValue => scaledValue / VALUE_SCALE,
  )
    .map(([amount, useCount]) => ({ amount, useCount }))
    .sort((a, b) => b.useCount - a.useCount);
}

/**
 * The distinct values among the last `entryCount` entries of each parameter, by parameter id. The
 * most used comes first, and among equals the most recent.
 */
export async function getAmountUsages(
  db: SqlExecutor,
  parameterIds: readonly string[],
  entryCount: number,
): Promise<Map<string, AmountUsage[]>> {
  const rows = await db.execute<{ id: string; json: string }>(
    `SELECT p.id, (
       SELECT json_group_array(scaledValue) FROM (
         SELECT scaledValue FROM entries INDEXED BY entriesByDay
         WHERE parameterKey = p.parameterKey ORDER BY day DESC, instantMs DESC LIMIT ?)
     ) AS json
     FROM parameters p WHERE p.id IN (SELECT value FROM json_each(?))`,
    [entryCount, JSON.stringify(parameterIds)],
  );
  return new Map(rows.map(({ id, json }) => [id, countAmountUsages(JSON.parse(json))]));
}
