import initSqlJs from "sql.js";

/** The part of expo-sqlite's SQLiteDatabase that the app uses, on SQLite compiled to WebAssembly. */
export const openSqlJsConnection = async (fileBytes) => {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  const getAllAsync = async (sql, parameters) => {
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };

  // sql.js does not export sqlite3_get_autocommit, but BEGIN fails only inside a transaction.
  const isInTransactionAsync = async () => {
    try {
      database.exec("BEGIN; ROLLBACK");
      return false;
    } catch {
      return true;
    }
  };

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    runAsync: async (sql, parameters) => ({
      changes: database.run(sql, parameters).getRowsModified(),
    }),
    execAsync: async (sql) => {
      database.exec(sql);
    },
    isInTransactionAsync,
    exportFile: () => database.export(),
  };
};
