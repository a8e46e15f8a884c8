import type { Clock, Mutation, SyncedRecord, SyncRequest, SyncResponse } from '@pcos/core';
import { uniqBy } from 'es-toolkit';
import type { Database } from '../../database/database';
import type { Logger } from '../../logging/logger';
import type { Caller } from '../accounts';
import {
  findRecords,
  getRecordKey,
  listChanges,
  runUserTransaction,
  type ChangePage,
  type UserScope,
  type UserTransaction,
} from '../records';
import { processMutation, type MutationContext, type MutationResult } from './process-mutation';

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}

/** A cursor above the counter means that the database was restored, so the phone starts again. */
function resolveCursor(cursor: number, lastVersion: number): number {
  return cursor > lastVersion ? 0 : cursor;
}

/** Needs no query in the usual case, where the phone lacks only the records that it just wrote. */
async function listChangesAfterWrites(
  transaction: UserTransaction,
  requestCursor: number,
  writtenRecords: SyncedRecord[],
): Promise<ChangePage> {
  const cursor = resolveCursor(requestCursor, transaction.initialVersion);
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
  return { outcomes, ...page };
}

export async function syncRecords(
  { database, clock, logger }: SyncDependencies,
  { userId, lastVersion }: Caller,
  request: SyncRequest,
): Promise<SyncResponse> {
  if (request.mutations.length > 0) {
    return runUserTransaction(database, userId, (transaction) =>
      pushAndPull({ transaction, now: clock.getTime(), logger }, request),
    );
  }

  const cursor = resolveCursor(request.cursor, lastVersion);
  if (cursor === lastVersion) return { outcomes: [], changes: [], cursor, hasMoreChanges: false };
  const page = await database.readSnapshot((executor) => listChanges({ executor, userId }, cursor));
  return { outcomes: [], ...page };
}
