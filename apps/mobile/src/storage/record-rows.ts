import type { SyncedRecord } from '@pcos/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Queryable } from './local-database';
import { records } from './schema';

export interface RecordKey {
  recordType: string;
  recordId: string;
}

export function matchRecordKey(
  table: Record<keyof RecordKey, SQLiteColumn>,
  key: RecordKey,
): SQL | undefined {
  return and(eq(table.recordType, key.recordType), eq(table.recordId, key.recordId));
}

/** Matches any number of `keys` with one parameter. */
export function matchRecordKeys(
  table: Record<keyof RecordKey, SQLiteColumn>,
  keys: readonly RecordKey[],
): SQL {
  const json = JSON.stringify(keys.map((key) => [key.recordType, key.recordId]));
  return sql`(${table.recordType}, ${table.recordId})
    IN (SELECT value ->> 0, value ->> 1 FROM json_each(${json}))`;
}

export function serializeKey({ recordType, recordId }: RecordKey): string {
  return `${recordType}/${recordId}`;
}

/** Stores `rows` in one statement, whatever their count, except over a later server version. */
export async function upsertRecordRows(queryable: Queryable, rows: SyncedRecord[]): Promise<void> {
  if (rows.length === 0) return;
  await queryable.run(sql`
    INSERT INTO ${records} (record_type, record_id, local_date, payload, edited_at, version)
    SELECT value ->> 'recordType', value ->> 'recordId', value ->> '$.payload.localDate',
      value ->> 'payload', value ->> 'editedAt', value ->> 'version'
    FROM json_each(${JSON.stringify(rows)}) WHERE true
    ON CONFLICT (record_type, record_id) DO UPDATE SET
      local_date = excluded.local_date, payload = excluded.payload,
      edited_at = excluded.edited_at, version = excluded.version
    WHERE excluded.version >= ${records.version}`);
}
