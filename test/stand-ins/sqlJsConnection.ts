import initSqlJs from 'sql.js';

/** Opens an in-memory SQLite database, from `fileBytes` if given, behind the app's SqlConnection interface. */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    execute: async (sql, params = []) => database.exec(sql, params)[0]?.values ?? [],
    // The data stays in memory, so that a test can open the same connection again as a restart.
    close: async () => {},
    exportFile: () => database.export(),
  };
}
