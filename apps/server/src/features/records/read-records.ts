import {
  MAX_CHANGES_PER_RESPONSE,
  RECORD_SCHEMAS,
  type RecordPayloads,
  type RecordType,
  type SyncedRecord,
  type SyncResponse,
  type UnparsedPayload,
} from '@pcos/core';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { memoize, uniq } from 'es-toolkit';
import { defineStatement } from '../../database/database';
import { recordVersions } from '../../database/schema';
import { RECORD_TABLES } from './record-tables';
import type { UserScope } from './user-transaction';

export type ChangePage = Pick<SyncResponse, 'changes' | 'cursor' | 'hasMoreChanges'>;

type RecordReference = Pick<SyncedRecord, 'recordType' | 'recordId'>;
type VersionRow = Omit<typeof recordVersions.$inferSelect, 'userId'>;

const VERSION_COLUMNS = {
  recordType: recordVersions.recordType,
  recordId: recordVersions.recordId,
  editedAt: recordVersions.editedAt,
  version: recordVersions.version,
  isDeleted: recordVersions.isDeleted,
};

const prepareListVersions = defineStatement((executor) =>
  executor
    .select(VERSION_COLUMNS)
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.userId, sql.placeholder('userId')),
        gt(recordVersions.version, sql.placeholder('cursor')),
      ),
    )
    .orderBy(recordVersions.version)
    .limit(MAX_CHANGES_PER_RESPONSE + 1)
    .prepare('list_versions'),
);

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

async function listPayloads<Type extends RecordType>(
  { executor, userId }: UserScope,
  recordType: Type,
  recordIds: string[],
): Promise<RecordPayloads[Type][]> {
  const rows = await getListRowsStatement(recordType)(executor).execute({ userId, recordIds });
  // Parsing drops the columns that are not part of the payload.
  return rows.map((row) => RECORD_SCHEMAS[recordType].parse(row));
}

/** Runs one query per record type. */
async function attachPayloads(
  scope: UserScope,
  versionRows: VersionRow[],
): Promise<SyncedRecord[]> {
  const payloads = new Map<string, UnparsedPayload>();
  const liveRows = versionRows.filter((row) => !row.isDeleted);
  for (const recordType of uniq(liveRows.map((row) => row.recordType))) {
    const rowsOfType = liveRows.filter((row) => row.recordType === recordType);
    const recordIds = rowsOfType.map((row) => row.recordId);
    for (const payload of await listPayloads(scope, recordType, recordIds)) {
      payloads.set(getRecordKey({ recordType, recordId: payload.id }), payload);
    }
  }

  return versionRows.map(({ isDeleted, ...record }) => {
    const payload = isDeleted ? null : payloads.get(getRecordKey(record));
    if (payload === undefined) throw new Error(`Live record ${getRecordKey(record)} has no row`);
    return { ...record, payload };
  });
}

/** Returns the payload of a live record, or `null`. */
export async function findRecord<Type extends RecordType>(
  scope: UserScope,
  recordType: Type,
  recordId: string,
): Promise<RecordPayloads[Type] | null> {
  const [payload] = await listPayloads(scope, recordType, [recordId]);
  return payload ?? null;
}

/** Returns the stored records and tombstones among `references`. Needs a lock or a snapshot. */
export async function findRecords(
  scope: UserScope,
  references: RecordReference[],
): Promise<SyncedRecord[]> {
  if (references.length === 0) return [];
  const recordIds = references.map((reference) => reference.recordId);
  const rows = await scope.executor
    .select(VERSION_COLUMNS)
    .from(recordVersions)
    .where(
      and(eq(recordVersions.userId, scope.userId), inArray(recordVersions.recordId, recordIds)),
    );
  const keys = new Set(references.map(getRecordKey));
  const matchingRows = rows.filter((row) => keys.has(getRecordKey(row)));
  return attachPayloads(scope, matchingRows);
}

/** Returns one page of the records above `cursor`. Needs a lock or a snapshot. */
export async function listChanges(scope: UserScope, cursor: number): Promise<ChangePage> {
  const rows = await prepareListVersions(scope.executor).execute({ userId: scope.userId, cursor });
  const pageRows = rows.slice(0, MAX_CHANGES_PER_RESPONSE);
  return {
    changes: await attachPayloads(scope, pageRows),
    cursor: pageRows.at(-1)?.version ?? cursor,
    hasMoreChanges: rows.length > pageRows.length,
  };
}
