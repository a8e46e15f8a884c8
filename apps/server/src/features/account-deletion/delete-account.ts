import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { hashUserId, recordDeletedAccount } from '../../database/deleted-accounts';
import { users } from '../../database/schema';
import { enqueueJob, removeUserJobs } from '../../jobs/job';
import { REMOVE_USER_PHOTOS_JOB, REVOKE_APPLE_TOKEN_JOB } from './deletion-jobs';

/**
 * Every row of the user cascades from `users`. Each writer locks that row first, so a write in
 * progress either commits before the deletion or finds no user. Photos and the Apple token are
 * handled by jobs, so that an outage of the photo store or of Apple cannot block a deletion.
 */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    const [user] = await executor
      .delete(users)
      .where(eq(users.id, userId))
      .returning({ encryptedRefreshToken: users.encryptedRefreshToken });
    // A concurrent request deleted the user, and its jobs must stay queued.
    if (!user) return;

    await recordDeletedAccount(executor, hashUserId(userId));
    await removeUserJobs(executor, userId);
    await enqueueJob(executor, REMOVE_USER_PHOTOS_JOB, { userId });
    const { encryptedRefreshToken } = user;
    if (encryptedRefreshToken !== null) {
      await enqueueJob(executor, REVOKE_APPLE_TOKEN_JOB, { userId, encryptedRefreshToken });
    }
  });
}
