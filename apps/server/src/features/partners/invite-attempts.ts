import { and, eq, lt, lte, sql } from 'drizzle-orm';
import { inviteAttempts } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { UserScope } from '../records';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = 60 * 60 * 1000;

/** Checks and counts an attempt in one statement, so that simultaneous guesses cannot race. */
export async function countInviteAttempt(
  { executor, userId }: UserScope,
  now: number,
): Promise<void> {
  await executor
    .delete(inviteAttempts)
    .where(and(eq(inviteAttempts.userId, userId), lte(inviteAttempts.windowEndsAt, now)));
  const { rowCount } = await executor
    .insert(inviteAttempts)
    .values({ userId, attemptCount: 1, windowEndsAt: now + ATTEMPT_WINDOW_MS })
    .onConflictDoUpdate({
      target: inviteAttempts.userId,
      set: { attemptCount: sql`${inviteAttempts.attemptCount} + 1` },
      setWhere: lt(inviteAttempts.attemptCount, MAX_ATTEMPT_COUNT),
    });
  if (rowCount === 0) {
    throw new ApiError('rate_limited', `Exceeded ${MAX_ATTEMPT_COUNT} invite codes an hour`);
  }
}
