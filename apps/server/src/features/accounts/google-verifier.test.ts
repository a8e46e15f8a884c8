import { signInResponseSchema } from '@pcos/core';
import { UnsecuredJWT, type JWTPayload } from 'jose';
import { expect, it } from 'vitest';
import {
  createTestClock,
  getErrorCode,
  SERVER_START_TIME,
  setUpTestDatabase,
  signIdToken,
  signIdTokenWithOtherKey,
  startKeyServer,
  startTestServer,
} from '../../../../../test/server';
import { createGoogleVerifier } from './google-verifier';

const testDatabase = setUpTestDatabase();
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client-id',
  sub: 'google-subject',
  email: 'user@example.com',
  exp: SERVER_START_TIME / 1000 + 3600,
};

function signToken(claims: JWTPayload = {}): Promise<string> {
  return signIdToken({ ...VALID_CLAIMS, ...claims });
}

async function setUpGoogle() {
  const keyServer = await startKeyServer();
  const google = createGoogleVerifier({
    webClientId: 'web-client-id',
    keySetUrl: keyServer.keySetUrl,
    clock: createTestClock(),
  });
  const { app } = await startTestServer(testDatabase, { signInProviders: { google } });
  const signIn = (idToken: string) =>
    app.inject({ method: 'POST', url: '/v1/auth/sessions', body: { provider: 'google', idToken } });
  return { keyServer, signIn };
}

it.each([
  ['the issuer with a scheme', {}],
  ['the issuer without a scheme', { iss: 'accounts.google.com' }],
  ['a nonce that the app did not choose', { nonce: 'chosen-by-the-sdk' }],
])('accepts a token with %s', async (_name, claims) => {
  const { signIn } = await setUpGoogle();

  const response = await signIn(await signToken(claims));

  expect(response.json()).toMatchObject({ session: { authProvider: 'google' } });
});

it.each([
  ['another issuer', () => signToken({ iss: 'https://issuer.example.com' })],
  ['another audience', () => signToken({ aud: 'other-client-id' })],
  ['a past expiry', () => signToken({ exp: SERVER_START_TIME / 1000 - 60 })],
  ['no expiry', () => signToken({ exp: undefined })],
  ['no subject', () => signToken({ sub: undefined })],
  ['an unknown key ID', () => signIdToken(VALID_CLAIMS, 'unknown-key')],
  ["another key's signature", () => signIdTokenWithOtherKey(VALID_CLAIMS)],
  ['no signature', () => Promise.resolve(new UnsecuredJWT(VALID_CLAIMS).encode())],
  ['no JWT structure', () => Promise.resolve('fake:premium')],
])('refuses a token with %s', async (_name, createToken) => {
  const { signIn } = await setUpGoogle();

  expect(getErrorCode(await signIn(await createToken()))).toBe('invalid_credential');
});

it('keeps two subjects with one email address as separate accounts', async () => {
  const { signIn } = await setUpGoogle();

  const first = signInResponseSchema.parse((await signIn(await signToken({ sub: '1' }))).json());
  const second = signInResponseSchema.parse((await signIn(await signToken({ sub: '2' }))).json());

  expect(second.session.userId).not.toBe(first.session.userId);
});

it('gives service_unavailable when the key server is unreachable', async () => {
  const { keyServer, signIn } = await setUpGoogle();
  await keyServer.close();

  expect(getErrorCode(await signIn(await signToken()))).toBe('service_unavailable');
});
