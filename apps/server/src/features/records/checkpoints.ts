import type { SyncRequest } from '@pcos/core';
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement } from '../../database/database';
import { checkpoints } from '../../database/schema';
import type { UserScope, WritePosition } from './user-transaction';

const prepareFindCheckpoint = defineStatement((executor) =>
  executor
    .select({ id: checkpoints.id })
    .from(checkpoints)
    .where(
      and(
        eq(checkpoints.userId, sql.placeholder('userId')),
        eq(checkpoints.id, sql.placeholder('checkpointId')),
      ),
    )
    .prepare('find_checkpoint'),
);

/** Returns whether the phone that sent `request` has seen writes that the database lacks. */
export async function hasLostWrites(
  { executor, userId }: UserScope,
  position: WritePosition,
  { cursor, checkpointId }: SyncRequest,
): Promise<boolean> {
  if (cursor > position.lastVersion) return true;
  if (!checkpointId || checkpointId === position.lastCheckpointId) return false;
  const rows = await prepareFindCheckpoint(executor).execute({ userId, checkpointId });
  return rows.length === 0;
}
