import { DatabaseOpenError, type SqlDriver, type SqlRow, type SqlValue } from '../../services/sql';
import type { SqlCommand, SqlRequest, SqlWorkerMessage } from './protocol';

interface PendingRequest {
  resolve(rows: SqlRow[]): void;
  reject(error: Error): void;
}

/** SQLite on the origin's private file system. The worker starts loading immediately. */
/** Resolves when the worker runs or has failed. From then on it needs no time of the page's thread. */
export async function startWorkerSqlDriver(): Promise<SqlDriver> {
  const worker = new Worker(new URL('./sqlWorker.ts', import.meta.url), { type: 'module' });
  const pendingRequests = new Map<number, PendingRequest>();
  let nextRequestId = 0;
  let workerError: Error | null = null;
  let revokeConnection: (() => void) | null = null;

  worker.addEventListener('message', ({ data: message }: MessageEvent<SqlWorkerMessage>) => {
    if (message.type === 'started') {
      return;
    }
    if (message.type === 'revoked') {
      revokeConnection?.();
      return;
    }
    const request = pendingRequests.get(message.requestId);
    pendingRequests.delete(message.requestId);
    if (message.type === 'result') {
      request?.resolve(message.rows);
    } else {
      request?.reject(
        message.reason ? new DatabaseOpenError(message.reason) : new Error(message.message),
      );
    }
  });

  worker.addEventListener('error', event => {
    const error = new Error(`The SQL worker failed: ${event.message}`);
    workerError = error;
    pendingRequests.forEach(request => request.reject(error));
    pendingRequests.clear();
  });

  function sendCommand(command: SqlCommand): Promise<SqlRow[]> {
    return new Promise((resolve, reject) => {
      if (workerError) {
        reject(workerError);
        return;
      }
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, { resolve, reject });
      worker.postMessage({ ...command, requestId } satisfies SqlRequest);
    });
  }

  await new Promise(resolve => {
    worker.addEventListener('message', resolve, { once: true });
    worker.addEventListener('error', resolve, { once: true });
  });

  // The worker opens the database while the app loads. The first `open` reports a failure.
  let initialOpen: Promise<unknown> | null = sendCommand({ type: 'open', takeOver: false });
  initialOpen.catch(() => {});

  return {
    async open({ takeOver = false, onRevoked }) {
      const pendingOpen = initialOpen ?? sendCommand({ type: 'open', takeOver });
      initialOpen = null;
      await pendingOpen;
      let isRevoked = false;
      revokeConnection = () => {
        isRevoked = true;
        onRevoked?.();
      };
      return {
        async execute<Row>(sql: string, params: readonly SqlValue[] = []) {
          // The rest of an interrupted transaction must not run on a later connection.
          if (isRevoked) {
            throw new DatabaseOpenError('inUse');
          }
          return (await sendCommand({ type: 'execute', sql, params })) as Row[];
        },
        async close() {
          await sendCommand({ type: 'close' });
        },
      };
    },
  };
}
