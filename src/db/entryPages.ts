import { VALUE_SCALE } from '../domain/decimal';
import type { SqlExecutor, SqlValue } from '../services/sql';
import type { DayRange, Entry } from '../types';

const PAGE_SIZE = 2500;

type PageHandler = (entries: Entry[]) => Promise<void>;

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

function decodeEntry(tuple: EntryTuple): Entry {
  return {
    id: tuple[0],
    parameterId: tuple[1],
    instantMs: tuple[2],
    offsetMinutes: tuple[3],
    dateOnly: tuple[4] === 1,
    numValue: tuple[5] === null ? null : tuple[5] / VALUE_SCALE,
    textValue: tuple[6],
    note: tuple[7],
    createdAt: tuple[8],
    updatedAt: tuple[9],
    day: tuple[10],
    sequence: tuple[11],
  };
}

/** Like `selectEntries`, but as one JSON value, because drivers are slow to return single values. */
async function selectPage(db: SqlExecutor, clauses: string, params: SqlValue[]): Promise<Entry[]> {
  const [row] = await db.execute<{ page: string }>(
    `SELECT json_group_array(json_array(id, parameterId, instantMs, offsetMinutes, hour IS NULL,
       scaledValue, textValue, note, createdAt, updatedAt, day, sequence)) AS page
     FROM (SELECT e.*, p.id AS parameterId ${clauses} LIMIT ${PAGE_SIZE})`,
    params,
  );
  return (JSON.parse(row?.page ?? '[]') as EntryTuple[]).map(decodeEntry);
}

/** SQLite reads the next page while `onPage` handles the current one. */
async function readPages(
  selectPageAfter: (lastEntry?: Entry) => Promise<Entry[]>,
  onPage: PageHandler,
): Promise<void> {
  let page = await selectPageAfter();
  while (page.length > 0) {
    [page] = await Promise.all([selectPageAfter(page.at(-1)), onPage(page)]);
  }
}

/** All entries in insertion order, which breaks ties between equal instants. */
export function readAllEntryPages(db: SqlExecutor, onPage: PageHandler): Promise<void> {
  return readPages(
    lastEntry =>
      selectPage(
        db,
        `FROM entries e CROSS JOIN parameters p USING (parameterKey)
         WHERE e.sequence > ? ORDER BY e.sequence`,
        [lastEntry?.sequence ?? 0],
      ),
    onPage,
  );
}

/** The entries of one parameter within `range`, oldest first. */
export function readParameterEntryPages(
  db: SqlExecutor,
  parameterId: string,
  range: DayRange,
  onPage: PageHandler,
): Promise<void> {
  const startCursor = { day: range.startDay, instantMs: Number.MIN_SAFE_INTEGER, sequence: 0 };
  return readPages(lastEntry => {
    const { day, instantMs, sequence } = lastEntry ?? startCursor;
    return selectPage(
      db,
      `FROM parameters p CROSS JOIN entries e INDEXED BY entriesByDay USING (parameterKey)
       WHERE p.id = ? AND (e.day, e.instantMs, e.sequence) > (?, ?, ?) AND e.day <= ?
       ORDER BY e.day, e.instantMs, e.sequence`,
      [parameterId, day, instantMs, sequence, range.endDay],
    );
  }, onPage);
}

export async function countEntriesInRange(
  db: SqlExecutor,
  parameterIds: readonly string[],
  range: DayRange,
): Promise<number> {
  const [row] = await db.execute<{ count: number }>(
    `SELECT count(*) AS count
     FROM parameters p CROSS JOIN entries e INDEXED BY entriesByDay USING (parameterKey)
     WHERE p.id IN (SELECT value FROM json_each(?)) AND e.day BETWEEN ? AND ?`,
    [JSON.stringify(parameterIds), range.startDay, range.endDay],
  );
  return row?.count ?? 0;
}
