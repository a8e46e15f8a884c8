import type { DatabaseFiles } from '@pcos/mobile/src/services/sqlite';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js';

/** Real SQLite in memory. A file keeps its content when it is closed and opened again. */
export function createMemoryDatabaseFiles(): DatabaseFiles {
  const filesByUserId = new Map<string, Database>();
  return {
    async open(userId) {
      const file = filesByUserId.get(userId) ?? new (await initSqlJs()).Database();
      filesByUserId.set(userId, file);
      return {
        query: (sql, parameters) => Promise.resolve(file.exec(sql, parameters)[0]?.values ?? []),
        close: () => Promise.resolve(),
      };
    },
    delete(userId) {
      filesByUserId.get(userId)?.close();
      filesByUserId.delete(userId);
      return Promise.resolve();
    },
  };
}
