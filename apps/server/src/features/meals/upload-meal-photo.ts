import { hash } from 'node:crypto';
import { mealPhotos } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { findRecord, runUserTransaction, saveRecord } from '../records';
import { createFailedAnalysis, startAttempt } from './analysis-attempts';
import type { MealDependencies } from './meal-dependencies';
import { REMOVE_PHOTO_JOB } from './meal-jobs';
import { findMealPhoto, getPhotoPath, type MealReference } from './meal-photos';
import { normalisePhoto } from './normalise-photo';

/**
 * Stores `upload` as the meal's photo and starts its analysis. Repeating an upload changes nothing;
 * different bytes replace the photo. An unusable upload is recorded as a failed analysis, which
 * every phone sees. One with too many pixels also throws `payload_too_large`.
 */
export async function uploadMealPhoto(
  dependencies: MealDependencies,
  meal: MealReference,
  upload: Buffer,
): Promise<void> {
  const { database, clock, photoStore } = dependencies;
  const { userId, mealId } = meal;
  const uploadDigest = hash('sha256', upload);
  const { jpeg, failureReason } = await normalisePhoto(upload);

  await runUserTransaction(database, userId, async (transaction) => {
    if (!(await findRecord(transaction, 'meal', mealId))) {
      throw new ApiError('not_found', `There is no meal ${mealId}`);
    }
    const storedPhoto = await findMealPhoto(transaction, mealId);
    if (storedPhoto?.uploadDigest === uploadDigest) return;

    const photoPath = getPhotoPath(meal);
    const photo = { uploadDigest, photoPath: jpeg && photoPath, attemptId: null, features: null };
    await transaction.executor
      .insert(mealPhotos)
      .values({ ...meal, ...photo })
      .onConflictDoUpdate({ target: [mealPhotos.userId, mealPhotos.mealId], set: photo });

    if (jpeg) {
      // Written under the user's lock, which orders it with the job that removes the same path.
      await photoStore.writePhoto(photoPath, jpeg);
      await startAttempt(dependencies, transaction, mealId);
    } else {
      const analysis = createFailedAnalysis(mealId, failureReason);
      await saveRecord(transaction, 'mealAnalysis', analysis, clock.getTime());
      if (storedPhoto) await enqueueJob(transaction.executor, REMOVE_PHOTO_JOB, meal);
    }
  });
  if (failureReason === 'photo_too_large') {
    throw new ApiError('payload_too_large', 'The photo exceeds the limit on pixels');
  }
}
