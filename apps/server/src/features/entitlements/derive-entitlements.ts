import type { Entitlement } from '@pcos/core';
import { groupBy, maxBy, sortBy } from 'es-toolkit';
import type { storeTransactions } from '../../database/schema';

type TransactionRow = typeof storeTransactions.$inferSelect;
type Renewal = Pick<TransactionRow, 'willRenew' | 'graceEndsAt'>;

/** Renewal info that predates the latest period describes a subscription that has since resumed. */
function findRenewal(periods: TransactionRow[], latest: TransactionRow): Renewal {
  const candidates = periods.filter(
    (period) => period === latest || (period.renewalSignedAt ?? 0) >= latest.purchasedAt,
  );
  return maxBy(candidates, (period) => period.renewalSignedAt ?? 0) ?? latest;
}

function deriveEntitlement(latest: TransactionRow, renewal: Renewal, now: number): Entitlement {
  const { kind, source, expiresAt, revokedAt, isUpgraded, isTrial } = latest;
  const { graceEndsAt } = renewal;
  // A subscription renews by default, and an upload from the app carries no renewal info.
  const willRenew = renewal.willRenew ?? true;
  const expired = { kind, source, status: 'expired', willRenew: false } as const;

  if (revokedAt !== null) return { ...expired, expiresAt: revokedAt };
  if (isUpgraded) return { ...expired, expiresAt: latest.signedAt };
  if (expiresAt === null) return { kind, source, status: 'active', expiresAt, willRenew: false };
  if (now < expiresAt) {
    return { kind, source, status: isTrial ? 'trial' : 'active', expiresAt, willRenew };
  }
  if (graceEndsAt !== null && now < graceEndsAt) {
    return { kind, source, status: 'grace', expiresAt: graceEndsAt, willRenew };
  }
  return { ...expired, expiresAt };
}

/** Returns one entitlement per purchase, which its latest billing period decides. */
export function deriveEntitlements(transactions: TransactionRow[], now: number): Entitlement[] {
  const periodsByPurchase = groupBy(
    sortBy(transactions, ['purchasedAt', 'transactionId']),
    ({ environment, originalTransactionId }) => `${environment}:${originalTransactionId}`,
  );
  return Object.values(periodsByPurchase).flatMap((periods) => {
    const latest = periods.at(-1);
    return latest ? [deriveEntitlement(latest, findRenewal(periods, latest), now)] : [];
  });
}
