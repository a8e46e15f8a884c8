import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { defineStatement } from '../../database/database';
import { sessions, users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import type { AccountDependencies } from './account-dependencies';
import { verifySessionToken, type SessionReference } from './session-tokens';

const CALLER_DECORATOR = 'caller';
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export interface Caller extends SessionReference {
  /** The user's change counter at authentication, so that an empty sync needs no other query. */
  lastVersion: number;
}

const prepareFindUser = defineStatement((executor) =>
  executor
    .select({ lastVersion: users.lastVersion, sessionId: sessions.id })
    .from(users)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, users.id), eq(sessions.id, sql.placeholder('sessionId'))),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_session_user'),
);

async function authenticateRequest(
  { database, clock, sessionSecret }: AccountDependencies,
  request: FastifyRequest,
): Promise<Caller> {
  const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { userId, sessionId } = await verifySessionToken(sessionSecret, token, clock.getTime());
  const [user] = await prepareFindUser(database.executor).execute({ userId, sessionId });
  if (!user) throw new ApiError('account_deleted', `User ${userId} has been deleted`);
  if (user.sessionId === null) throw new ApiError('unauthorized', 'The session has been revoked');
  return { userId, sessionId, lastVersion: user.lastVersion };
}

/** Available only in routes that are registered under `requireSession`. */
export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>(CALLER_DECORATOR);
}

/** Makes every route of `app` require a session, which is checked before the body is read. */
export function requireSession(app: App, dependencies: AccountDependencies): void {
  const { requestsPerUserPerMinute } = dependencies.rateLimits;
  app.decorateRequest(CALLER_DECORATOR, null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    request.setDecorator(CALLER_DECORATOR, await authenticateRequest(dependencies, request));
  });
  app.addHook(
    'onRequest',
    createRateLimitHook(app, requestsPerUserPerMinute, (request) => getCaller(request).userId),
  );
}
