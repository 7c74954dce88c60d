import { scaleValue } from '../domain/decimal';
import { getEntryDay } from '../domain/entryTime';
import { getMinuteOfDay } from '../domain/time';
import type { SqlExecutor, SqlValue } from '../services/sql';
import type { Entry, EntryRecord } from '../types';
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
const COLUMNS = ['id', ...DATA_COLUMNS];
const ASSIGNMENTS = DATA_COLUMNS.map(column => `${column} = excluded.${column}`).join(', ');
const ROW_FIELDS = COLUMNS.map((_, index) => `jsonb_extract(fields, '$[${index}]')`).join(', ');
// Binding the rows as one JSON array is faster than binding each value, and materializing them as
// JSONB parses each row once. `WHERE true` keeps SQLite from reading ON as a join constraint.
const UPSERT_SQL = `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
  INSERT INTO entries (${COLUMNS.join(', ')}) SELECT ${ROW_FIELDS} FROM batch WHERE true
  ON CONFLICT (id) DO UPDATE SET ${ASSIGNMENTS}`;
const MERGE_SQL = `${UPSERT_SQL} WHERE excluded.updatedAt > updatedAt`;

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
    getEntryDay(entry, dayStartHour),
    entry.dateOnly ? null : Math.floor(getMinuteOfDay(entry) / 60),
    entry.numValue === null ? null : scaleValue(entry.numValue),
    entry.textValue,
    entry.note,
    entry.createdAt,
    entry.updatedAt,
  ];
}

async function createRowEncoder(db: SqlExecutor) {
  const [{ dayStartHour }, parameterKeys] = await Promise.all([
    getSettings(db),
    getParameterKeys(db),
  ]);
  return (entries: readonly EntryRecord[]) =>
    JSON.stringify(
      entries.map(entry => encodeEntry(entry, parameterKeys.get(entry.parameterId), dayStartHour)),
    );
}

/** Records the time of the first entry change that no backup holds. */
async function markUnexported(db: SqlExecutor, entries: readonly EntryRecord[]): Promise<void> {
  await db.execute('UPDATE settings SET unexportedSince = ? WHERE unexportedSince IS NULL', [
    entries[0]?.updatedAt ?? null,
  ]);
}

/** Inserts `entries` in order; one whose id exists is overwritten and keeps its sequence. */
export async function upsertEntries(
  db: SqlExecutor,
  entries: readonly EntryRecord[],
): Promise<void> {
  const [encodeRows] = await Promise.all([createRowEncoder(db), markUnexported(db, entries)]);
  await db.execute(UPSERT_SQL, [encodeRows(entries)]);
}

async function getMaxSequence(db: SqlExecutor): Promise<number> {
  const [row] = await db.execute<{ sequence: number | null }>(
    'SELECT max(sequence) AS sequence FROM entries',
  );
  return row?.sequence ?? 0;
}

/** Merges batches by id. SQLite writes one batch while the caller prepares the next. */
export async function createEntryMerger(db: SqlExecutor) {
  const [encodeRows, initialSequence] = await Promise.all([
    createRowEncoder(db),
    getMaxSequence(db),
  ]);
  let pendingWrite = Promise.resolve();
  let changeCount = 0;

  async function writeRows(rows: string): Promise<void> {
    const [, [row]] = await Promise.all([
      db.execute(MERGE_SQL, [rows]),
      db.execute<{ count: number }>('SELECT changes() AS count'),
    ]);
    changeCount += row?.count ?? 0;
  }

  return {
    /** Resolves when the previous batch is written. */
    async enqueueBatch(entries: readonly EntryRecord[]): Promise<void> {
      const rows = encodeRows(entries);
      // A write queued behind one that fills the disk would run outside the ended transaction.
      await pendingWrite;
      await markUnexported(db, entries);
      pendingWrite = writeRows(rows);
    },
    flush: () => pendingWrite,
    async countChanges(): Promise<{ added: number; updated: number }> {
      const added = (await getMaxSequence(db)) - initialSequence;
      return { added, updated: changeCount - added };
    },
  };
}

export async function deleteEntryRows(db: SqlExecutor, entryIds: readonly string[]): Promise<void> {
  await db.execute('DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entryIds),
  ]);
}

/** Returns a reinserted entry to its order among equal instants, unless its `sequence` is in use. */
export async function restoreSequence(db: SqlExecutor, { id, sequence }: Entry): Promise<void> {
  await db.execute('UPDATE OR IGNORE entries SET sequence = ? WHERE id = ?', [sequence, id]);
}
