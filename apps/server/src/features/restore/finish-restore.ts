import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { hashUserId, recordDeletedAccount } from '../../database/deleted-accounts';
import { partnerLinks, sessions, users } from '../../database/schema';
import { deleteAccount } from '../account-deletion';

/** Resolves with the number of accounts that the restore had brought back. */
async function repeatDeletions(database: Database, digests: ReadonlySet<string>): Promise<number> {
  const { executor } = database;
  const allUsers = await executor.select({ id: users.id }).from(users);
  const restoredUsers = allUsers.filter(({ id }) => digests.has(hashUserId(id)));
  for (const { id } of restoredUsers) await deleteAccount(database, id);
  // An account both created and deleted since the backup has no row in `users`.
  for (const digest of digests) await recordDeletedAccount(executor, digest);
  return restoredUsers.length;
}

/**
 * Withdraws the access that a restored database grants again. Sign-outs, revocations and narrowed
 * shares since the backup are unknown, so every session, open invite and share ends. Resolves with
 * the number of accounts that it deleted again.
 */
export async function finishRestore(
  database: Database,
  deletedAccountDigests: ReadonlySet<string>,
): Promise<number> {
  await database.runTransaction(async (executor) => {
    await executor.delete(sessions);
    await executor.delete(partnerLinks).where(eq(partnerLinks.isRedeemed, false));
    await executor.update(partnerLinks).set({ shareFields: [] });
  });
  return repeatDeletions(database, deletedAccountDigests);
}
