import { generateKeyPairSync, hash, randomBytes } from 'node:crypto';
import { nonceResponseSchema, signInResponseSchema } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { compactDecrypt, jwtVerify, type JWTPayload } from 'jose';
import { expect, it } from 'vitest';
import {
  createTestClock,
  getErrorCode,
  SERVER_START_TIME,
  setUpTestDatabase,
  signIdToken,
  startKeyServer,
  startTestServer,
} from '../../../../../test/server';
import { users } from '../../database/schema';
import { createAppleVerifier } from './apple-verifier';

const testDatabase = setUpTestDatabase();
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const tokenEncryptionKey = randomBytes(32);
const VALID_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'com.example.tracker',
  sub: 'apple-subject',
  exp: SERVER_START_TIME / 1000 + 3600,
};

async function setUpApple() {
  const keyServer = await startKeyServer();
  const tokens = { refresh_token: 'refresh-token', id_token: await signIdToken(VALID_CLAIMS) };
  keyServer.setTokenResponse({ statusCode: 200, body: tokens });
  const apple = createAppleVerifier({
    bundleId: 'com.example.tracker',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey,
    tokenEncryptionKey,
    origin: keyServer.origin,
    clock: createTestClock(),
  });
  const server = await startTestServer(testDatabase, { signInProviders: { apple } });
  const nonceResponse = await server.app.inject({ method: 'POST', url: '/v1/auth/nonce' });
  const issuedNonce = nonceResponseSchema.parse(nonceResponse.json()).nonce;

  const signIn = async (claims: JWTPayload = {}, nonce = issuedNonce) => {
    const allClaims = { ...VALID_CLAIMS, nonce: hash('sha256', nonce), ...claims };
    const identityToken = await signIdToken(allClaims);
    const body = { provider: 'apple', identityToken, authorizationCode: 'code', nonce };
    return server.app.inject({ method: 'POST', url: '/v1/auth/sessions', body });
  };
  return { server, keyServer, signIn };
}

it('stores the refresh token encrypted', async () => {
  const { server, signIn } = await setUpApple();

  const { session } = signInResponseSchema.parse((await signIn()).json());

  const [user] = await server.database.executor
    .select()
    .from(users)
    .where(eq(users.id, session.userId));
  const { plaintext } = await compactDecrypt(user?.encryptedRefreshToken ?? '', tokenEncryptionKey);
  expect(user).toMatchObject({ authProvider: 'apple', subject: 'apple-subject' });
  expect(Buffer.from(plaintext).toString()).toBe('refresh-token');
});

it('exchanges the code with a client secret that the configured key signed', async () => {
  const { keyServer, signIn } = await setUpApple();

  await signIn();

  const [form] = keyServer.tokenRequests;
  const currentDate = new Date(SERVER_START_TIME);
  expect(form).toMatchObject({
    client_id: 'com.example.tracker',
    grant_type: 'authorization_code',
    code: 'code',
  });
  expect(await jwtVerify(form?.client_secret ?? '', publicKey, { currentDate })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'com.example.tracker', aud: 'https://appleid.apple.com' },
  });
});

it.each([
  ['another issuer', { iss: 'https://accounts.google.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['another nonce', { nonce: hash('sha256', 'other') }],
  ['no nonce', { nonce: undefined }],
  ["a subject other than the code's", { sub: 'other-subject' }],
])('refuses a token with %s', async (_name, claims) => {
  const { signIn } = await setUpApple();

  expect(getErrorCode(await signIn(claims))).toBe('invalid_credential');
});

it('refuses a nonce that the server did not issue', async () => {
  const { signIn } = await setUpApple();

  expect(getErrorCode(await signIn({}, 'chosen-by-the-client'))).toBe('invalid_credential');
});

it('refuses a nonce that has been used', async () => {
  const { signIn } = await setUpApple();
  await signIn();

  expect(getErrorCode(await signIn())).toBe('invalid_credential');
});

it('refuses a nonce after 10 minutes', async () => {
  const { server, signIn } = await setUpApple();
  server.clock.advanceTime(10 * 60 * 1000);

  expect(getErrorCode(await signIn())).toBe('invalid_credential');
});

it.each([
  { statusCode: 400, body: { error: 'invalid_grant' }, expected: 'invalid_credential' },
  { statusCode: 400, body: { error: 'invalid_client' }, expected: 'service_unavailable' },
  { statusCode: 502, body: {}, expected: 'service_unavailable' },
])('gives $expected when the token endpoint answers $body', async ({ expected, ...response }) => {
  const { keyServer, signIn } = await setUpApple();
  keyServer.setTokenResponse(response);

  expect(getErrorCode(await signIn())).toBe(expected);
});
