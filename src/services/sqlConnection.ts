import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/lib/services';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('roundwork.db');
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
