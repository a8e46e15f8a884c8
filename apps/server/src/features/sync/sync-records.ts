import type { Clock, Mutation, SyncedRecord, SyncRequest, SyncResponse } from '@pcos/core';
import { uniqBy } from 'es-toolkit';
import type { Database } from '../../database/database';
import { isInvalidData } from '../../database/database-errors';
import type { Logger } from '../../logging/logger';
import { checkSession, type SessionReference } from '../accounts';
import {
  findRecords,
  getRecordKey,
  hasLostWrites,
  listChanges,
  readWritePosition,
  runUserTransaction,
  type ChangePage,
  type UserScope,
  type UserTransaction,
} from '../records';
import { processMutation, type MutationContext, type MutationResult } from './process-mutation';
import { pushSingleSave } from './push-single-save';

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}

const RESYNC_RESPONSE: SyncResponse = {
  outcomes: [],
  changes: [],
  cursor: 0,
  hasMoreChanges: true,
  checkpointId: null,
  isResyncRequired: true,
};

/** Needs no query in the usual case, where the phone lacks only the records that it just wrote. */
async function listChangesAfterWrites(
  transaction: UserTransaction,
  cursor: number,
  writtenRecords: SyncedRecord[],
): Promise<ChangePage> {
  const lastVersion = writtenRecords.at(-1)?.version;
  const isMissingOnlyOwnWrites = lastVersion === cursor + writtenRecords.length;
  if (!isMissingOnlyOwnWrites) return listChanges(transaction, cursor);

  const changes = uniqBy(writtenRecords.toReversed(), getRecordKey).toReversed();
  return { changes, cursor: lastVersion, hasMoreChanges: false };
}

/** Returns the current record of each mutation by key, reading only those not in `changes`. */
async function indexCurrentRecords(
  scope: UserScope,
  mutations: Mutation[],
  changes: SyncedRecord[],
): Promise<Map<string, SyncedRecord>> {
  const records = new Map(changes.map((record) => [getRecordKey(record), record]));
  const missingReferences = mutations.filter((mutation) => !records.has(getRecordKey(mutation)));
  for (const record of await findRecords(scope, missingReferences)) {
    records.set(getRecordKey(record), record);
  }
  return records;
}

async function pushAndPull(context: MutationContext, request: SyncRequest): Promise<SyncResponse> {
  const { transaction } = context;
  const { initialPosition } = transaction;
  if (await hasLostWrites(transaction, initialPosition, request)) return RESYNC_RESPONSE;

  const results: (MutationResult & { mutation: Mutation })[] = [];
  for (const mutation of request.mutations) {
    results.push({ mutation, ...(await processMutation(context, mutation)) });
  }

  const writtenRecords = results.flatMap((result) => result.writtenRecord ?? []);
  const page = await listChangesAfterWrites(transaction, request.cursor, writtenRecords);
  const records = await indexCurrentRecords(transaction, request.mutations, page.changes);
  const outcomes = results.map(({ mutation, status, rejectionReason }) => ({
    mutationId: mutation.mutationId,
    status,
    rejectionReason,
    record: records.get(getRecordKey(mutation)) ?? null,
  }));
  const checkpointId =
    writtenRecords.length > 0 ? transaction.checkpointId : initialPosition.lastCheckpointId;
  return { outcomes, ...page, checkpointId };
}

/** A savepoint costs a statement per mutation, so only a batch that needs them is rerun with them. */
async function pushMutations(
  { database, clock, logger }: SyncDependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const runBatch = (hasSavepoints: boolean): Promise<SyncResponse> =>
    runUserTransaction(database, userId, (transaction) =>
      pushAndPull({ transaction, now: clock.getTime(), logger, hasSavepoints }, request),
    );
  try {
    return await runBatch(false);
  } catch (error) {
    if (!isInvalidData(error)) throw error;
    return runBatch(true);
  }
}

async function pullChanges(scope: UserScope, request: SyncRequest): Promise<SyncResponse> {
  const position = await readWritePosition(scope);
  if (await hasLostWrites(scope, position, request)) return RESYNC_RESPONSE;
  const page = await listChanges(scope, request.cursor);
  return { outcomes: [], ...page, checkpointId: position.lastCheckpointId };
}

/** Refuses a revoked `session`. */
export async function syncRecords(
  dependencies: SyncDependencies,
  session: SessionReference,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { database, clock } = dependencies;
  const response = await pushSingleSave(database.executor, session, request, clock.getTime());
  if (response) return response;

  const { lastVersion, lastCheckpointId } = await checkSession(database.executor, session);
  const { userId } = session;
  if (request.mutations.length > 0) return pushMutations(dependencies, userId, request);

  const { cursor, checkpointId = lastCheckpointId } = request;
  const isUpToDate = cursor === lastVersion && checkpointId === lastCheckpointId;
  if (isUpToDate) return { outcomes: [], changes: [], cursor, hasMoreChanges: false, checkpointId };
  return database.readSnapshot((executor) => pullChanges({ executor, userId }, request));
}
