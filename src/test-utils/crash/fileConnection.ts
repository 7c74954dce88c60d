import Database from 'libsql';

/** An `SqlConnection` to a real database file, on a native build of SQLite. */
export function openFileConnection(path) {
  const database = new Database(path);
  return {
    async execute(sql, params = []) {
      const statement = database.prepare(sql);
      if (statement.columns().length > 0) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
    close: async () => database.close(),
  };
}
