import { randomUUID } from 'node:crypto';
import type { SyncRequest, SyncResponse } from '@pcos/core';
import type { Executor } from '../../database/database';
import { isInvalidData } from '../../database/database-errors';
import type { SessionReference } from '../accounts';
import { saveRecordAtPosition } from '../records';
import { clampEditedAt, validateSave } from './validate-save';

function ignoreInvalidData(error: unknown): null {
  if (isInvalidData(error)) return null;
  throw error;
}

/**
 * Applies the most common push, one save from a phone that is up to date, in one round trip that
 * also checks the session. In every other case it writes nothing and resolves with `null`.
 */
export async function pushSingleSave(
  executor: Executor,
  { userId, sessionId }: SessionReference,
  request: SyncRequest,
  now: number,
): Promise<SyncResponse | null> {
  const [mutation] = request.mutations;
  if (!mutation || request.mutations.length > 1) return null;
  const scope = { executor, userId };
  const { payload } = await validateSave(scope, mutation, now);
  if (!payload) return null;

  const expectedPosition = {
    lastVersion: request.cursor,
    lastCheckpointId: request.checkpointId ?? null,
  };
  const checkpointId = randomUUID();
  const record = await saveRecordAtPosition(
    { scope, sessionId, mutation, expectedPosition, checkpointId },
    mutation.recordType,
    payload,
    clampEditedAt(mutation, now),
  ).catch(ignoreInvalidData);
  if (!record) return null;

  const { mutationId } = mutation;
  return {
    outcomes: [{ mutationId, status: 'applied', rejectionReason: null, record }],
    changes: [record],
    cursor: record.version,
    hasMoreChanges: false,
    checkpointId,
  };
}
