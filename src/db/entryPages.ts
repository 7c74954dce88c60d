import type { SqlExecutor } from '../services/sql';
import type { DayRange, Entry } from '../types';
import { selectEntries } from './entries';

const PAGE_SIZE = 2500;

type PageHandler = (entries: Entry[]) => Promise<void>;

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
      selectEntries(
        db,
        `FROM entries e CROSS JOIN parameters p USING (parameterKey)
         WHERE e.sequence > ? ORDER BY e.sequence LIMIT ${PAGE_SIZE}`,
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
    return selectEntries(
      db,
      `FROM parameters p CROSS JOIN entries e INDEXED BY entriesByDay USING (parameterKey)
       WHERE p.id = ? AND (e.day, e.instantMs, e.sequence) > (?, ?, ?) AND e.day <= ?
       ORDER BY e.day, e.instantMs, e.sequence LIMIT ${PAGE_SIZE}`,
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
