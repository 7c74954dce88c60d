import { createStatementExecutor } from '../browser/sql/statementExecutor';

const MATH_FUNCTION_CALL =
  /\b(floor|ceil|ceiling|sqrt|pow|power|exp|ln|log|log2|log10|mod|trunc|median|percentile)\s*\(/i;

/** Real SQLite in memory, which rejects what the phone's build of SQLite cannot run. */
export function createMemorySqlDriver() {
  const database = new globalThis.sqlite3.oo1.DB();
  const executeStatement = createStatementExecutor(database);
  const connection = {
    async execute(sql, params = []) {
      if (MATH_FUNCTION_CALL.test(sql) || /;\s*\S/.test(sql) || params.includes(undefined)) {
        throw new Error(`The phone's driver cannot run this statement or its params: ${sql}`);
      }
      return executeStatement(sql, params);
    },
    async close() {},
  };
  return {
    connection,
    open: async () => connection,
    getFileBytes: () => Buffer.from(globalThis.sqlite3.capi.sqlite3_js_db_export(database)),
  };
}
