import { eq, sql } from 'drizzle-orm';
import { defineStatement, type Database, type Executor } from '../../database/database';
import { users } from '../../database/schema';
import { ApiError } from '../../http/api-error';

/** Where, and for which user, a query runs. */
export interface UserScope {
  executor: Executor;
  userId: string;
}

/** A transaction that holds the lock on the user's row. Every write of synced data requires one. */
export interface UserTransaction extends UserScope {
  /** The user's change counter when the lock was acquired. */
  initialVersion: number;
}

const prepareLockUser = defineStatement((executor) =>
  executor
    .select({ lastVersion: users.lastVersion })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * The lock makes a user's writes commit in version order, so a cursor never skips a record.
 * Throws `account_deleted` when there is no user `userId`.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (executor) => {
    const [user] = await prepareLockUser(executor).execute({ userId });
    if (!user) throw new ApiError('account_deleted', `User ${userId} has been deleted`);
    return callback({ executor, userId, initialVersion: user.lastVersion });
  });
}
