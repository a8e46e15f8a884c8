import { createEntryTime, type Entitlement } from '@pcos/core';
import { maxBy, orderBy, uniqBy } from 'es-toolkit';
import type { Formatter } from '../../format/formatter';

const KIND_TITLES: Record<Entitlement['kind'], string> = {
  premium: 'Premium',
  partner_pass: 'Partner Pass',
  path: 'Path',
  lifetime: 'Lifetime membership',
};

export function getEntitlementTitle({ kind, source }: Entitlement): string {
  return kind === 'premium' && source !== 'subscription' ? 'Earlier membership' : KIND_TITLES[kind];
}

export function describeEntitlement(entitlement: Entitlement, { formatDate }: Formatter): string {
  const { status, expiresAt, willRenew } = entitlement;
  if (expiresAt === null) return status === 'expired' ? 'Ended' : 'No end date';
  const date = formatDate(createEntryTime(expiresAt).localDate, 'longWithYear');
  switch (status) {
    case 'trial':
      return `Free trial until ${date}, ${willRenew ? 'then renews' : "and won't renew"}`;
    case 'active':
      return willRenew ? `Renews on ${date}` : `Ends on ${date}`;
    case 'grace':
      return `Your payment didn't go through. Update it by ${date} to keep access.`;
    case 'expired':
      return `Ended on ${date}. All your data is kept.`;
  }
}

/** Returns the current entitlements, one per title; without any, the one that ended last. */
export function selectListedEntitlements(entitlements: Entitlement[]): Entitlement[] {
  const getEndTime = ({ expiresAt }: Entitlement): number => expiresAt ?? Infinity;
  const current = entitlements.filter(({ status }) => status !== 'expired');
  if (current.length > 0) {
    return uniqBy(orderBy(current, [getEndTime], ['desc']), getEntitlementTitle);
  }
  const lastEnded = maxBy(entitlements, getEndTime);
  return lastEnded ? [lastEnded] : [];
}
