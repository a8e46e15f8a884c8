import type { KeyObject } from 'node:crypto';
import type { Clock } from '@pcos/core';
import { CompactEncrypt, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { createIdTokenVerifier } from './id-token-verifier';
import { hashNonce } from './nonces';
import type { IdentityVerifier } from './sign-in-providers';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * 60 * 1000;
const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.string() }),
]);
type TokenResponse = z.infer<typeof tokenResponseSchema>;

export interface AppleConfiguration {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key, from its `.p8` file. */
  privateKey: KeyObject;
  /** 32 bytes that encrypt stored refresh tokens. */
  tokenEncryptionKey: Uint8Array;
}

interface AppleVerifierOptions extends AppleConfiguration {
  /** Where requests are sent. The expected issuer is always APPLE_ORIGIN. */
  origin: string;
  clock: Clock;
}

function createClientSecret(options: AppleVerifierOptions): Promise<string> {
  const now = options.clock.getTime();
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + CLIENT_SECRET_LIFETIME_MS))
    .sign(options.privateKey);
}

async function requestTokens(options: AppleVerifierOptions, code: string): Promise<TokenResponse> {
  const body = new URLSearchParams({
    client_id: options.bundleId,
    client_secret: await createClientSecret(options),
    grant_type: 'authorization_code',
    code,
  });
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(`${options.origin}/auth/token`, { method: 'POST', body, signal });
    return tokenResponseSchema.parse(await response.json());
  } catch (cause) {
    throw new ApiError('service_unavailable', "Apple's token endpoint is unavailable", { cause });
  }
}

async function exchangeCode(
  options: AppleVerifierOptions,
  code: string,
): Promise<{ refreshToken: string; idToken: string }> {
  const response = await requestTokens(options, code);
  if (!('error' in response)) {
    return { refreshToken: response.refresh_token, idToken: response.id_token };
  }
  // Every other error means that this server's Apple configuration is wrong.
  const errorCode =
    response.error === 'invalid_grant' ? 'invalid_credential' : 'service_unavailable';
  throw new ApiError(errorCode, `Apple refused the authorizationCode: ${response.error}`);
}

/** Returns a compact JWE, which jose's `compactDecrypt` reads with the same key. */
function encryptToken(token: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export function createAppleVerifier(options: AppleVerifierOptions): IdentityVerifier<'apple'> {
  const verifyIdToken = createIdTokenVerifier({
    keySetUrl: `${options.origin}/auth/keys`,
    issuers: [APPLE_ORIGIN],
    audience: options.bundleId,
    clock: options.clock,
  });
  return async ({ identityToken, authorizationCode, nonce }) => {
    const claims = await verifyIdToken(identityToken);
    if (claims.nonce !== hashNonce(nonce)) {
      throw new ApiError('invalid_credential', 'The identityToken was issued for another nonce');
    }
    const { refreshToken, idToken } = await exchangeCode(options, authorizationCode);
    if ((await verifyIdToken(idToken)).sub !== claims.sub) {
      throw new ApiError('invalid_credential', 'The authorizationCode belongs to another subject');
    }
    const encryptedRefreshToken = await encryptToken(refreshToken, options.tokenEncryptionKey);
    return { authProvider: 'apple', subject: claims.sub, encryptedRefreshToken };
  };
}
