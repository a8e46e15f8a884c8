import { addDays, type CalendarDate } from '../time/calendar-date';
import type { Entitlement } from './entitlement';

export const FREE_HISTORY_DAY_COUNT = 30;
export const FREE_PERIOD_COUNT = 4;

const MEMBER_FEATURES = [
  'full_history',
  'all_discoveries',
  'body_insights',
  'doctor_report',
  'premium_content',
  'partner_sharing',
] as const;

export type PaidFeature = (typeof MEMBER_FEATURES)[number] | 'path';

function listFeatures({ kind, source }: Entitlement): readonly PaidFeature[] {
  switch (kind) {
    case 'partner_pass':
      return ['partner_sharing'];
    case 'path':
      return ['path'];
    case 'lifetime':
      return MEMBER_FEATURES;
    case 'premium':
      return source === 'subscription' ? [...MEMBER_FEATURES, 'path'] : MEMBER_FEATURES;
  }
}

/**
 * Reads `status` and not `expiresAt`: the server derives the status from its clock, and an offline
 * phone keeps the last known one.
 */
export function hasAccess(entitlements: readonly Entitlement[], feature: PaidFeature): boolean {
  return entitlements.some(
    (entitlement) =>
      entitlement.status !== 'expired' && listFeatures(entitlement).includes(feature),
  );
}

/** Returns the earliest date of History and charts that the user may see; `null` for no limit. */
export function getEarliestVisibleDate(
  entitlements: readonly Entitlement[],
  today: CalendarDate,
): CalendarDate | null {
  if (hasAccess(entitlements, 'full_history')) return null;
  return addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}
