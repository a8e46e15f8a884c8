import type { Mutation, RecordPayloads, RecordType, SyncedRecord } from '@pcos/core';
import { recordVersions } from '../../database/schema';
import { encodeMutation } from './mutation-history';
import { RECORD_TABLES } from './record-tables';
import type { UserScope, UserTransaction, WritePosition } from './user-transaction';
import { getWriteStatements, type WriteStatement } from './write-statements';

type UnversionedRecord = Omit<SyncedRecord, 'version'>;

interface MutationAtPosition {
  scope: UserScope;
  sessionId: string;
  mutation: Mutation;
  /** Must precede every query on which the decision to save depends. */
  expectedPosition: WritePosition;
  /** Becomes the user's checkpoint. */
  checkpointId: string;
}

/** `values` holds the placeholders that only some write statements have. */
async function executeWrite(
  statement: WriteStatement,
  { recordType, recordId, editedAt, payload }: UnversionedRecord,
  checkpointId: string,
  values: Record<string, unknown>,
): Promise<SyncedRecord | null> {
  const [written] = await statement.execute({
    recordType,
    recordId,
    checkpointId,
    editedAt: recordVersions.editedAt.mapToDriverValue(editedAt),
    isDeleted: payload === null,
    ...values,
  });
  return written ? { recordType, recordId, editedAt, version: written.version, payload } : null;
}

function requireWritten(record: SyncedRecord | null, userId: string): SyncedRecord {
  if (!record) throw new Error(`Locked user ${userId} has no row`);
  return record;
}

/** Creates or replaces a record, under the user's next version. */
export async function saveRecord<Type extends RecordType>(
  { executor, userId, checkpointId }: UserTransaction,
  recordType: Type,
  payload: RecordPayloads[Type],
  editedAt: number,
): Promise<SyncedRecord> {
  const statement = getWriteStatements(recordType).prepareSave(executor);
  const record = { recordType, recordId: payload.id, editedAt, payload };
  const row = RECORD_TABLES[recordType].encodeRow(userId, payload);
  return requireWritten(await executeWrite(statement, record, checkpointId, row), userId);
}

/** Removes a record's values and leaves a tombstone, under the user's next version. */
export async function deleteRecord(
  { executor, userId, checkpointId }: UserTransaction,
  recordType: RecordType,
  recordId: string,
  editedAt: number,
): Promise<SyncedRecord> {
  const statement = getWriteStatements(recordType).prepareDelete(executor);
  const tombstone = { recordType, recordId, editedAt, payload: null };
  return requireWritten(await executeWrite(statement, tombstone, checkpointId, { userId }), userId);
}

/**
 * Locks the user's row, saves a record and stores `mutation` as applied, in one statement that
 * needs no transaction. Writes nothing, and resolves with `null`, if the session has been revoked,
 * the user is not at `expectedPosition`, or `mutation` is a replay or superseded.
 */
export function saveRecordAtPosition<Type extends RecordType>(
  {
    scope: { executor, userId },
    sessionId,
    mutation,
    expectedPosition,
    checkpointId,
  }: MutationAtPosition,
  recordType: Type,
  payload: RecordPayloads[Type],
  editedAt: number,
): Promise<SyncedRecord | null> {
  const statement = getWriteStatements(recordType).prepareSaveAtPosition(executor);
  const record = { recordType, recordId: payload.id, editedAt, payload };
  const row = RECORD_TABLES[recordType].encodeRow(userId, payload);
  const values = { sessionId, ...expectedPosition, ...encodeMutation(mutation), ...row };
  return executeWrite(statement, record, checkpointId, values);
}
