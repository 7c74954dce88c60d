import initSqlite from '@sqlite.org/sqlite-wasm';
import { DatabaseOpenError, type SqlRow } from '../../services/sql';
import { acquireDatabaseLock, addTakeoverListener } from './databaseLock';
import type { SqlCommand, SqlRequest, SqlWorkerMessage } from './protocol';
import { createStatementExecutor, type StatementExecutor } from './statementExecutor';

// Without preserveOnInitFailure, a failed open deletes the stored database.
const POOL_OPTIONS = {
  directory: '/daynotch',
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

function postToPage(message: SqlWorkerMessage): void {
  self.postMessage(message);
}

postToPage({ type: 'started' });
const sqliteModule = initSqlite();
let connection: { execute: StatementExecutor; close(): void } | null = null;

async function openConnection(takeOver: boolean): Promise<void> {
  let releaseLock: (() => void) | undefined;
  try {
    releaseLock = await acquireDatabaseLock(takeOver);
    const pool = await (await sqliteModule).installOpfsSAHPoolVfs(POOL_OPTIONS);
    await pool.unpauseVfs();
    const database = new pool.OpfsSAHPoolDb('/daynotch.sqlite');
    // The Web Lock already excludes other connections, so SQLite need not check the file before each
    // statement. It then keeps the journal file, which must be truncated to hold no deleted data.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
    connection = {
      execute: createStatementExecutor(database),
      close() {
        // Closing rolls back an open transaction, so the next holder sees committed data only.
        database.close();
        pool.pauseVfs();
        releaseLock?.();
        connection = null;
      },
    };
  } catch (error) {
    releaseLock?.();
    throw error instanceof DatabaseOpenError
      ? error
      : new DatabaseOpenError('storageUnavailable', { cause: error });
  }
}

async function runCommand(command: SqlCommand): Promise<SqlRow[]> {
  switch (command.type) {
    case 'open':
      await openConnection(command.takeOver);
      return [];
    case 'close':
      connection?.close();
      return [];
    case 'execute':
      if (!connection) {
        throw new DatabaseOpenError('inUse');
      }
      return connection.execute(command.sql, command.params);
  }
}

self.addEventListener('message', async ({ data: request }: MessageEvent<SqlRequest>) => {
  const { requestId } = request;
  try {
    postToPage({ type: 'result', requestId, rows: await runCommand(request) });
  } catch (error) {
    const reason = error instanceof DatabaseOpenError ? error.reason : undefined;
    postToPage({ type: 'error', requestId, message: String(error), reason });
  }
});

addTakeoverListener(() => {
  if (connection) {
    connection.close();
    postToPage({ type: 'revoked' });
  }
});
