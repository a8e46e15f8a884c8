import type { HealthSample, RecordPayloads, RecordType } from '@pcos/core';
import { RECORD_TABLES, schema, type Executor } from '@pcos/server';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk, sortBy } from 'es-toolkit';
import type { DemoHistory } from './generate-history';
import type { DemoPath } from './generate-path';

const ROWS_PER_STATEMENT = 5000;

interface EncodedRecord {
  recordType: RecordType;
  recordId: string;
  row: Record<string, unknown>;
}

/** Sends one array per column, which is much faster than a parameter per value. */
async function insertRows(
  executor: Executor,
  table: PgTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const casts = columns.map(
    ([key, column]) => sql`${sql.identifier(key)}::${sql.raw(column.getSQLType())}`,
  );
  const aliases = columns.map(([key]) => sql.identifier(key));
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const arrays = columns.map(([key]) => sql`${sql.param(batch.map((row) => row[key]))}::text[]`);
    await executor.execute(sql`
      insert into ${table} ${names}
      select ${sql.join(casts, sql`, `)} from unnest${arrays} as batch ${aliases}
    `);
  }
}

function encodeRecords<Type extends RecordType>(
  userId: string,
  recordType: Type,
  payloads: RecordPayloads[Type][],
): EncodedRecord[] {
  const { encodeRow } = RECORD_TABLES[recordType];
  return payloads.map((payload) => ({
    recordType,
    recordId: payload.id,
    row: encodeRow(userId, payload),
  }));
}

/** Undated records sort first. */
function getRecordDate({ row }: EncodedRecord): string {
  const date = row.localDate ?? row.startDate;
  return typeof date === 'string' ? date : '';
}

/** Stores `history` for a user without records. As in a real account, versions follow the dates. */
export async function insertHistory(
  executor: Executor,
  history: DemoHistory & Partial<DemoPath & { healthSamples: HealthSample[] }>,
  now: number,
): Promise<void> {
  const userId = history.profile.id;
  const unorderedRecords = [
    ...encodeRecords(userId, 'profile', [history.profile]),
    ...encodeRecords(userId, 'supplement', history.supplements),
    ...encodeRecords(userId, 'period', history.periods),
    ...encodeRecords(userId, 'meal', history.meals),
    ...encodeRecords(userId, 'logEntry', history.logEntries),
    ...encodeRecords(userId, 'healthSample', history.healthSamples ?? []),
    ...encodeRecords(userId, 'pathPlan', history.pathPlans ?? []),
    ...encodeRecords(userId, 'pathTask', history.pathTasks ?? []),
  ];
  const records = sortBy(unorderedRecords, [getRecordDate]);

  for (const recordType of new Set(records.map((record) => record.recordType))) {
    const recordsOfType = records.filter((record) => record.recordType === recordType);
    const rows = recordsOfType.map((record) => record.row);
    await insertRows(executor, RECORD_TABLES[recordType].table, rows);
  }
  const editedAt = new Date(now).toISOString();
  const versionRows = records.map(({ recordType, recordId }, index) => {
    return { userId, recordType, recordId, editedAt, version: index + 1, isDeleted: false };
  });
  await insertRows(executor, schema.recordVersions, versionRows);
  await executor
    .update(schema.users)
    .set({ lastVersion: records.length })
    .where(eq(schema.users.id, userId));
}
