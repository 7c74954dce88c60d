import type { SqlExecutor } from '../services/sql';

/** The connection's own cache holds the id index of this many entries with room to spare. */
const MAX_DEFAULT_ENTRY_COUNT = 200_000;
const CACHE_BYTES_PER_ENTRY = 85;

/**
 * Runs `task` with a page cache that holds the id index of `entryCount` entries. With a smaller one,
 * each id that arrives out of order costs a page read and a page write.
 */
export async function runWithImportCache<Result>(
  db: SqlExecutor,
  entryCount: number,
  task: () => Promise<Result>,
): Promise<Result> {
  if (entryCount <= MAX_DEFAULT_ENTRY_COUNT) {
    return task();
  }
  const [row] = await db.execute<{ cache_size: number }>('PRAGMA cache_size');
  // A negative size is in KiB.
  await db.execute(
    `PRAGMA cache_size = -${Math.ceil((entryCount * CACHE_BYTES_PER_ENTRY) / 1024)}`,
  );
  try {
    return await task();
  } finally {
    await db.execute(`PRAGMA cache_size = ${row?.cache_size}`);
  }
}
