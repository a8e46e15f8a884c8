import { z } from 'zod';
import { createJobHandler, type Job, type JobHandler } from '../../jobs/job';
import type { AccountDependencies } from '../accounts';
import type { MealDependencies } from '../meals';

const userSchema = z.object({ userId: z.uuid() });
const revocationSchema = userSchema.extend({ encryptedRefreshToken: z.string() });

export const REMOVE_USER_PHOTOS_JOB: Job<z.infer<typeof userSchema>> = {
  name: 'remove_user_photos',
  payloadSchema: userSchema,
};

export const REVOKE_APPLE_TOKEN_JOB: Job<z.infer<typeof revocationSchema>> = {
  name: 'revoke_apple_token',
  payloadSchema: revocationSchema,
};

export function createDeletionJobHandlers({
  photoStore,
  signInProviders: { revokeAppleToken },
}: AccountDependencies & MealDependencies): JobHandler[] {
  return [
    createJobHandler(REMOVE_USER_PHOTOS_JOB, ({ userId }) => photoStore.removeUserPhotos(userId)),
    createJobHandler(REVOKE_APPLE_TOKEN_JOB, async ({ encryptedRefreshToken }) => {
      if (!revokeAppleToken) throw new Error('The APPLE_* variables are not configured');
      await revokeAppleToken(encryptedRefreshToken);
    }),
  ];
}
