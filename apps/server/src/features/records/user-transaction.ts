import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { defineStatement, type Database, type Executor } from '../../database/database';
import { createMissingUserError } from '../../database/deleted-accounts';
import { users } from '../../database/schema';

/** Where, and for which user, a query runs. */
export interface UserScope {
  executor: Executor;
  userId: string;
}

/** The version and checkpoint of a user's latest write. */
export type WritePosition = Pick<typeof users.$inferSelect, 'lastVersion' | 'lastCheckpointId'>;

/** A transaction that holds the lock on the user's row. Every write of synced data requires one. */
export interface UserTransaction extends UserScope {
  /** The position when the lock was acquired. */
  initialPosition: WritePosition;
  /** Becomes the user's checkpoint if the transaction writes a record. */
  checkpointId: string;
}

const POSITION_COLUMNS = {
  lastVersion: users.lastVersion,
  lastCheckpointId: users.lastCheckpointId,
};
const IS_REQUESTED_USER = eq(users.id, sql.placeholder('userId'));

const prepareReadPosition = defineStatement((executor) =>
  executor.select(POSITION_COLUMNS).from(users).where(IS_REQUESTED_USER).prepare('read_position'),
);

const prepareLockUser = defineStatement((executor) =>
  executor
    .select(POSITION_COLUMNS)
    .from(users)
    .where(IS_REQUESTED_USER)
    .for('no key update')
    .prepare('lock_user'),
);

async function requirePosition(
  [position]: WritePosition[],
  { executor, userId }: UserScope,
): Promise<WritePosition> {
  if (!position) throw await createMissingUserError(executor, userId);
  return position;
}

export async function readWritePosition({ executor, userId }: UserScope): Promise<WritePosition> {
  return requirePosition(await prepareReadPosition(executor).execute({ userId }), {
    executor,
    userId,
  });
}

/**
 * The lock makes a user's writes commit in version order, so a cursor never skips a record.
 * Throws a MissingUserError when there is no user `userId`.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  callback: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (executor) => {
    const rows = await prepareLockUser(executor).execute({ userId });
    const initialPosition = await requirePosition(rows, { executor, userId });
    return callback({ executor, userId, initialPosition, checkpointId: randomUUID() });
  });
}
