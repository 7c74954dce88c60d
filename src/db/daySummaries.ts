import type { SqlExecutor } from '../services/sql';
import type { DayRange, DaySummary } from '../types';
import { decodeValue, PARAMETER_KEY_SQL } from './entries';
import { selectTuples } from './selectTuples';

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

type DayTuple = [
  day: number,
  count: number,
  sumHigh: number | null,
  sumLow: number | null,
  scaledMin: number | null,
  scaledMax: number | null,
  latestInstantMs: number,
  latestSequence: number,
  latestScaledValue: number | null,
  latestTextValue: string | null,
];

function decodeDaySummary(tuple: DayTuple): DaySummary {
  return {
    day: tuple[0],
    count: tuple[1],
    scaledSum: combineSplitSum({ sumHigh: tuple[2], sumLow: tuple[3] }),
    min: decodeValue(tuple[4]),
    max: decodeValue(tuple[5]),
    latest: {
      instantMs: tuple[6],
      sequence: tuple[7],
      numValue: decodeValue(tuple[8]),
      textValue: tuple[9],
    },
  };
}

/** One summary for each day of `range` that has entries, in ascending order. */
export async function listDaySummaries(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<DaySummary[]> {
  const tuples = await selectTuples<DayTuple>(
    db,
    'day, count, sumHigh, sumLow, min, max, instantMs, sequence, scaledValue, textValue',
    `SELECT d.*, e.sequence, e.scaledValue, e.textValue
     FROM (
       SELECT day, count(*) AS count, ${SPLIT_SUM_SQL}, max(instantMs) AS instantMs,
         min(scaledValue) AS min, max(scaledValue) AS max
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
  return tuples.map(decodeDaySummary);
}
