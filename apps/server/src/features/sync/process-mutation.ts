import {
  RECORD_SCHEMAS,
  type Mutation,
  type RecordPayloads,
  type RejectionReason,
  type SyncedRecord,
  type WritableRecordType,
} from '@pcos/core';
import { sql } from 'drizzle-orm';
import { findPostgresError, isInvalidData } from '../../database/database-errors';
import type { Logger } from '../../logging/logger';
import { deleteRecord, saveRecord, type UserTransaction } from '../records';
import { claimMutation, updateOutcome, type StoredOutcome } from './mutation-history';
import { RECORD_RULES, REJECTIONS_BY_CONSTRAINT } from './record-rules';

export interface MutationContext {
  transaction: UserTransaction;
  now: number;
  logger: Logger;
  /** Without savepoints, a value that PostgreSQL refuses aborts the whole transaction. */
  hasSavepoints: boolean;
}

export interface MutationResult extends StoredOutcome {
  writtenRecord?: SyncedRecord;
}

function createRejection(rejectionReason: RejectionReason): MutationResult {
  return { status: 'rejected', rejectionReason };
}

async function applySave<Type extends WritableRecordType>(
  { transaction, now }: MutationContext,
  recordType: Type,
  payload: RecordPayloads[Type],
  editedAt: number,
): Promise<MutationResult> {
  for (const check of RECORD_RULES[recordType]?.checks ?? []) {
    const rejectionReason = await check(transaction, payload, now);
    if (rejectionReason) return createRejection(rejectionReason);
  }
  const writtenRecord = await saveRecord(transaction, recordType, payload, editedAt);
  return { status: 'applied', rejectionReason: null, writtenRecord };
}

async function applyMutation(
  context: MutationContext,
  { recordType, recordId, payload, ...mutation }: Mutation,
): Promise<MutationResult> {
  const { transaction, now } = context;
  // A phone whose clock is fast must not win against edits that are made later.
  const editedAt = Math.min(mutation.editedAt, now);
  // PostgreSQL returns UUIDs in lower case, so any other form would sync back as a second record.
  if (recordId !== recordId.toLowerCase()) return createRejection('invalid_payload');

  if (payload === null) {
    await RECORD_RULES[recordType]?.deleteDependents?.(transaction, recordId, now);
    const writtenRecord = await deleteRecord(transaction, recordType, recordId, editedAt);
    return { status: 'applied', rejectionReason: null, writtenRecord };
  }

  const { data } = RECORD_SCHEMAS[recordType].safeParse(payload);
  if (data?.id !== recordId) return createRejection('invalid_payload');
  return applySave(context, recordType, data, editedAt);
}

/** Turns a database error that the payload caused into a rejection, since a retry would repeat it. */
async function applyUnderSavepoint(
  context: MutationContext,
  mutation: Mutation,
): Promise<MutationResult> {
  const { executor } = context.transaction;
  // The commit releases every savepoint, which saves a round trip per mutation.
  await executor.execute(sql`savepoint mutation`);
  try {
    return await applyMutation(context, mutation);
  } catch (error) {
    if (!isInvalidData(error)) throw error;
    await executor.execute(sql`rollback to savepoint mutation`);

    const constraint = findPostgresError(error)?.constraint ?? '';
    const rejectionReason = REJECTIONS_BY_CONSTRAINT.get(constraint);
    if (rejectionReason) return createRejection(rejectionReason);
    context.logger.error({ err: error }, `PostgreSQL refused a valid ${mutation.recordType}`);
    return createRejection('invalid_payload');
  }
}

/** Applies `mutation` at most once: a replay returns the first outcome and writes nothing. */
export async function processMutation(
  context: MutationContext,
  mutation: Mutation,
): Promise<MutationResult> {
  const { outcome, storedEditedAt } = await claimMutation(context.transaction, mutation);
  if (outcome) return outcome;

  const isSuperseded = storedEditedAt !== null && mutation.editedAt < storedEditedAt;
  const apply = context.hasSavepoints ? applyUnderSavepoint : applyMutation;
  const result: MutationResult = isSuperseded
    ? { status: 'superseded', rejectionReason: null }
    : await apply(context, mutation);
  if (result.status !== 'applied') {
    await updateOutcome(context.transaction, mutation.mutationId, result);
  }
  return result;
}
