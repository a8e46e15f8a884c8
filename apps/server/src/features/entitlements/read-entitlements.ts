import type { Entitlement, EntitlementsResponse } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { entitlements } from '../../database/schema';
import type { UserScope } from '../records';

function toEntitlement(row: typeof entitlements.$inferSelect, now: number): Entitlement {
  const { kind, source, status, expiresAt, willRenew } = row;
  const isExpired = expiresAt !== null && expiresAt <= now;
  return isExpired
    ? { kind, source, status: 'expired', expiresAt, willRenew: false }
    : { kind, source, status, expiresAt, willRenew };
}

export async function readEntitlements(
  { executor, userId }: UserScope,
  now: number,
): Promise<EntitlementsResponse> {
  const rows = await executor
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId))
    .orderBy(entitlements.kind, entitlements.source);
  return {
    entitlements: rows.map((row) => toEntitlement(row, now)),
    isTrialEligible: !rows.some((row) => row.hasHadTrial),
  };
}
