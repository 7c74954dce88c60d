import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../services/sql';

/** Runs only the first statement of `sql`, as the phone's driver does. */
export function executeStatement(
  database: Database,
  sql: string,
  params: readonly SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    if (params.length > 0) {
      statement.bind(params);
    }
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: SqlRow[] = [];
    while (statement.step()) {
      const row: SqlRow = {};
      columnNames.forEach((name, index) => {
        row[name] = statement.get(index) as SqlValue;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
