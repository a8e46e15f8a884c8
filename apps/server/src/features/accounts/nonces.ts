import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { signInNonces } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { AccountDependencies } from './account-dependencies';

const NONCE_BYTE_COUNT = 32;
const NONCE_LIFETIME_MS = 10 * 60 * 1000;

/** Returns the SHA-256 hex digest, which is also the `nonce` claim of Apple's identity token. */
export function hashNonce(nonce: string): string {
  return hash('sha256', nonce);
}

export async function issueNonce({ database, clock }: AccountDependencies): Promise<string> {
  const now = clock.getTime();
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64url');
  await database.executor.delete(signInNonces).where(lte(signInNonces.expiresAt, now));
  await database.executor
    .insert(signInNonces)
    .values({ digest: hashNonce(nonce), expiresAt: now + NONCE_LIFETIME_MS });
  return nonce;
}

export async function consumeNonce(
  { database, clock }: AccountDependencies,
  nonce: string,
): Promise<void> {
  const { rowCount } = await database.executor
    .delete(signInNonces)
    .where(
      and(eq(signInNonces.digest, hashNonce(nonce)), gt(signInNonces.expiresAt, clock.getTime())),
    );
  if (rowCount === 0) {
    throw new ApiError('invalid_credential', 'The nonce is unknown, expired or already used');
  }
}
