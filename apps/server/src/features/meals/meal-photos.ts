import { and, eq, type SQL } from 'drizzle-orm';
import { mealPhotos } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { MealDependencies } from './meal-dependencies';
import type { UserScope } from '../records';

export interface MealReference {
  userId: string;
  mealId: string;
}

type MealPhoto = Pick<typeof mealPhotos.$inferSelect, 'uploadDigest' | 'photoPath' | 'attemptId'>;

/** One path per meal, so that repeating an interrupted upload leaves no orphaned file. */
export function getPhotoPath({ userId, mealId }: MealReference): string {
  return `${userId}/${mealId}.jpg`;
}

export function matchMealPhoto({ userId, mealId }: MealReference): SQL | undefined {
  return and(eq(mealPhotos.userId, userId), eq(mealPhotos.mealId, mealId));
}

export function createPhotoNotFoundError(mealId: string): ApiError {
  return new ApiError('not_found', `Meal ${mealId} has no stored photo`);
}

export async function findMealPhoto(
  { executor, userId }: UserScope,
  mealId: string,
): Promise<MealPhoto | null> {
  const { uploadDigest, photoPath, attemptId } = mealPhotos;
  const [photo] = await executor
    .select({ uploadDigest, photoPath, attemptId })
    .from(mealPhotos)
    .where(matchMealPhoto({ userId, mealId }));
  return photo ?? null;
}

/** Returns the stored JPEG. Throws `not_found` when the meal has none. */
export async function readMealPhoto(
  { database, photoStore }: MealDependencies,
  { userId, mealId }: MealReference,
): Promise<Buffer> {
  const photo = await findMealPhoto({ executor: database.executor, userId }, mealId);
  const jpeg = photo?.photoPath ? await photoStore.readPhoto(photo.photoPath) : null;
  if (!jpeg) throw createPhotoNotFoundError(mealId);
  return jpeg;
}
