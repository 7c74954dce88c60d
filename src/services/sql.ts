export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /**
   * Runs exactly one statement with positional `params`. Concurrent calls run in call order.
   * The phone has SQLite 3.49 without math functions or double-quoted string literals.
   */
  execute<Row = SqlRow>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlOpenOptions {
  /** Asks another browser tab to release the database instead of failing with `inUse`. */
  takeOver?: boolean;
  /** Called after another browser tab has taken the database over. */
  onRevoked?: () => void;
}

export interface SqlDriver {
  open(options: SqlOpenOptions): Promise<SqlConnection>;
}

export class DatabaseOpenError extends Error {
  constructor(
    readonly reason: 'inUse' | 'storageUnavailable' | 'newerVersion',
    options?: ErrorOptions,
  ) {
    super(`Cannot open the database: ${reason}`, options);
    this.name = 'DatabaseOpenError';
  }
}
