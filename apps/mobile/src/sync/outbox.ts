import { MAX_MUTATIONS_PER_REQUEST, type Clock, type Mutation } from '@pcos/core';
import { asc, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../storage/local-database';
import { matchRecordKeys, serializeKey, upsertRecordRows } from '../storage/record-rows';
import { outbox, photoUploads, records, rejections } from '../storage/schema';
import type { RecordWrite } from './record-write';

export interface MutationSource {
  clock: Clock;
  createId: () => string;
}

/** Applies `writes` to the working copy and queues them in order. Must run in a transaction. */
export async function enqueueWrites(
  transaction: Queryable,
  writes: RecordWrite[],
  { clock, createId }: MutationSource,
): Promise<void> {
  const { recordType, recordId, editedAt, version } = records;
  const storedRows = await transaction
    .select({ recordType, recordId, editedAt, version })
    .from(records)
    .where(matchRecordKeys(records, writes));
  const storedRowsByKey = new Map(storedRows.map((row) => [serializeKey(row), row]));
  const now = clock.getTime();
  const rows = writes.map((write) => {
    const stored = storedRowsByKey.get(serializeKey(write));
    return {
      ...write,
      mutationId: createId(),
      // The working copy includes pending edits, so a slow clock cannot lose to anything seen here.
      editedAt: Math.max(now, stored?.editedAt ?? 0),
      version: stored?.version ?? 0,
    };
  });

  await upsertRecordRows(transaction, rows);
  await transaction.run(sql`
    INSERT INTO ${outbox} (mutation_id, record_type, record_id, edited_at, payload)
    SELECT value ->> 'mutationId', value ->> 'recordType', value ->> 'recordId',
      value ->> 'editedAt', value ->> 'payload'
    FROM json_each(${JSON.stringify(rows)}) ORDER BY key`);
  await transaction.delete(rejections).where(matchRecordKeys(rejections, writes));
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
