import { CompactEncrypt } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { APPLE_ORIGIN, postAppleForm, type AppleClientOptions } from './apple-client';
import { createIdTokenVerifier } from './id-token-verifier';
import { hashNonce } from './nonces';
import type { IdentityVerifier } from './sign-in-providers';

const tokenResponseSchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.string() }),
]);
type TokenResponse = z.infer<typeof tokenResponseSchema>;

async function requestTokens(options: AppleClientOptions, code: string): Promise<TokenResponse> {
  try {
    const fields = { grant_type: 'authorization_code', code };
    const response = await postAppleForm(options, '/auth/token', fields);
    return tokenResponseSchema.parse(await response.json());
  } catch (cause) {
    throw new ApiError('service_unavailable', "Apple's token endpoint is unavailable", { cause });
  }
}

async function exchangeCode(
  options: AppleClientOptions,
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

export function createAppleVerifier(options: AppleClientOptions): IdentityVerifier<'apple'> {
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
