import { isWritten, planImport, type ImportContent, type PlannedRecord } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Account } from '../../../account/open-account';
import { invalidateRecordQueries } from '../../../account/query-keys';
import type { Queryable } from '../../../storage/local-database';
import { records } from '../../../storage/schema';
import { enqueueWrites } from '../../../sync/outbox';
import { enqueuePhotoUpload } from '../../../sync/photo-queue';
import type { ProgressReporter } from '../task-progress';

const WRITES_PER_BATCH = 1000;
/** The share of the progress bar for copying photos, when there are any. */
const PHOTO_PROGRESS_SHARE = 0.7;

/** Imported writes take the earliest time, so they lose to any edit that this phone has not seen. */
const EARLIEST_TIME_CLOCK = { getTime: () => 0 };

interface ImportRequest {
  content: ImportContent;
  shouldReplaceProfile: boolean;
  createId: () => string;
}

export interface ConfirmedImport extends ImportRequest {
  preview: PlannedRecord[];
}

async function planRequest(
  queryable: Queryable,
  userId: string,
  { content, ...options }: ImportRequest,
): Promise<PlannedRecord[]> {
  const { recordType, recordId, payload } = records;
  const storedRecords = await queryable
    .select({ recordType, recordId, payload })
    .from(records)
    .where(content.kind === 'periods' ? eq(recordType, 'period') : undefined);
  return planImport(content, { ...options, userId, storedRecords });
}

/** Returns what `importContent` would do, and changes nothing. */
export function previewImport(
  { database, session }: Account,
  request: ImportRequest,
): Promise<PlannedRecord[]> {
  return database.read((queryable) => planRequest(queryable, session.userId, request));
}

function listPhotoMealIds(plan: PlannedRecord[]): string[] {
  return plan
    .filter(
      (record) => isWritten(record) && record.recordType === 'meal' && record.payload.hasPhoto,
    )
    .map((record) => record.recordId);
}

/** Plans again inside the transaction, because a sync may have run since the preview. */
function writePlan(
  { database, session }: Account,
  request: ImportRequest,
  reportProgress: ProgressReporter,
): Promise<PlannedRecord[]> {
  return database.write(async (transaction) => {
    const plan = await planRequest(transaction, session.userId, request);
    const writes = plan
      .filter(isWritten)
      .map(({ recordType, recordId, payload }) => ({ recordType, recordId, payload }));
    const batches = chunk(writes, WRITES_PER_BATCH);
    const source = { clock: EARLIEST_TIME_CLOCK, createId: request.createId };
    for (const [index, batch] of batches.entries()) {
      await reportProgress(index / batches.length);
      await enqueueWrites(transaction, batch, source);
    }
    for (const mealId of listPhotoMealIds(plan)) await enqueuePhotoUpload(transaction, mealId);
    return plan;
  });
}

/** Stores the photos, then every record in one transaction. A failure leaves neither. */
export async function importContent(
  account: Account,
  request: ConfirmedImport,
  reportProgress: ProgressReporter,
): Promise<PlannedRecord[]> {
  const { photoFiles, queryClient, requestSync } = account;
  const { content, preview } = request;
  const photos = listPhotoMealIds(preview).flatMap((mealId) => {
    const readPhoto = content.kind === 'archive' && content.photoReadersByMealId.get(mealId);
    return readPhoto ? [{ mealId, readPhoto }] : [];
  });
  const photoShare = photos.length > 0 ? PHOTO_PROGRESS_SHARE : 0;

  let plan: PlannedRecord[];
  try {
    for (const [index, { mealId, readPhoto }] of photos.entries()) {
      await reportProgress((photoShare * index) / photos.length);
      await photoFiles.save(mealId, await readPhoto());
    }
    plan = await writePlan(account, request, (fraction) =>
      reportProgress(photoShare + (1 - photoShare) * fraction),
    );
  } catch (error) {
    await Promise.all(photos.map(({ mealId }) => photoFiles.delete(mealId)));
    throw error;
  }

  await invalidateRecordQueries(queryClient, new Set(plan.map((record) => record.recordType)));
  requestSync();
  return plan;
}
