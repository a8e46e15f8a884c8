import { writableRecordTypeSchema } from '@pcos/core';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { PhotoFiles } from '../services/photo-files';
import type { LocalDatabase, Queryable } from '../storage/local-database';
import { readLocalValue, writeLocalValue, type LocalValue } from '../storage/local-values';
import { outbox, records } from '../storage/schema';
import { enqueuePhotoUpload } from './photo-queue';

const IS_RESYNCING: LocalValue<boolean> = {
  key: 'isResyncing',
  schema: z.boolean(),
  defaultValue: false,
};

/** A version 4 UUID per row, so that tens of thousands of records never leave SQLite. */
const RANDOM_UUID = sql`lower(printf('%s-%s-4%.3s-8%.3s-%s', hex(randomblob(4)),
  hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

/**
 * Queues every acknowledged record and tombstone again, with its original `editedAt`, for a server
 * that has lost writes. Must run in a transaction.
 */
export async function startResync(transaction: Queryable): Promise<void> {
  // Negative sequences precede the pending edits. Tombstones come first, then records in the order
  // of their versions, so that a period is not judged against one that it replaced.
  await transaction.run(sql`
    INSERT INTO ${outbox} (sequence, mutation_id, record_type, record_id, edited_at, payload)
    SELECT (SELECT min(0, coalesce(min(sequence), 0)) FROM ${outbox})
        - row_number() OVER (ORDER BY payload IS NULL, version DESC),
      ${RANDOM_UUID}, record_type, record_id, edited_at, payload
    FROM ${records}
    WHERE ${inArray(records.recordType, writableRecordTypeSchema.options)}
      AND (record_type, record_id) NOT IN (SELECT record_type, record_id FROM ${outbox})`);
  // The server reuses the lost versions, and a stored one would hide a lower one.
  await transaction.update(records).set({ version: 0 });
  await writeLocalValue(transaction, IS_RESYNCING, true);
}

async function listServerRecordIds(queryable: Queryable, recordType: string): Promise<string[]> {
  const rows = await queryable
    .select({ id: records.recordId })
    .from(records)
    .where(
      and(eq(records.recordType, recordType), isNotNull(records.payload), gt(records.version, 0)),
    );
  return rows.map((row) => row.id);
}

/**
 * Ends a resync by queueing the photos that this phone holds and the server lacks. Call it when
 * nothing is left to push or pull. Resolves with whether a resync was in progress.
 */
export async function finishResync(
  database: LocalDatabase,
  photoFiles: PhotoFiles,
): Promise<boolean> {
  if (!(await database.read((queryable) => readLocalValue(queryable, IS_RESYNCING)))) return false;
  const fileMealIds = new Set(await photoFiles.listMealIds());
  await database.write(async (transaction) => {
    // The server stores a photo and its analysis record in one transaction.
    const mealIdsWithoutPhoto = difference(
      await listServerRecordIds(transaction, 'meal'),
      await listServerRecordIds(transaction, 'mealAnalysis'),
    );
    for (const mealId of mealIdsWithoutPhoto) {
      if (fileMealIds.has(mealId)) await enqueuePhotoUpload(transaction, mealId);
    }
    await writeLocalValue(transaction, IS_RESYNCING, null);
  });
  return true;
}
