import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { Mutex } from 'es-toolkit';
import type { SqliteConnection, SqlValue } from '../services/sqlite';
import { MIGRATIONS } from './migrations';

/** Queries use array results only: the proxy does not implement Drizzle's `get`. */
export type Queryable = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // Flushes the log at every commit, so that a saved entry survives a power loss.
  'PRAGMA synchronous = FULL',
  // 8 MiB holds both indexes of ten years' records. SQLCipher decrypts each page that it rereads.
  'PRAGMA cache_size = -8192',
];

type Operation<Result> = (queryable: Queryable) => Promise<Result>;

/** One connection behind a mutex, so that no query joins another caller's transaction. */
export interface LocalDatabase {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

async function applyMigrations(transaction: Queryable, migrations: string[][]): Promise<void> {
  const [row] = await transaction.values<[number]>(sql`PRAGMA user_version`);
  const fileVersion = row?.[0] ?? 0;
  if (fileVersion > migrations.length) {
    throw new Error(
      `Unsupported database version ${fileVersion}: expected at most ${migrations.length}`,
    );
  }
  for (const statement of migrations.slice(fileVersion).flat()) {
    await transaction.run(sql.raw(statement));
  }
  await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
}

export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<LocalDatabase> {
  const queryable = drizzle(async (statement, parameters: SqlValue[]) => ({
    rows: await connection.query(statement, parameters),
  }));
  const mutex = new Mutex();

  async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.query(pragma, []);
    await queryable.transaction((transaction) => applyMigrations(transaction, migrations));
  } catch (error) {
    // expo-sqlite refuses to delete a file that is open, and a damaged file must be deletable.
    await connection.close();
    throw error;
  }
  return {
    read: (operation) => runExclusively(() => operation(queryable)),
    write: (operation) => runExclusively(() => queryable.transaction(operation)),
    close: () => runExclusively(connection.close),
  };
}
