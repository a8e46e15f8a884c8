import { randomInt } from 'node:crypto';
import {
  countLinks,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  MAX_PENDING_INVITE_COUNT,
  type LinkSettings,
  type PartnerLink,
} from '@pcos/core';
import { and, eq, lte } from 'drizzle-orm';
import { partnerLinks } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { requireFeature } from '../entitlements';
import { runUserTransaction, type UserScope } from '../records';
import { checkPartnerLimit, listLinks, toPartnerLink, type LinkRow } from './links';
import type { PartnerDependencies } from './partner-dependencies';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

function generateInviteCode(): string {
  const pickCharacter = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Retries with another code when the generated one is taken. */
async function insertLink(
  scope: UserScope,
  settings: LinkSettings,
  expiresAt: number,
): Promise<LinkRow> {
  const [row] = await scope.executor
    .insert(partnerLinks)
    .values({ ...settings, userId: scope.userId, code: generateInviteCode(), expiresAt })
    .onConflictDoNothing({ target: partnerLinks.code })
    .returning();
  return row ?? insertLink(scope, settings, expiresAt);
}

async function deleteExpiredInvites({ executor, userId }: UserScope, now: number): Promise<void> {
  const isExpired = and(eq(partnerLinks.isRedeemed, false), lte(partnerLinks.expiresAt, now));
  await executor.delete(partnerLinks).where(and(eq(partnerLinks.userId, userId), isExpired));
}

export function createInvite(
  { database, clock }: PartnerDependencies,
  ownerId: string,
  settings: LinkSettings,
): Promise<PartnerLink> {
  return runUserTransaction(database, ownerId, async (transaction) => {
    const now = clock.getTime();
    await requireFeature(transaction, now, 'partner_sharing');
    const links = await listLinks(transaction, now);
    checkPartnerLimit(links);
    if (countLinks(links, 'pending') >= MAX_PENDING_INVITE_COUNT) {
      throw new ApiError(
        'invite_limit',
        `The user has ${MAX_PENDING_INVITE_COUNT} pending invites`,
      );
    }

    await deleteExpiredInvites(transaction, now);
    const row = await insertLink(transaction, settings, now + INVITE_LIFETIME_MS);
    return toPartnerLink(row, false, now);
  });
}
