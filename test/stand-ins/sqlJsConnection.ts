import initSqlJs from 'sql.js';
import type { SqlValue } from '@/lib/services';

/** Opens an in-memory SQLite database, from `fileBytes` if given, behind the app's SqlConnection interface. */
export async function openSqlJsConnection(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    execute: async (sql: string, params: SqlValue[] = []) => database.exec(sql, params)[0]?.values ?? [],
    // The data stays in memory, so that a test can open the same connection again as a restart.
    close: async () => {},
    exportFile: () => database.export(),
  };
}
