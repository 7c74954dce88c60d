import { VALUE_SCALE } from '../domain/decimal';
import type { SqlExecutor } from '../services/sql';
import type { DayRange, DaySummary, Summary } from '../types';
import { PARAMETER_KEY_SQL } from './entries';

const SUM_RADIX = 10_000_000;

/** Sums `scaledValue` in two parts: a single sum could overflow in SQLite or exceed 2^53 in JS. */
export const SPLIT_SUM_SQL = `sum(scaledValue / ${SUM_RADIX}) AS sumHigh, sum(scaledValue % ${SUM_RADIX}) AS sumLow`;

export interface SplitSum {
  sumHigh: number | null;
  sumLow: number | null;
}

export function combineSplitSum({ sumHigh, sumLow }: SplitSum): bigint {
  return BigInt(sumHigh ?? 0) * BigInt(SUM_RADIX) + BigInt(sumLow ?? 0);
}

type DayRow = Pick<DaySummary, 'day' | 'count' | 'min' | 'max'> & SplitSum & Summary['latest'];

/** One summary for each day of `range` that has entries, in ascending order. */
export async function listDaySummaries(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<DaySummary[]> {
  const rows = await db.execute<DayRow>(
    `SELECT d.*, e.sequence, e.scaledValue / ${VALUE_SCALE}.0 AS numValue, e.textValue
     FROM (
       SELECT day, count(*) AS count, ${SPLIT_SUM_SQL}, max(instantMs) AS instantMs,
         min(scaledValue) / ${VALUE_SCALE}.0 AS min, max(scaledValue) / ${VALUE_SCALE}.0 AS max
       FROM entries INDEXED BY entriesByDay
       WHERE parameterKey = ${PARAMETER_KEY_SQL} AND day BETWEEN ?2 AND ?3
       GROUP BY day
     ) d
     CROSS JOIN entries e ON e.sequence = (
       SELECT max(sequence) FROM entries INDEXED BY entriesByDay
       WHERE parameterKey = ${PARAMETER_KEY_SQL} AND day = d.day AND instantMs = d.instantMs)
     ORDER BY d.day`,
    [parameterId, range.startDay, range.endDay],
  );
  return rows.map(row => ({
    day: row.day,
    count: row.count,
    scaledSum: combineSplitSum(row),
    min: row.min,
    max: row.max,
    latest: {
      instantMs: row.instantMs,
      sequence: row.sequence,
      numValue: row.numValue,
      textValue: row.textValue,
    },
  }));
}
