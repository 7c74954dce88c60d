import { VALUE_SCALE } from '../domain/decimal';
import type { DailyValueCount, ValueCount } from '../domain/distribution';
import { TYPE_CAPABILITIES } from '../domain/parameterTypes';
import type { HourTotal } from '../domain/series';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange, Parameter } from '../types';
import { combineSplitSum, SPLIT_SUM_SQL, type SplitSum } from './daySummaries';
import { PARAMETER_KEY_SQL } from './entries';

const IN_RANGE_SQL = `parameterKey = ${PARAMETER_KEY_SQL} AND day BETWEEN ?2 AND ?3`;
const NUMERIC_ENTRIES_SQL = `entries INDEXED BY entriesByDay WHERE ${IN_RANGE_SQL}`;
const TEXT_ENTRIES_SQL = `entries INDEXED BY entriesWithText WHERE ${IN_RANGE_SQL} AND textValue IS NOT NULL`;

function selectInRange<Row>(db: SqlExecutor, parameterId: string, range: DayRange, sql: string) {
  return db.execute<Row>(sql, [parameterId, range.startDay, range.endDay]);
}

/** The distribution of a choice, yes/no or rating parameter. */
export function listValueCounts(
  db: SqlExecutor,
  parameter: Parameter,
  range: DayRange,
): Promise<ValueCount[]> {
  const sql = TYPE_CAPABILITIES[parameter.type].isNumeric
    ? `SELECT scaledValue / ${VALUE_SCALE}.0 AS value, count(*) AS count
       FROM ${NUMERIC_ENTRIES_SQL} GROUP BY scaledValue`
    : `SELECT textValue AS value, count(*) AS count FROM ${TEXT_ENTRIES_SQL} GROUP BY textValue`;
  return selectInRange(db, parameter.id, range, sql);
}

/** In ascending order of day. */
export function listDailyChoiceCounts(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<DailyValueCount[]> {
  const sql = `SELECT day, textValue AS value, count(*) AS count
    FROM ${TEXT_ENTRIES_SQL} GROUP BY day, textValue ORDER BY day, textValue`;
  return selectInRange(db, parameterId, range, sql);
}

/** One total for each wall-clock hour that has entries. A date-only entry has no hour. */
export async function listHourTotals(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<HourTotal[]> {
  const sql = `SELECT hour, count(*) AS count, ${SPLIT_SUM_SQL}
    FROM ${NUMERIC_ENTRIES_SQL} AND hour IS NOT NULL GROUP BY hour ORDER BY hour`;
  const rows = await selectInRange<{ hour: number; count: number } & SplitSum>(
    db,
    parameterId,
    range,
    sql,
  );
  return rows.map(row => ({ hour: row.hour, count: row.count, scaledSum: combineSplitSum(row) }));
}

/** Every value in ten-thousandths, unordered. One JSON array is far cheaper than a row per value. */
export async function listScaledValues(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<number[]> {
  const sql = `SELECT json_group_array(scaledValue) AS json FROM ${NUMERIC_ENTRIES_SQL}`;
  const [row] = await selectInRange<{ json: string }>(db, parameterId, range, sql);
  return JSON.parse(row?.json ?? '[]') as number[];
}

export interface DayNote {
  day: DayNumber;
  note: string;
}

/** The most recently added note of each day that has one, in ascending order of day. */
export function listDayNotes(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
): Promise<DayNote[]> {
  const sql = `SELECT day, note FROM entries WHERE sequence IN (
      SELECT max(sequence) FROM entries INDEXED BY entriesWithNote
      WHERE ${IN_RANGE_SQL} AND note IS NOT NULL GROUP BY day)
    ORDER BY day`;
  return selectInRange(db, parameterId, range, sql);
}
