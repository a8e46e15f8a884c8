import { and, eq, sql } from 'drizzle-orm';
import { sessions, users } from './schema';

const IS_SESSION_ROW = and(
  eq(sessions.userId, users.id),
  eq(sessions.id, sql.placeholder('sessionId')),
);

/** A condition on a row of `users`: the session `sessionId` has not been revoked. */
export const HAS_SESSION = sql<boolean>`exists (select from ${sessions} where ${IS_SESSION_ROW})`;
