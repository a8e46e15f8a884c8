import type { Mutation, SyncedRecord, SyncRequest, SyncResponse } from '@pcos/core';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { LocalDatabase, Queryable } from '../storage/local-database';
import { readLocalValue, writeLocalValue, type LocalValue } from '../storage/local-values';
import {
  matchRecordKey,
  matchRecordKeys,
  serializeKey,
  upsertRecordRows,
  type RecordKey,
} from '../storage/record-rows';
import { outbox, records, rejections } from '../storage/schema';
import { listNextMutations } from './outbox';
import { startResync } from './resync';

export const SYNC_CURSOR: LocalValue<number> = {
  key: 'syncCursor',
  schema: z.int(),
  defaultValue: 0,
};

const SYNC_CHECKPOINT_ID: LocalValue<string | null> = {
  key: 'syncCheckpointId',
  schema: z.uuid(),
  defaultValue: null,
};

export interface ExchangeResult {
  response: SyncResponse;
  /** The record types of every mutation and change in the exchange. */
  recordTypes: Set<string>;
  hasPendingMutations: boolean;
}

/** Reads only among `keys`, because an import can leave tens of thousands in the outbox. */
async function listPendingKeys(queryable: Queryable, keys: RecordKey[]): Promise<Set<string>> {
  const pendingKeys = await queryable
    .selectDistinct({ recordType: outbox.recordType, recordId: outbox.recordId })
    .from(outbox)
    .where(matchRecordKeys(outbox, keys));
  return new Set(pendingKeys.map(serializeKey));
}

async function storeRecords(
  transaction: Queryable,
  mutations: Mutation[],
  { outcomes, changes }: SyncResponse,
): Promise<void> {
  const outcomesById = new Map(outcomes.map((outcome) => [outcome.mutationId, outcome]));
  await transaction.delete(outbox).where(inArray(outbox.mutationId, [...outcomesById.keys()]));

  // A record with a pending edit keeps it. The outcome of that edit brings the server's state.
  const pendingKeys = await listPendingKeys(transaction, [...mutations, ...changes]);
  const isSettled = (key: RecordKey): boolean => !pendingKeys.has(serializeKey(key));
  const serverRecords: SyncedRecord[] = changes.filter(isSettled);

  const lastMutationsByKey = new Map(
    mutations.filter(isSettled).map((mutation) => [serializeKey(mutation), mutation]),
  );
  for (const { mutationId, recordType, recordId, payload } of lastMutationsByKey.values()) {
    const { record, rejectionReason: reason } = outcomesById.get(mutationId) ?? {};
    const key = { recordType, recordId };
    if (reason) {
      // A resync can send a record that already has a rejected edit, which is the later of the two.
      await transaction
        .insert(rejections)
        .values({ ...key, reason, payload })
        .onConflictDoNothing();
    }
    if (record) serverRecords.push(record);
    else await transaction.delete(records).where(matchRecordKey(records, key));
  }

  await upsertRecordRows(transaction, serverRecords);
}

/** Resolves with whether mutations remain in the outbox. */
async function applyResponse(
  transaction: Queryable,
  mutations: Mutation[],
  response: SyncResponse,
): Promise<boolean> {
  if (response.isResyncRequired) await startResync(transaction);
  else await storeRecords(transaction, mutations, response);

  await writeLocalValue(transaction, SYNC_CURSOR, response.cursor);
  await writeLocalValue(transaction, SYNC_CHECKPOINT_ID, response.checkpointId ?? null);
  const nextRows = await transaction.select({ sequence: outbox.sequence }).from(outbox).limit(1);
  return nextRows.length > 0;
}

/** Sends the head of the outbox and stores one page of changes. Calls must not overlap. */
export async function exchangeChanges(
  database: LocalDatabase,
  postSync: (request: SyncRequest) => Promise<SyncResponse>,
): Promise<ExchangeResult> {
  const request = await database.read(async (queryable) => ({
    cursor: await readLocalValue(queryable, SYNC_CURSOR),
    checkpointId: await readLocalValue(queryable, SYNC_CHECKPOINT_ID),
    mutations: await listNextMutations(queryable),
  }));
  const response = await postSync(request);

  const keys = [...request.mutations, ...response.changes];
  const hasChangedState = keys.length > 0 || response.isResyncRequired === true;
  const hasPendingMutations =
    hasChangedState &&
    (await database.write((transaction) =>
      applyResponse(transaction, request.mutations, response),
    ));
  return { response, recordTypes: new Set(keys.map((key) => key.recordType)), hasPendingMutations };
}
