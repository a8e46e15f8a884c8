import type { AnalysisFailureReason, MealAnalysis } from '@pcos/core';
import { and, eq, gt, isNotNull, notInArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hasErrorCode } from '../api/api-error';
import type { PhotoBytes, PhotoFiles } from '../services/photo-files';
import type { LocalDatabase, Queryable } from '../storage/local-database';
import { upsertRecordRows } from '../storage/record-rows';
import { outbox, photoUploads, records, rejections } from '../storage/schema';

export interface PhotoQueueDependencies {
  database: LocalDatabase;
  photoFiles: PhotoFiles;
  uploadPhoto: (mealId: string, bytes: PhotoBytes) => Promise<void>;
}

const IS_LIVE_MEAL = and(eq(records.recordType, 'meal'), isNotNull(records.payload));

export async function enqueuePhotoUpload(transaction: Queryable, mealId: string): Promise<void> {
  await transaction.insert(photoUploads).values({ mealId }).onConflictDoNothing();
}

/** The server accepts a photo only for a meal that it holds, so the meal must sync first. */
export async function listUploadableMealIds(queryable: Queryable): Promise<string[]> {
  const pendingIds = queryable.select({ id: outbox.recordId }).from(outbox);
  const rows = await queryable
    .select({ mealId: photoUploads.mealId })
    .from(photoUploads)
    .crossJoin(records)
    .where(
      and(
        eq(records.recordId, photoUploads.mealId),
        IS_LIVE_MEAL,
        gt(records.version, 0),
        notInArray(photoUploads.mealId, pendingIds),
      ),
    );
  return rows.map((row) => row.mealId);
}

/** Resolves with `null` when the server stored the photo, or with why it never can. */
async function sendPhoto(
  { photoFiles, uploadPhoto }: PhotoQueueDependencies,
  mealId: string,
): Promise<AnalysisFailureReason | null> {
  const bytes = await photoFiles.read(mealId);
  if (bytes === null || bytes.length === 0) return 'unreadable_photo';
  try {
    await uploadPhoto(mealId, bytes);
    return null;
  } catch (error) {
    if (hasErrorCode(error, 'payload_too_large')) return 'photo_too_large';
    throw error;
  }
}

// Version 0, so that any analysis from the server replaces it.
async function storeAnalysisFailure(
  transaction: Queryable,
  id: string,
  failureReason: AnalysisFailureReason,
): Promise<void> {
  const payload: MealAnalysis = {
    id,
    status: 'failed',
    failureReason,
    items: [],
    similarMealId: null,
  };
  await upsertRecordRows(transaction, [
    { recordType: 'mealAnalysis', recordId: id, payload, editedAt: 0, version: 0 },
  ]);
}

/** Uploads one queued photo. It stays queued when this rejects. */
export async function uploadQueuedPhoto(
  dependencies: PhotoQueueDependencies,
  mealId: string,
): Promise<void> {
  const failureReason = await sendPhoto(dependencies, mealId);
  await dependencies.database.write(async (transaction) => {
    if (failureReason) await storeAnalysisFailure(transaction, mealId, failureReason);
    await transaction.delete(photoUploads).where(eq(photoUploads.mealId, mealId));
  });
  if (!failureReason) await dependencies.photoFiles.markEvictable(mealId);
}

/** Looks `mealId` up by primary key, so the cost does not depend on the number of meals. */
function matchOrphan(mealId: SQLWrapper): SQL {
  return sql`${mealId} NOT IN (SELECT ${rejections.recordId} FROM ${rejections})
    AND NOT EXISTS (SELECT 1 FROM ${records} WHERE ${IS_LIVE_MEAL} AND ${records.recordId} = ${mealId})`;
}

/**
 * Removes the photos of deleted meals. Undo needs a photo after its meal's deletion, so this runs
 * when the account opens, before the user can take or delete one.
 */
export async function removeOrphanedPhotos(
  database: LocalDatabase,
  photoFiles: PhotoFiles,
): Promise<void> {
  const fileMealIds = await photoFiles.listMealIds();
  const orphanRows = await database.write(async (transaction) => {
    await transaction.delete(photoUploads).where(matchOrphan(photoUploads.mealId));
    return transaction.values<[string]>(
      sql`SELECT value FROM json_each(${JSON.stringify(fileMealIds)}) WHERE ${matchOrphan(sql`value`)}`,
    );
  });
  await Promise.all(orphanRows.map(([mealId]) => photoFiles.delete(mealId)));
}
