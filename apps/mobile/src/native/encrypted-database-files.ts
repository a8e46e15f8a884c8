import { getRandomBytes } from 'expo-crypto';
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../services/sqlite';
import { secureStorage } from './secure-storage';
import { getDatabaseName, openSqliteConnection } from './sqlite-connection';

const KEY_BYTE_COUNT = 32;

function getKeyName(userId: string): string {
  return `database-key.${userId}`;
}

async function deleteDatabaseFile(userId: string): Promise<void> {
  const databaseName = getDatabaseName(userId);
  const file = new File(`file://${String(defaultDatabaseDirectory)}`, databaseName);
  if (file.exists) await deleteDatabaseAsync(databaseName);
}

async function createKey(userId: string): Promise<string> {
  // The key never leaves this phone, so a file restored from a backup is unreadable without it.
  // Sync rebuilds it from the server.
  await deleteDatabaseFile(userId);
  const bytes = getRandomBytes(KEY_BYTE_COUNT);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(getKeyName(userId), key);
  return key;
}

export const encryptedDatabaseFiles: DatabaseFiles = {
  async open(userId) {
    const key = (await secureStorage.getItem(getKeyName(userId))) ?? (await createKey(userId));
    const connection = await openSqliteConnection(userId);
    await connection.query(`PRAGMA key = "x'${key}'"`, []);
    // Plain SQLite ignores PRAGMA key without an error.
    if ((await connection.query('PRAGMA cipher_version', [])).length === 0) {
      await connection.close();
      throw new Error('SQLCipher is missing: build with the expo-sqlite option useSQLCipher');
    }
    return connection;
  },

  async delete(userId) {
    await secureStorage.removeItem(getKeyName(userId));
    await deleteDatabaseFile(userId);
  },
};
