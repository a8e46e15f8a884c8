import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { defineStatement, type Executor } from '../../database/database';
import { createMissingUserError } from '../../database/deleted-accounts';
import { HAS_SESSION } from '../../database/has-session';
import { users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import type { WritePosition } from '../records';
import type { AccountDependencies } from './account-dependencies';
import { createSessionTokenVerifier, type SessionReference } from './session-tokens';

const CALLER_DECORATOR = 'caller';
const BEARER_PATTERN = /^Bearer (\S+)$/i;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The handler itself must refuse a revoked session, which lets it save a round trip. */
    isSessionCheckDeferred?: boolean;
  }
}

const prepareFindUser = defineStatement((executor) =>
  executor
    .select({
      lastVersion: users.lastVersion,
      lastCheckpointId: users.lastCheckpointId,
      hasSession: HAS_SESSION,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_session_user'),
);

function readBearerToken(request: FastifyRequest): string {
  return BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/**
 * Throws if the session has been revoked or its user is missing. Resolves with the user's position,
 * so that an empty sync needs no other query.
 */
export async function checkSession(
  executor: Executor,
  { userId, sessionId }: SessionReference,
): Promise<WritePosition> {
  const [user] = await prepareFindUser(executor).execute({ userId, sessionId });
  if (!user) throw await createMissingUserError(executor, userId);
  if (!user.hasSession) throw new ApiError('unauthorized', 'The session has been revoked');
  return user;
}

/** Available only in routes that are registered under `requireSession`. */
export function getCaller(request: FastifyRequest): SessionReference {
  return request.getDecorator<SessionReference>(CALLER_DECORATOR);
}

/** Makes every route of `app` require a session, which is checked before the body is read. */
export function requireSession(app: App, dependencies: AccountDependencies): void {
  const { database, clock, sessionSecret, rateLimits } = dependencies;
  const verifyToken = createSessionTokenVerifier(sessionSecret);
  // Per session, so that a revoked token cannot use up the limit of its user.
  const enforceRateLimit = createRateLimitHook(
    app,
    rateLimits.requestsPerSessionPerMinute,
    (request) => getCaller(request).sessionId,
  );
  app.decorateRequest(CALLER_DECORATOR, null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const session = await verifyToken(readBearerToken(request), clock.getTime());
    request.setDecorator(CALLER_DECORATOR, session);
    await enforceRateLimit(request, reply);
    if (request.routeOptions.config.isSessionCheckDeferred) return;
    await checkSession(database.executor, session);
  });
}
