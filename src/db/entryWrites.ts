import { scaleValue } from '../domain/decimal';
import { getDay, getMinuteOfDay } from '../domain/time';
import type { SqlExecutor, SqlValue } from '../services/sql';
import type { EntryRecord } from '../types';
import { getSettings } from './settings';

const DATA_COLUMNS = [
  'parameterKey',
  'instantMs',
  'offsetMinutes',
  'day',
  'hour',
  'scaledValue',
  'textValue',
  'note',
  'createdAt',
  'updatedAt',
];
const ROW_PLACEHOLDERS = `(?, ${DATA_COLUMNS.map(() => '?').join(', ')})`;
const ASSIGNMENTS = DATA_COLUMNS.map(column => `${column} = excluded.${column}`).join(', ');
// The phone's driver has no statement cache, and SQLite allows 32,766 variables per statement.
const ROWS_PER_STATEMENT = 500;

async function getParameterKeys(db: SqlExecutor): Promise<Map<string, number>> {
  const rows = await db.execute<{ id: string; parameterKey: number }>(
    'SELECT id, parameterKey FROM parameters',
  );
  return new Map(rows.map(row => [row.id, row.parameterKey]));
}

function encodeEntry(
  entry: EntryRecord,
  parameterKey: number | undefined,
  dayStartHour: number,
): SqlValue[] {
  if (parameterKey === undefined) {
    throw new Error(`Entry ${entry.id} references unknown parameterId ${entry.parameterId}`);
  }
  return [
    entry.id,
    parameterKey,
    entry.instantMs,
    entry.offsetMinutes,
    getDay(entry, entry.dateOnly ? 0 : dayStartHour),
    entry.dateOnly ? null : Math.floor(getMinuteOfDay(entry) / 60),
    entry.numValue === null ? null : scaleValue(entry.numValue),
    entry.textValue,
    entry.note,
    entry.createdAt,
    entry.updatedAt,
  ];
}

/** Inserts `entries` in order; one whose id exists is overwritten and keeps its sequence. */
export async function upsertEntries(
  db: SqlExecutor,
  entries: readonly EntryRecord[],
): Promise<void> {
  const [{ dayStartHour }, parameterKeys] = await Promise.all([
    getSettings(db),
    getParameterKeys(db),
  ]);
  for (let startIndex = 0; startIndex < entries.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = entries.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await db.execute(
      `INSERT INTO entries (id, ${DATA_COLUMNS.join(', ')})
       VALUES ${batch.map(() => ROW_PLACEHOLDERS).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${ASSIGNMENTS}`,
      batch.flatMap(entry =>
        encodeEntry(entry, parameterKeys.get(entry.parameterId), dayStartHour),
      ),
    );
  }
}

export async function deleteEntryRows(db: SqlExecutor, entryIds: readonly string[]): Promise<void> {
  await db.execute('DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entryIds),
  ]);
}
