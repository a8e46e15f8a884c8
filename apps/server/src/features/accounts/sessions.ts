import { randomUUID } from 'node:crypto';
import { and, eq, lte } from 'drizzle-orm';
import { sessions } from '../../database/schema';
import type { AccountDependencies } from './account-dependencies';
import { signSessionToken, type SessionReference } from './session-tokens';

const SESSION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns the token of a new session, and deletes the user's expired ones. */
export async function createSession(
  { database: { executor }, clock, sessionSecret }: AccountDependencies,
  userId: string,
): Promise<string> {
  const now = clock.getTime();
  const sessionId = randomUUID();
  const expiresAt = now + SESSION_LIFETIME_MS;
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, now)));
  await executor.insert(sessions).values({ id: sessionId, userId, expiresAt });
  return signSessionToken(sessionSecret, { userId, sessionId }, expiresAt);
}

export async function revokeSession(
  { database: { executor } }: AccountDependencies,
  { userId, sessionId }: SessionReference,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}
