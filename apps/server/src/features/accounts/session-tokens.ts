import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

const claimsSchema = z.object({ sub: z.uuid(), jti: z.uuid(), exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

export interface SessionReference {
  userId: string;
  sessionId: string;
}

/** Checks the signature and expiry, but not whether the session has been revoked. */
type SessionTokenVerifier = (token: string, now: number) => Promise<SessionReference>;

export function signSessionToken(
  secret: string,
  { userId, sessionId }: SessionReference,
  expiresAt: number,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(new Date(expiresAt))
    .sign(Buffer.from(secret));
}

export function createSessionTokenVerifier(secret: string): SessionTokenVerifier {
  // Checking a signature costs about as much as a query, and a phone sends one token many times.
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT });

  async function verifyClaims(token: string, now: number): Promise<Claims> {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(now) };
    const { payload } = await jwtVerify(token, Buffer.from(secret), options);
    const claims = claimsSchema.parse(payload);
    verifiedClaims.set(token, claims);
    return claims;
  }

  return async (token, now) => {
    const claims = verifiedClaims.get(token) ?? (await verifyClaims(token, now).catch(() => null));
    if (!claims || claims.exp * 1000 <= now) {
      throw new ApiError('unauthorized', 'The Bearer token is missing, invalid or expired');
    }
    return { userId: claims.sub, sessionId: claims.jti };
  };
}
