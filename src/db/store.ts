import type { SqlConnection, SqlExecutor } from '../services/sql';
import { runInTransaction } from './transaction';

/** A task must use its `db` argument: awaiting `read` or `write` inside one deadlocks the queue. */
export type DbTask<Result> = (db: SqlExecutor) => Promise<Result>;

/** Reads overlap each other and a write runs alone, so each task sees one committed state. */
export interface Store {
  read<Result>(task: DbTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction and increments the revision after the commit. */
  write<Result>(task: DbTask<Result>): Promise<Result>;
  /** Like `write` without a new revision, for bookkeeping that no screen shows. */
  writeSilently<Result>(task: DbTask<Result>): Promise<Result>;
  /** Increments the revision when query results may have changed without a write. */
  invalidate(): void;
  getRevision(): number;
  /** Resolves when the tasks queued so far have settled. */
  waitForQueuedTasks(): Promise<void>;
  /** Calls `listener` on each new revision. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

export function createStore(connection: SqlConnection): Store {
  const listeners = new Set<() => void>();
  let lastWriteSettled = Promise.resolve();
  let allTasksSettled = Promise.resolve();
  let revision = 0;

  function enqueueTask<Result>(task: DbTask<Result>, predecessor: Promise<void>): Promise<Result> {
    const result = predecessor.then(() => task(connection));
    // The caller receives the outcome through `result`; the queue only needs completion.
    allTasksSettled = Promise.allSettled([allTasksSettled, result]).then(() => undefined);
    return result;
  }

  function writeSilently<Result>(task: DbTask<Result>): Promise<Result> {
    const result = enqueueTask(db => runInTransaction(db, () => task(db)), allTasksSettled);
    lastWriteSettled = allTasksSettled;
    return result;
  }

  function invalidate(): void {
    revision += 1;
    listeners.forEach(listener => listener());
  }

  return {
    read: task => enqueueTask(task, lastWriteSettled),
    async write(task) {
      const result = await writeSilently(task);
      invalidate();
      return result;
    },
    writeSilently,
    invalidate,
    getRevision: () => revision,
    waitForQueuedTasks: () => allTasksSettled,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
