import { getDatabaseName, openSqliteConnection } from '@pcos/mobile/src/native/sqlite-connection';
import type { DatabaseFiles } from '@pcos/mobile/src/services/sqlite';
import { deleteDatabaseAsync } from 'expo-sqlite';

// A private window sends each file operation to another process, so larger pages are much faster.
// The browser build has no shared memory, and WAL works without it only under an exclusive lock.
const BROWSER_PRAGMAS = ['PRAGMA page_size = 32768', 'PRAGMA locking_mode = EXCLUSIVE'];

/** Unencrypted: the browser build of expo-sqlite has no SQLCipher. */
export const browserDatabaseFiles: DatabaseFiles = {
  async open(userId) {
    const connection = await openSqliteConnection(userId);
    for (const pragma of BROWSER_PRAGMAS) await connection.query(pragma, []);
    return connection;
  },
  delete: (userId) => deleteDatabaseAsync(getDatabaseName(userId)),
};
