import { openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver';

export async function openDatabaseFile(name: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) =>
      void (await database.runAsync(sql, params as SQLiteBindParams)),
    async values(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<unknown[]>(
          params as SQLiteBindParams,
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
