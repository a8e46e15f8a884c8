import { webcrypto } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';

const ALGORITHM = 'HS256';

const claimsSchema = z.object({ sub: z.uuid(), jti: z.uuid() });

export interface SessionReference {
  userId: string;
  sessionId: string;
}

// Given raw bytes, jose would import the key again on every request.
const importKey = memoize((secret: string) =>
  webcrypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signSessionToken(
  secret: string,
  { userId, sessionId }: SessionReference,
  expiresAt: number,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(new Date(expiresAt))
    .sign(await importKey(secret));
}

/** Checks the signature and expiry, but not whether the session has been revoked. */
export async function verifySessionToken(
  secret: string,
  token: string,
  now: number,
): Promise<SessionReference> {
  const key = await importKey(secret);
  try {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(now) };
    const { payload } = await jwtVerify(token, key, options);
    const { sub, jti } = claimsSchema.parse(payload);
    return { userId: sub, sessionId: jti };
  } catch {
    throw new ApiError('unauthorized', 'The Bearer token is missing, invalid or expired');
  }
}
