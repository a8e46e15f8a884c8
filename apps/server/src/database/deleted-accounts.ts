import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import type { Executor } from './database';
import { deletedAccounts } from './schema';

export class MissingUserError extends ApiError {}

export function hashUserId(userId: string): string {
  return hash('sha256', userId);
}

export async function recordDeletedAccount(executor: Executor, digest: string): Promise<void> {
  await executor.insert(deletedAccounts).values({ digest }).onConflictDoNothing();
}

export async function isAccountDeleted(executor: Executor, userId: string): Promise<boolean> {
  const rowCount = await executor.$count(
    deletedAccounts,
    eq(deletedAccounts.digest, hashUserId(userId)),
  );
  return rowCount > 0;
}

/**
 * `account_deleted` makes a phone erase its copy, so it requires a record of the deletion. Without
 * one, a database restore lost the account, and the phone holds its only data.
 */
export async function createMissingUserError(
  executor: Executor,
  userId: string,
): Promise<MissingUserError> {
  return (await isAccountDeleted(executor, userId))
    ? new MissingUserError('account_deleted', `User ${userId} has been deleted`)
    : new MissingUserError('unauthorized', `User ${userId} does not exist`);
}
