import type { Clock } from '@pcos/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../../http/api-error';

const CLOCK_TOLERANCE_SECONDS = 30;

interface IdTokenRequirements {
  keySetUrl: string;
  issuers: string[];
  audience: string;
  clock: Clock;
}

type IdTokenVerifier = (token: string) => Promise<JWTPayload & { sub: string }>;

/** jose caches the keys, and fetches them again for an unknown `kid`. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    resolveKey(header, token).catch((cause: unknown) => {
      const isTokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenAtFault) throw cause;
      throw new ApiError('service_unavailable', `Could not fetch ${keySetUrl}`, { cause });
    });
}

/** Returns a function that checks a token's signature, issuer, audience and expiry. */
export function createIdTokenVerifier(requirements: IdTokenRequirements): IdTokenVerifier {
  const { keySetUrl, issuers, audience, clock } = requirements;
  const resolveKey = createKeyResolver(keySetUrl);
  return async (token) => {
    const { payload } = await jwtVerify(token, resolveKey, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience,
      requiredClaims: ['exp'],
      currentDate: new Date(clock.getTime()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('invalid_credential', `Invalid ID token: ${error.message}`);
    });
    if (!payload.sub) throw new ApiError('invalid_credential', 'The ID token has no "sub" claim');
    return { ...payload, sub: payload.sub };
  };
}
