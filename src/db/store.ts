import type { SqlConnection, SqlExecutor } from '../services/sql';
import { runInTransaction } from './transaction';

/** A task must use its `db` argument: awaiting `read` or `write` inside one deadlocks the queue. */
export type DbTask<Result> = (db: SqlExecutor) => Promise<Result>;

/** Runs tasks one at a time, so that each sees one committed state of the database. */
export interface Store {
  read<Result>(task: DbTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction and increments the revision after the commit. */
  write<Result>(task: DbTask<Result>): Promise<Result>;
  /** Like `write` without a new revision, for bookkeeping that no screen shows. */
  writeSilently<Result>(task: DbTask<Result>): Promise<Result>;
  /** Increments the revision when query results may have changed without a write. */
  invalidate(): void;
  getRevision(): number;
  /** Calls `listener` on each new revision. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

export function createStore(connection: SqlConnection): Store {
  const listeners = new Set<() => void>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let revision = 0;

  function enqueueTask<Result>(task: DbTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    // The caller receives the rejection through `result`; the queue only needs completion.
    queueTail = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }

  function writeSilently<Result>(task: DbTask<Result>): Promise<Result> {
    return enqueueTask(db => runInTransaction(db, () => task(db)));
  }

  function invalidate(): void {
    revision += 1;
    listeners.forEach(listener => listener());
  }

  return {
    read: enqueueTask,
    async write(task) {
      const result = await writeSilently(task);
      invalidate();
      return result;
    },
    writeSilently,
    invalidate,
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
