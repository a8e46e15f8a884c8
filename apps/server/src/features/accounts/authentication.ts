import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { defineStatement, type Executor } from '../../database/database';
import { sessions, users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import type { AccountDependencies } from './account-dependencies';
import { createMissingUserError } from './deleted-accounts';
import { createSessionTokenVerifier, type SessionReference } from './session-tokens';

const CALLER_DECORATOR = 'caller';
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export interface Caller extends SessionReference {
  /** The user's change counter at authentication, so that an empty sync needs no other query. */
  lastVersion: number;
  lastCheckpointId: string | null;
}

const prepareFindUser = defineStatement((executor) =>
  executor
    .select({
      lastVersion: users.lastVersion,
      lastCheckpointId: users.lastCheckpointId,
      sessionId: sessions.id,
    })
    .from(users)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, users.id), eq(sessions.id, sql.placeholder('sessionId'))),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_session_user'),
);

function readBearerToken(request: FastifyRequest): string {
  return BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

async function loadCaller(
  executor: Executor,
  { userId, sessionId }: SessionReference,
): Promise<Caller> {
  const [user] = await prepareFindUser(executor).execute({ userId, sessionId });
  if (!user) throw await createMissingUserError(executor, userId);
  if (user.sessionId === null) throw new ApiError('unauthorized', 'The session has been revoked');
  return { ...user, userId, sessionId };
}

/** Available only in routes that are registered under `requireSession`. */
export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>(CALLER_DECORATOR);
}

/** Makes every route of `app` require a session, which is checked before the body is read. */
export function requireSession(app: App, dependencies: AccountDependencies): void {
  const { database, clock, sessionSecret, rateLimits } = dependencies;
  const verifyToken = createSessionTokenVerifier(sessionSecret);
  app.decorateRequest(CALLER_DECORATOR, null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const session = await verifyToken(readBearerToken(request), clock.getTime());
    request.setDecorator(CALLER_DECORATOR, await loadCaller(database.executor, session));
  });
  app.addHook(
    'onRequest',
    createRateLimitHook(
      app,
      rateLimits.requestsPerUserPerMinute,
      (request) => getCaller(request).userId,
    ),
  );
}
