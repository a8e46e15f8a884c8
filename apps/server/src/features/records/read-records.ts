import {
  RECORD_SCHEMAS,
  type RecordPayloads,
  type RecordType,
  type SyncedRecord,
  type UnparsedPayload,
} from '@pcos/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { memoize, uniq } from 'es-toolkit';
import { defineStatement } from '../../database/database';
import { recordVersions } from '../../database/schema';
import { RECORD_TABLES } from './record-tables';
import type { UserScope } from './user-transaction';

type RecordReference = Pick<SyncedRecord, 'recordType' | 'recordId'>;
type VersionRow = typeof recordVersions.$inferSelect;

const getListRowsStatement = memoize((recordType: RecordType) => {
  const { table } = RECORD_TABLES[recordType];
  const isRequested = sql`${table.id} = any(${sql.placeholder('recordIds')})`;
  return defineStatement((executor) =>
    executor
      .select()
      .from(table)
      .where(and(eq(table.userId, sql.placeholder('userId')), isRequested))
      .prepare(`list_${recordType}`),
  );
});

export function getRecordKey({ recordType, recordId }: RecordReference): string {
  return `${recordType}:${recordId}`;
}

/** Parsing drops the columns that are not part of the payload. */
function parseRows<Type extends RecordType>(
  recordType: Type,
  rows: unknown[],
): RecordPayloads[Type][] {
  return rows.map((row) => RECORD_SCHEMAS[recordType].parse(row));
}

async function listPayloadsById<Type extends RecordType>(
  { executor, userId }: UserScope,
  recordType: Type,
  recordIds: string[],
): Promise<RecordPayloads[Type][]> {
  const rows = await getListRowsStatement(recordType)(executor).execute({ userId, recordIds });
  return parseRows(recordType, rows);
}

/** Returns the payloads of one type's live records. `condition` is on the table of that type. */
export async function listPayloads<Type extends RecordType>(
  { executor, userId }: UserScope,
  recordType: Type,
  condition?: SQL,
): Promise<RecordPayloads[Type][]> {
  const { table } = RECORD_TABLES[recordType];
  const rows = await executor
    .select()
    .from(table)
    .where(and(eq(table.userId, userId), condition));
  return parseRows(recordType, rows);
}

/** Runs one query per record type. */
export async function attachPayloads(
  scope: UserScope,
  versionRows: VersionRow[],
): Promise<SyncedRecord[]> {
  const payloads = new Map<string, UnparsedPayload>();
  const liveRows = versionRows.filter((row) => !row.isDeleted);
  for (const recordType of uniq(liveRows.map((row) => row.recordType))) {
    const rowsOfType = liveRows.filter((row) => row.recordType === recordType);
    const recordIds = rowsOfType.map((row) => row.recordId);
    for (const payload of await listPayloadsById(scope, recordType, recordIds)) {
      payloads.set(getRecordKey({ recordType, recordId: payload.id }), payload);
    }
  }

  return versionRows.map((row) => {
    const { recordType, recordId, editedAt, version, isDeleted } = row;
    const payload = isDeleted ? null : payloads.get(getRecordKey(row));
    if (payload === undefined) throw new Error(`Live record ${getRecordKey(row)} has no row`);
    return { recordType, recordId, editedAt, version, payload };
  });
}

/** Returns the records and tombstones whose row of `record_versions` meets `condition`. */
export async function listRecordsWhere(
  scope: UserScope,
  condition: SQL | undefined,
): Promise<SyncedRecord[]> {
  const rows = await scope.executor
    .select()
    .from(recordVersions)
    .where(and(eq(recordVersions.userId, scope.userId), condition))
    .orderBy(recordVersions.version);
  return attachPayloads(scope, rows);
}

/** Returns the payload of a live record, or `null`. */
export async function findRecord<Type extends RecordType>(
  scope: UserScope,
  recordType: Type,
  recordId: string,
): Promise<RecordPayloads[Type] | null> {
  const [payload] = await listPayloadsById(scope, recordType, [recordId]);
  return payload ?? null;
}

/** Returns the stored records and tombstones among `references`. Needs a lock or a snapshot. */
export async function findRecords(
  scope: UserScope,
  references: RecordReference[],
): Promise<SyncedRecord[]> {
  if (references.length === 0) return [];
  const recordIds = references.map((reference) => reference.recordId);
  const records = await listRecordsWhere(scope, inArray(recordVersions.recordId, recordIds));
  const keys = new Set(references.map(getRecordKey));
  return records.filter((record) => keys.has(getRecordKey(record)));
}
