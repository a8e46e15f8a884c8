import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  uploadPhoto,
} from '../../../test/server';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rate-limits';

const testDatabase = setUpTestDatabase();

function startLimitedServer(limits: Partial<RateLimits>, trustedProxies?: string[]) {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, ...limits };
  return startTestServer(testDatabase, { rateLimits, trustedProxies });
}

it('reports its health over HTTP', async () => {
  const { url } = await startTestServer(testDatabase);

  const response = await fetch(`${url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

describe('errors', () => {
  it.each([
    ['/v1/unknown', 'not_found'],
    ['/v1/meals/not-a-uuid/photo', 'invalid_request'],
    ['/v1/meals/%zz/photo', 'invalid_request'],
  ])('answers %s with %s', async (url, code) => {
    const user = await signInTestUser(await startTestServer(testDatabase));

    expect(getErrorCode(await user.sendRequest({ method: 'GET', url }))).toBe(code);
  });

  it('does not repeat a malformed body in the response or the log', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const headers = { 'content-type': 'application/json' };
    const body = '{"name": Metformin}';

    const response = await user.sendRequest({ method: 'POST', url: '/v1/sync', headers, body });

    expect(getErrorCode(response)).toBe('invalid_request');
    expect([response.body, ...server.logLines].join()).not.toContain('Metformin');
  });

  it('hides the message of an unexpected error', async () => {
    const google = () => Promise.reject(new Error('Internal detail'));
    const { app } = await startTestServer(testDatabase, { signInProviders: { google } });
    const body = { provider: 'google', idToken: 'token' };

    const response = await app.inject({ method: 'POST', url: '/v1/auth/sessions', body });

    expect(response.json()).toEqual({ code: 'internal_error', message: 'Unexpected server error' });
  });
});

describe('rate limits', () => {
  it('allow a minute of polling every 250 ms', async () => {
    const user = await signInTestUser(await startLimitedServer({}));

    const responses = await Promise.all(range(240).map(() => user.syncRecords()));

    expect(responses).toHaveLength(240);
  });

  it('count the requests of each session separately', async () => {
    const server = await startLimitedServer({ requestsPerSessionPerMinute: 1 });
    const [user, unrelatedUser] = [await signInTestUser(server), await signInTestUser(server)];
    await user.syncRecords();

    const response = await user.sendRequest({ url: '/v1/entitlements' });

    expect(getErrorCode(response)).toBe('rate_limited');
    expect(response.headers).toHaveProperty('retry-after');
    expect(await unrelatedUser.pullRecords()).toEqual([]);
  });

  it('apply to uploads', async () => {
    const user = await signInTestUser(await startLimitedServer({ analysesPerUserPerMinute: 1 }));
    await uploadPhoto(user, crypto.randomUUID());

    expect(getErrorCode(await uploadPhoto(user, crypto.randomUUID()))).toBe('rate_limited');
  });

  it('apply to requests without a session', async () => {
    const { app } = await startLimitedServer({ requestsPerIpPerMinute: 1 });
    await app.inject('/v1/entitlements');

    expect(getErrorCode(await app.inject('/v1/entitlements'))).toBe('rate_limited');
  });

  it.each([
    { trustedProxies: undefined, statusCode: 429 },
    { trustedProxies: ['127.0.0.1'], statusCode: 200 },
  ])(
    'on sign-in answer $statusCode to a new forwarded address when trusting $trustedProxies',
    async ({ trustedProxies, statusCode }) => {
      const { app } = await startLimitedServer({ signInRequestsPerIpPerMinute: 1 }, trustedProxies);
      const requestNonce = (address: string) =>
        app.inject({
          method: 'POST',
          url: '/v1/auth/nonce',
          headers: { 'x-forwarded-for': address },
        });
      await requestNonce('192.0.2.1');

      expect((await requestNonce('192.0.2.2')).statusCode).toBe(statusCode);
    },
  );
});
