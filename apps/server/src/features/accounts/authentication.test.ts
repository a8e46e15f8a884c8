import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestServer,
} from '../../../../../test/server';
import { listRoutes } from '../../../../../test/server/open-api-routes';
import { users } from '../../database/schema';

const DAY_MS = 24 * 60 * 60 * 1000;
const testDatabase = setUpTestDatabase();

/** Requests every route that OpenAPI does not mark as public. Returns the distinct error codes. */
async function requestProtectedRoutes(server: TestServer, token?: string): Promise<string[]> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const routes = (await listRoutes(server)).filter((route) => !route.isPublic);
  const responses = await Promise.all(
    routes.map(({ method, url }) => server.app.inject({ method, url, headers })),
  );
  return uniq(responses.map(getErrorCode));
}

it('publishes only the health check, sign-in and store notifications as public', async () => {
  const routes = await listRoutes(await startTestServer(testDatabase));

  expect(routes.filter((route) => route.isPublic).map((route) => route.url)).toEqual([
    '/health',
    '/v1/auth/options',
    '/v1/auth/nonce',
    '/v1/auth/email-code',
    '/v1/auth/sessions',
    '/v1/app-store/notifications',
  ]);
});

it('refuses a missing token on every protected route', async () => {
  const server = await startTestServer(testDatabase);

  expect(await requestProtectedRoutes(server)).toEqual(['unauthorized']);
});

it('refuses a token of another secret on every protected route', async () => {
  const server = await startTestServer(testDatabase);
  const otherServer = await startTestServer(testDatabase, { sessionSecret: 'x'.repeat(32) });
  const { token } = await signInTestUser(otherServer);

  expect(await requestProtectedRoutes(server, token)).toEqual(['unauthorized']);
});

it('accepts a token after 364 days', async () => {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  server.clock.advanceTime(364 * DAY_MS);

  expect(await user.pullRecords()).toEqual([]);
});

it('refuses a token after 365 days on every protected route', async () => {
  const server = await startTestServer(testDatabase);
  const { token, syncRecords } = await signInTestUser(server);
  await syncRecords();
  server.clock.advanceTime(365 * DAY_MS);

  expect(await requestProtectedRoutes(server, token)).toEqual(['unauthorized']);
});

it('refuses a revoked token on every protected route', async () => {
  const server = await startTestServer(testDatabase);
  const { token, sendRequest } = await signInTestUser(server);
  await sendRequest({ method: 'DELETE', url: '/v1/auth/sessions/current' });

  expect(await requestProtectedRoutes(server, token)).toEqual(['unauthorized']);
});

it('reports a deleted account on every protected route', async () => {
  const server = await startTestServer(testDatabase);
  const { token, sendRequest } = await signInTestUser(server);
  await sendRequest({ method: 'DELETE', url: '/v1/account' });

  expect(await requestProtectedRoutes(server, token)).toEqual(['account_deleted']);
});

it('never reports an account as deleted when the database has only lost it', async () => {
  const server = await startTestServer(testDatabase);
  const { token, userId } = await signInTestUser(server);
  await server.database.executor.delete(users).where(eq(users.id, userId));

  expect(await requestProtectedRoutes(server, token)).toEqual(['unauthorized']);
});
