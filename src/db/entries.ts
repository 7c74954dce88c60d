import { VALUE_SCALE } from '../domain/decimal';
import { ALL_DAYS } from '../domain/periods';
import { MS_PER_DAY } from '../domain/time';
import type { SqlExecutor, SqlValue } from '../services/sql';
import type { DayNumber, DayRange, Entry } from '../types';
import { selectTuples } from './selectTuples';

/** An SQL expression for the `parameterKey` of the parameter id bound as `?1`. */
export const PARAMETER_KEY_SQL = '(SELECT parameterKey FROM parameters WHERE id = ?1)';

// Upper bound on the distance between an entry's day and its instant: UTC offset plus day start.
const MAX_DAY_SHIFT = 3;

type EntryTuple = [
  id: string,
  parameterId: string,
  instantMs: number,
  offsetMinutes: number,
  dateOnly: number,
  scaledValue: number | null,
  textValue: string | null,
  note: string | null,
  createdAt: number,
  updatedAt: number,
  day: number,
  sequence: number,
];

export function decodeValue(scaledValue: number | null): number | null {
  return scaledValue === null ? null : scaledValue / VALUE_SCALE;
}

function decodeEntry(tuple: EntryTuple): Entry {
  return {
    id: tuple[0],
    parameterId: tuple[1],
    instantMs: tuple[2],
    offsetMinutes: tuple[3],
    dateOnly: tuple[4] === 1,
    numValue: decodeValue(tuple[5]),
    textValue: tuple[6],
    note: tuple[7],
    createdAt: tuple[8],
    updatedAt: tuple[9],
    day: tuple[10],
    sequence: tuple[11],
  };
}

/** Selects whole entries. `clauses` starts at FROM and aliases entries as `e` and parameters as `p`. */
export async function selectEntries(
  db: SqlExecutor,
  clauses: string,
  params: readonly SqlValue[] = [],
): Promise<Entry[]> {
  const tuples = await selectTuples<EntryTuple>(
    db,
    `id, parameterId, instantMs, offsetMinutes, hour IS NULL, scaledValue, textValue, note,
     createdAt, updatedAt, day, sequence`,
    `SELECT e.*, p.id AS parameterId ${clauses}`,
    params,
  );
  return tuples.map(decodeEntry);
}

export async function findEntry(db: SqlExecutor, entryId: string): Promise<Entry | null> {
  const [entry] = await selectEntries(
    db,
    'FROM entries e JOIN parameters p USING (parameterKey) WHERE e.id = ?',
    [entryId],
  );
  return entry ?? null;
}

interface EntryListOptions {
  range?: DayRange;
  limit: number;
  /** The number of matching entries to skip. */
  offset?: number;
}

/** Up to `limit` entries of one parameter, newest first. */
export function listEntries(
  db: SqlExecutor,
  parameterId: string,
  { range = ALL_DAYS, limit, offset = 0 }: EntryListOptions,
): Promise<Entry[]> {
  const minInstantMs = (range.startDay - MAX_DAY_SHIFT) * MS_PER_DAY;
  const maxInstantMs = (range.endDay + MAX_DAY_SHIFT) * MS_PER_DAY;
  // An instant well inside the range needs no `day`, so skipped entries are read from the index alone.
  return selectEntries(
    db,
    `FROM parameters p CROSS JOIN entries e INDEXED BY entriesByInstant USING (parameterKey)
     WHERE p.id = ?1 AND e.instantMs BETWEEN ?2 AND ?3
       AND (e.instantMs / ${MS_PER_DAY} BETWEEN ?4 + ${MAX_DAY_SHIFT} AND ?5 - ${MAX_DAY_SHIFT}
         OR e.day BETWEEN ?4 AND ?5)
     ORDER BY e.instantMs DESC, e.sequence DESC LIMIT ?6 OFFSET ?7`,
    [parameterId, minInstantMs, maxInstantMs, range.startDay, range.endDay, limit, offset],
  );
}

/** The first `limit` entries that `parameterIds` have on `day`, oldest first. */
export function listEntriesOnDay(
  db: SqlExecutor,
  parameterIds: readonly string[],
  day: DayNumber,
  limit: number,
): Promise<Entry[]> {
  return selectEntries(
    db,
    `FROM parameters p CROSS JOIN entries e INDEXED BY entriesByDay USING (parameterKey)
     WHERE p.id IN (SELECT value FROM json_each(?)) AND e.day = ?
     ORDER BY e.instantMs, e.sequence LIMIT ?`,
    [JSON.stringify(parameterIds), day, limit],
  );
}

/** The latest entry up to `maxDay` of each parameter that has one, by parameter id. */
export async function getLatestEntries(
  db: SqlExecutor,
  maxDay: DayNumber = ALL_DAYS.endDay,
): Promise<Record<string, Entry>> {
  const entries = await selectEntries(
    db,
    `FROM parameters p CROSS JOIN entries e ON e.sequence = (
       SELECT sequence FROM entries INDEXED BY entriesByInstant
       WHERE parameterKey = p.parameterKey AND instantMs < ? AND day <= ?
       ORDER BY instantMs DESC, sequence DESC LIMIT 1)`,
    [(maxDay + MAX_DAY_SHIFT) * MS_PER_DAY, maxDay],
  );
  return Object.fromEntries(entries.map(entry => [entry.parameterId, entry]));
}

/** Counts the entries of one parameter, or of all when `parameterId` is omitted. */
export async function countEntries(db: SqlExecutor, parameterId?: string): Promise<number> {
  const [row] = await (parameterId === undefined
    ? db.execute<{ count: number }>('SELECT count(*) AS count FROM entries')
    : db.execute<{ count: number }>(
        `SELECT count(*) AS count FROM entries WHERE parameterKey = ${PARAMETER_KEY_SQL}`,
        [parameterId],
      ));
  return row?.count ?? 0;
}

/** From the first to the last day on which any of `parameterIds` has an entry. */
export async function getLoggedRange(
  db: SqlExecutor,
  parameterIds: readonly string[],
): Promise<DayRange | null> {
  const [range] = await db.execute<DayRange>(
    `SELECT min((SELECT min(day) FROM entries WHERE parameterKey = p.parameterKey)) AS startDay,
       max((SELECT max(day) FROM entries WHERE parameterKey = p.parameterKey)) AS endDay
     FROM parameters p WHERE p.id IN (SELECT value FROM json_each(?))
     HAVING startDay IS NOT NULL`,
    [JSON.stringify(parameterIds)],
  );
  return range ? { startDay: range.startDay, endDay: range.endDay } : null;
}
