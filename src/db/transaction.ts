import type { SqlExecutor } from '../services/sql';

async function rollBackTransaction(db: SqlExecutor): Promise<void> {
  try {
    await db.execute('ROLLBACK');
  } catch {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK then fails.
    // The caller rethrows the original error, which is the useful one.
  }
}

export async function runInTransaction<Result>(
  db: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  await db.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await db.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(db);
    throw error;
  }
}
