import { createHmac, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@pcos/core';
import { and, eq, gt, isNotNull, lt, lte, sql } from 'drizzle-orm';
import { emailCodes } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { AccountDependencies } from './account-dependencies';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * 60 * 1000;
const REQUEST_WINDOW_MS = 60 * 60 * 1000;

function createDigest(secret: string, ...values: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('hex');
}

/** Returns a new code that replaces any earlier one for `email`. */
export async function issueEmailCode(
  { database: { executor }, clock, sessionSecret, rateLimits }: AccountDependencies,
  email: string,
): Promise<string> {
  const now = clock.getTime();
  const maxRequestCount = rateLimits.emailCodesPerAddressPerHour;
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const emailDigest = createDigest(sessionSecret, email);
  const codeColumns = {
    codeDigest: createDigest(sessionSecret, email, code),
    expiresAt: now + CODE_LIFETIME_MS,
    attemptCount: 0,
    windowEndsAt: now + REQUEST_WINDOW_MS,
  };

  await executor.delete(emailCodes).where(lte(emailCodes.windowEndsAt, now));
  const { rowCount } = await executor
    .insert(emailCodes)
    .values({ emailDigest, requestCount: 1, ...codeColumns })
    .onConflictDoUpdate({
      target: emailCodes.emailDigest,
      set: { requestCount: sql`${emailCodes.requestCount} + 1`, ...codeColumns },
      setWhere: lt(emailCodes.requestCount, maxRequestCount),
    });
  if (rowCount === 0) {
    throw new ApiError('rate_limited', `Exceeded ${maxRequestCount} codes an hour for one address`);
  }
  return code;
}

/** Counts the attempt and uses up a matching code in one statement, so guesses cannot race. */
export async function consumeEmailCode(
  { database: { executor }, clock, sessionSecret }: AccountDependencies,
  email: string,
  code: string,
): Promise<void> {
  const codeDigest = createDigest(sessionSecret, email, code);
  const [attempt] = await executor
    .update(emailCodes)
    .set({
      attemptCount: sql`${emailCodes.attemptCount} + 1`,
      codeDigest: sql`nullif(${emailCodes.codeDigest}, ${codeDigest})`,
    })
    .where(
      and(
        eq(emailCodes.emailDigest, createDigest(sessionSecret, email)),
        isNotNull(emailCodes.codeDigest),
        gt(emailCodes.expiresAt, clock.getTime()),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ isMatch: sql<boolean>`${emailCodes.codeDigest} is null` });
  if (!attempt?.isMatch) {
    throw new ApiError('invalid_credential', 'The code is wrong, expired or has no attempts left');
  }
}
