import type { DatabaseOpenError, SqlRow, SqlValue } from '../../services/sql';

export type SqlCommand =
  | { type: 'open'; takeOver: boolean }
  | { type: 'execute'; sql: string; params: readonly SqlValue[] }
  | { type: 'close' };

export type SqlRequest = SqlCommand & { requestId: number };

export type SqlWorkerMessage =
  | { type: 'started' }
  | { type: 'result'; requestId: number; rows: SqlRow[] }
  | { type: 'error'; requestId: number; message: string; reason?: DatabaseOpenError['reason'] }
  | { type: 'revoked' };
