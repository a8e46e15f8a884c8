import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import {
  nonceResponseSchema,
  signInResponseSchema,
  type SignInRequest,
  type SignInResponse,
} from '@pcos/core';
import { expect, it, onTestFinished } from 'vitest';
import {
  createTemporaryDirectory,
  dropTestDatabase,
  reserveTestDatabase,
  setUpTestDatabase,
} from '../../test/server';
import { startDevelopmentServer, type DevelopmentServer } from './development-server';

const testDatabase = setUpTestDatabase();

async function startServer(databaseUrl = testDatabase.url): Promise<DevelopmentServer> {
  const photoDirectory = await createTemporaryDirectory();
  const staticDirectory = await createTemporaryDirectory();
  await writeFile(join(staticDirectory, 'index.html'), 'the page');
  await writeFile(join(staticDirectory, 'bundle.js'), 'the bundle');
  const server = await startDevelopmentServer({
    databaseUrl,
    port: 0,
    photoDirectory,
    staticDirectory,
  });
  onTestFinished(server.close);
  return server;
}

function postJson({ url }: DevelopmentServer, path: string, body: object): Promise<Response> {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${url}${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function signIn(server: DevelopmentServer, request: SignInRequest): Promise<SignInResponse> {
  const response = await postJson(server, '/v1/auth/sessions', request);
  return signInResponseSchema.parse(await response.json());
}

it('creates and migrates a missing database', async () => {
  const missingDatabase = reserveTestDatabase();
  onTestFinished(() => dropTestDatabase(missingDatabase));

  const server = await startServer(missingDatabase.url);

  expect(await signIn(server, { provider: 'google', idToken: 'fake:new' })).toMatchObject({
    profile: null,
  });
});

it('explains an unreachable database', async () => {
  const socketServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => void socketServer.close());
  const address = socketServer.address();
  const host = `127.0.0.1:${typeof address === 'object' ? String(address?.port) : address}`;

  await expect(startServer(`postgres://${host}/tracker`)).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${host}. Start it, or set DATABASE_URL`,
  );
});

it('signs in to the same account from the Apple and Google buttons', async () => {
  const server = await startServer();
  const { session } = await signIn(server, { provider: 'google', idToken: 'fake:free' });
  const { nonce } = nonceResponseSchema.parse(
    await (await postJson(server, '/v1/auth/nonce', {})).json(),
  );

  const response = await signIn(server, {
    provider: 'apple',
    identityToken: 'fake:free',
    authorizationCode: 'code',
    nonce,
  });

  expect(response.session.userId).toBe(session.userId);
});

it('signs in with an emailed code', async () => {
  const server = await startServer();
  const email = 'user@example.com';
  await postJson(server, '/v1/auth/email-code', { email });

  const code = server.findEmailCode(email) ?? '';
  const { session } = await signIn(server, { provider: 'email', email, code });

  expect(session.authProvider).toBe('email');
});

it.each([
  { accountName: 'free', entitlements: [] },
  { accountName: 'premium', entitlements: [{ source: 'subscription', status: 'active' }] },
  { accountName: 'legacy', entitlements: [{ source: 'legacy', status: 'active' }] },
])('seeds the demo account $accountName', async ({ accountName, entitlements }) => {
  const server = await startServer();

  const { session, profile } = await signIn(server, {
    provider: 'google',
    idToken: `fake:${accountName}`,
  });

  const headers = { authorization: `Bearer ${session.token}` };
  const response = await fetch(`${server.url}/v1/entitlements`, { headers });
  expect(await response.json()).toMatchObject({ entitlements });
  expect(profile?.recordId).toBe(session.userId);
});

it.each([
  ['/', 'the page'],
  ['/history', 'the page'],
  ['/bundle.js', 'the bundle'],
  ['/missing.js', 'not_found'],
  ['/v1/unknown', 'not_found'],
])('answers %s with %s', async (path, expected) => {
  const { url } = await startServer();

  expect(await (await fetch(`${url}${path}`)).text()).toContain(expected);
});

it('lets another origin read an error response', async () => {
  const { url } = await startServer();

  const response = await fetch(`${url}/v1/entitlements`, {
    headers: { origin: 'http://localhost:8081' },
  });

  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});
