import { VALUE_SCALE } from '../domain/decimal';
import type { StoredValue } from '../domain/spreadsheet/duplicates';
import { MS_PER_DAY } from '../domain/time';
import type { SqlExecutor } from '../services/sql';
import type { DayRange } from '../types';
import { PARAMETER_KEY_SQL } from './entries';

type StoredRow = [
  instantMs: number,
  sequence: number,
  offsetMinutes: number,
  hour: number | null,
  scaledValue: number | null,
  textValue: string | null,
];

const PAGE_SIZE = 5000;

// One JSON text per page crosses from SQLite several times faster than its rows.
const PAGE_SQL = `SELECT json_group_array(
    json_array(instantMs, sequence, offsetMinutes, hour, scaledValue, textValue)
    ORDER BY instantMs, sequence) AS page
  FROM (SELECT * FROM entries INDEXED BY entriesByInstant
    WHERE parameterKey = ${PARAMETER_KEY_SQL} AND instantMs BETWEEN ?2 AND ?4
      AND (instantMs > ?2 OR sequence > ?3)
    ORDER BY instantMs, sequence LIMIT ${PAGE_SIZE})`;

/** Visits every entry of a parameter whose calendar date can be within `range` in some zone. */
export async function forEachStoredValue(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
  visit: (value: StoredValue) => void,
): Promise<void> {
  const maxInstantMs = (range.endDay + 2) * MS_PER_DAY;
  let cursor = [(range.startDay - 1) * MS_PER_DAY, 0];
  let rows: StoredRow[];
  do {
    const params = [parameterId, ...cursor, maxInstantMs];
    const [result] = await db.execute<{ page: string }>(PAGE_SQL, params);
    rows = JSON.parse(result?.page ?? '[]');
    for (const [instantMs, sequence, offsetMinutes, hour, scaledValue, textValue] of rows) {
      const numValue = scaledValue === null ? null : scaledValue / VALUE_SCALE;
      visit({ instantMs, offsetMinutes, dateOnly: hour === null, numValue, textValue });
      cursor = [instantMs, sequence];
    }
  } while (rows.length === PAGE_SIZE);
}
