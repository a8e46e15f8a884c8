/** The statements that take the file from version `index` to `index + 1`. Append only. */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      record_type TEXT NOT NULL,
      record_id TEXT NOT NULL,
      local_date TEXT,
      payload TEXT,
      edited_at INTEGER NOT NULL,
      version INTEGER NOT NULL,
      PRIMARY KEY (record_type, record_id)
    )`,
    'CREATE INDEX records_by_date ON records (record_type, local_date)',
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      mutation_id TEXT NOT NULL UNIQUE,
      record_type TEXT NOT NULL,
      record_id TEXT NOT NULL,
      edited_at INTEGER NOT NULL,
      payload TEXT
    )`,
    'CREATE INDEX outbox_by_record ON outbox (record_type, record_id)',
    `CREATE TABLE rejections (
      record_type TEXT NOT NULL,
      record_id TEXT NOT NULL,
      reason TEXT NOT NULL,
      payload TEXT,
      PRIMARY KEY (record_type, record_id)
    )`,
    'CREATE TABLE photo_uploads (meal_id TEXT PRIMARY KEY)',
    'CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];
