import { getDatabaseName, openSqliteConnection } from '@pcos/mobile/src/native/sqlite-connection';
import type { DatabaseFiles } from '@pcos/mobile/src/services/sqlite';
import { deleteDatabaseAsync } from 'expo-sqlite';

/** Unencrypted: the browser build of expo-sqlite has no SQLCipher. */
export const browserDatabaseFiles: DatabaseFiles = {
  open: openSqliteConnection,
  delete: (userId) => deleteDatabaseAsync(getDatabaseName(userId)),
};
