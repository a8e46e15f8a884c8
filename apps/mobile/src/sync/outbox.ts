import { MAX_MUTATIONS_PER_REQUEST, type Clock, type Mutation } from '@pcos/core';
import { asc } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../storage/local-database';
import { matchRecordKey, upsertRecordRows } from '../storage/record-rows';
import { outbox, photoUploads, records, rejections } from '../storage/schema';
import type { RecordWrite } from './record-write';

export interface MutationSource {
  clock: Clock;
  createId: () => string;
}

/** Applies `write` to the working copy and queues it. Must run in a transaction. */
export async function enqueueWrite(
  transaction: Queryable,
  write: RecordWrite,
  { clock, createId }: MutationSource,
): Promise<void> {
  const [stored] = await transaction
    .select({ editedAt: records.editedAt, version: records.version })
    .from(records)
    .where(matchRecordKey(records, write));
  // The working copy includes pending edits, so a slow clock cannot lose to anything seen here.
  const editedAt = Math.max(clock.getTime(), stored?.editedAt ?? 0);

  await upsertRecordRows(transaction, [{ ...write, editedAt, version: stored?.version ?? 0 }]);
  await transaction.insert(outbox).values({ ...write, editedAt, mutationId: createId() });
  await transaction.delete(rejections).where(matchRecordKey(rejections, write));
}

export async function listNextMutations(queryable: Queryable): Promise<Mutation[]> {
  const rows = await queryable
    .select()
    .from(outbox)
    .orderBy(asc(outbox.sequence))
    .limit(MAX_MUTATIONS_PER_REQUEST);
  return rows.map((row) => omit(row, ['sequence']));
}

/** Counts the records with an edit or a photo that exists only on this phone. */
export async function countUnsyncedRecords(queryable: Queryable): Promise<number> {
  const recordIds = await queryable
    .select({ id: outbox.recordId })
    .from(outbox)
    .union(queryable.select({ id: rejections.recordId }).from(rejections))
    .union(queryable.select({ id: photoUploads.mealId }).from(photoUploads));
  return recordIds.length;
}
