/** The native object of react-native-nitro-sqlite, after its cpp/operations.cpp, on real SQLite. */
export function createNitroSqliteDouble() {
  const { capi, oo1 } = globalThis.sqlite3;
  const database = new oo1.DB();
  let isOpen = false;

  function runFirstStatement(query, params) {
    const statement = database.prepare(query);
    try {
      // The library ignores extra parameters, and missing ones stay NULL.
      params
        .slice(0, statement.parameterCount)
        .forEach((value, index) => statement.bind(index + 1, value));
      const results = [];
      while (statement.step()) {
        results.push(statement.get({}));
      }
      return results;
    } finally {
      statement.finalize();
    }
  }

  return {
    open(name) {
      if (isOpen) {
        throw new Error(`Database ${name} is already open.`);
      }
      isOpen = true;
    },
    close() {
      if (!capi.sqlite3_get_autocommit(database)) {
        database.exec('ROLLBACK');
      }
      isOpen = false;
    },
    async executeAsync(name, query, params = []) {
      if (!isOpen) {
        throw new Error(`${name} is not open`);
      }
      try {
        return { results: runFirstStatement(query, params) };
      } catch (error) {
        // Only the message crosses from C++.
        throw new Error(error.message);
      }
    },
  };
}
