import { expect, it } from 'vitest';
import { buildProfile, buildSaveMutation } from '../../../../../test/factories';
import {
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestServer,
} from '../../../../../test/server';

const testDatabase = setUpTestDatabase();

function signIn({ app }: TestServer, accountName: string) {
  const body = { provider: 'google', idToken: `fake:${accountName}` };
  return app.inject({ method: 'POST', url: '/v1/auth/sessions', body });
}

it('lists only the configured providers', async () => {
  const { app } = await startTestServer(testDatabase);

  const response = await app.inject({ method: 'GET', url: '/v1/auth/options' });

  expect(response.json()).toEqual({ providers: ['apple', 'google'] });
});

it('refuses a provider that is not configured', async () => {
  const server = await startTestServer(testDatabase, { signInProviders: {} });

  expect(getErrorCode(await signIn(server, 'first-time'))).toBe('invalid_request');
});

it('returns no profile to a new user', async () => {
  const server = await startTestServer(testDatabase);

  expect((await signIn(server, 'first-time')).json()).toMatchObject({ profile: null });
});

it('returns the same account and its profile to a returning user', async () => {
  const server = await startTestServer(testDatabase);
  const { userId, pushMutation } = await signInTestUser(server, 'returning');
  const { record } = await pushMutation(buildSaveMutation('profile', buildProfile({ id: userId })));

  const response = await signIn(server, 'returning');

  expect(response.json()).toMatchObject({ session: { userId }, profile: record });
});

it("keeps the user's other sessions on sign-out", async () => {
  const server = await startTestServer(testDatabase);
  const firstDevice = await signInTestUser(server, 'two-devices');
  const secondDevice = await signInTestUser(server, 'two-devices');

  const response = await firstDevice.sendRequest({
    method: 'DELETE',
    url: '/v1/auth/sessions/current',
  });

  expect(response.statusCode).toBe(204);
  expect(await secondDevice.pullRecords()).toEqual([]);
});
