import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../services/sql';

const MAX_CACHED_STATEMENTS = 200;

/** Runs only the first statement of `sql`, as the phone's driver does. */
export type StatementExecutor = (sql: string, params: readonly SqlValue[]) => SqlRow[];

function readRows(statement: PreparedStatement): SqlRow[] {
  const valueLists: SqlValue[][] = [];
  while (statement.step()) {
    valueLists.push(statement.get([]) as SqlValue[]);
  }
  const columnNames = valueLists.length > 0 ? statement.getColumnNames() : [];
  return valueLists.map(values =>
    Object.fromEntries(columnNames.map((name, index) => [name, values[index] ?? null])),
  );
}

/** Reuses prepared statements. Closing `database` finalizes them. */
export function createStatementExecutor(database: Database): StatementExecutor {
  const statementsBySql = new Map<string, PreparedStatement>();
  return (sql, params) => {
    if (statementsBySql.size >= MAX_CACHED_STATEMENTS) {
      statementsBySql.forEach(statement => statement.finalize());
      statementsBySql.clear();
    }
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    try {
      const rows = readRows(params.length > 0 ? statement.bind(params) : statement);
      statementsBySql.set(sql, statement.reset().clearBindings());
      return rows;
    } catch (error) {
      statementsBySql.delete(sql);
      statement.finalize();
      throw error;
    }
  };
}
