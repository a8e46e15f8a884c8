import type { Entitlement, EntitlementsResponse } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { entitlements, storeTransactions } from '../../database/schema';
import type { UserScope } from '../records';
import { deriveEntitlements } from './derive-entitlements';

function toEntitlement(row: typeof entitlements.$inferSelect, now: number): Entitlement {
  const { kind, source, status, expiresAt, willRenew } = row;
  const isExpired = expiresAt !== null && expiresAt <= now;
  return isExpired
    ? { kind, source, status: 'expired', expiresAt, willRenew: false }
    : { kind, source, status, expiresAt, willRenew };
}

/** Returns the granted entitlements and those that the user's purchases give at `now`. */
export async function readEntitlements(
  { executor, userId }: UserScope,
  now: number,
): Promise<EntitlementsResponse> {
  const grants = await executor
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId))
    .orderBy(entitlements.kind, entitlements.source);
  const transactions = await executor
    .select()
    .from(storeTransactions)
    .where(eq(storeTransactions.userId, userId));
  const hasHadTrial =
    grants.some((grant) => grant.hasHadTrial) || transactions.some(({ isTrial }) => isTrial);
  return {
    entitlements: [
      ...grants.map((grant) => toEntitlement(grant, now)),
      ...deriveEntitlements(transactions, now),
    ],
    isTrialEligible: !hasHadTrial,
  };
}
