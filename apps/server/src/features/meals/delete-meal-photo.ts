import { mealPhotos } from '../../database/schema';
import { enqueueJob } from '../../jobs/job';
import { deleteRecord, runUserTransaction, type UserTransaction } from '../records';
import type { MealDependencies } from './meal-dependencies';
import { REMOVE_PHOTO_JOB } from './meal-jobs';
import { findMealPhoto, getPhotoPath, matchMealPhoto, type MealReference } from './meal-photos';

/** Deletes the photo, features and analysis of a meal. */
export async function deleteMealPhoto(
  transaction: UserTransaction,
  mealId: string,
  now: number,
): Promise<void> {
  const meal = { userId: transaction.userId, mealId };
  const { rowCount } = await transaction.executor.delete(mealPhotos).where(matchMealPhoto(meal));
  if (rowCount !== 0) await deleteRecord(transaction, 'mealAnalysis', mealId, now);
  // Also without a row: an upload whose transaction failed can have left a file.
  await enqueueJob(transaction.executor, REMOVE_PHOTO_JOB, meal);
}

/** Removes the meal's file, unless the meal has been restored and has a photo again. */
export function removeUnusedPhotoFile(
  { database, photoStore }: MealDependencies,
  meal: MealReference,
): Promise<void> {
  return runUserTransaction(database, meal.userId, async (transaction) => {
    const photo = await findMealPhoto(transaction, meal.mealId);
    if (!photo?.photoPath) await photoStore.removePhoto(getPhotoPath(meal));
  });
}
