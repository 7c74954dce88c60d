import { DatabaseOpenError, type SqlDriver, type SqlRow, type SqlValue } from '../../services/sql';
import type { SqlCommand, SqlRequest, SqlWorkerMessage } from './protocol';

interface PendingRequest {
  resolve(rows: SqlRow[]): void;
  reject(error: Error): void;
}

/** SQLite on the origin's private file system. The worker starts loading immediately. */
export function createWorkerSqlDriver(): SqlDriver {
  const worker = new Worker(new URL('./sqlWorker.ts', import.meta.url), { type: 'module' });
  const pendingRequests = new Map<number, PendingRequest>();
  let nextRequestId = 0;
  let workerError: Error | null = null;
  let revokeConnection: (() => void) | null = null;

  worker.addEventListener('message', ({ data: message }: MessageEvent<SqlWorkerMessage>) => {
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

  return {
    async open({ takeOver = false, onRevoked }) {
      await sendCommand({ type: 'open', takeOver });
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
