import type { Mutation, RejectionReason, SyncedRecord } from '@pcos/core';
import { sql } from 'drizzle-orm';
import { findPostgresError, isInvalidData } from '../../database/database-errors';
import type { Logger } from '../../logging/logger';
import {
  claimMutation,
  deleteRecord,
  saveRecord,
  updateOutcome,
  type StoredOutcome,
  type UserTransaction,
} from '../records';
import { RECORD_RULES, REJECTIONS_BY_CONSTRAINT } from './record-rules';
import { clampEditedAt, hasValidRecordId, validateSave } from './validate-save';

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

async function applySave(
  { transaction, now }: MutationContext,
  mutation: Mutation,
): Promise<MutationResult> {
  const { payload, rejectionReason } = await validateSave(transaction, mutation, now);
  if (rejectionReason) return createRejection(rejectionReason);
  const editedAt = clampEditedAt(mutation, now);
  const writtenRecord = await saveRecord(transaction, mutation.recordType, payload, editedAt);
  return { status: 'applied', rejectionReason: null, writtenRecord };
}

async function applyDeletion(
  { transaction, now }: MutationContext,
  mutation: Mutation,
): Promise<MutationResult> {
  if (!hasValidRecordId(mutation)) return createRejection('invalid_payload');
  const { recordType, recordId } = mutation;
  await RECORD_RULES[recordType]?.deleteDependents?.(transaction, recordId, now);
  const editedAt = clampEditedAt(mutation, now);
  const writtenRecord = await deleteRecord(transaction, recordType, recordId, editedAt);
  return { status: 'applied', rejectionReason: null, writtenRecord };
}

function applyMutation(context: MutationContext, mutation: Mutation): Promise<MutationResult> {
  return mutation.payload ? applySave(context, mutation) : applyDeletion(context, mutation);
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
  const { outcome, isSuperseded } = await claimMutation(context.transaction, mutation);
  if (outcome) return outcome;

  const apply = context.hasSavepoints ? applyUnderSavepoint : applyMutation;
  const result: MutationResult = isSuperseded
    ? { status: 'superseded', rejectionReason: null }
    : await apply(context, mutation);
  if (result.status !== 'applied') {
    await updateOutcome(context.transaction, mutation.mutationId, result);
  }
  return result;
}
