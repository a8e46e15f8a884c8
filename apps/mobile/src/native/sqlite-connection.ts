import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../services/sqlite';

export function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

export async function openSqliteConnection(userId: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(getDatabaseName(userId), { useNewConnection: true });
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<object>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
