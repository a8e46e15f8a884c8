export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and resolves with its rows as arrays of column values. */
  query: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

/** One database file per account. */
export interface DatabaseFiles {
  open: (userId: string) => Promise<SqliteConnection>;
  /** The connection must be closed first. */
  delete: (userId: string) => Promise<void>;
}
