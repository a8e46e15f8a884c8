import { countDaysBetween, createEntryTime, type CalendarDate, type Entitlement } from '@pcos/core';
import { compact } from 'es-toolkit';
import type { Formatter } from '../../format/formatter';
import { getEntitlementTitle, selectListedEntitlements } from './describe-entitlement';

/** A notice shows this many days before a trial ends, and as many after access has ended. */
const NOTICE_DAY_COUNT = 3;

interface SubscriptionNoticeText {
  status: Entitlement['status'];
  message: string;
}

function describeChange(
  entitlement: Entitlement,
  today: CalendarDate,
  { formatDate }: Formatter,
): string | null {
  const { status, expiresAt, willRenew } = entitlement;
  if (expiresAt === null) return null;
  const endDate = createEntryTime(expiresAt).localDate;
  const isNearEnd = Math.abs(countDaysBetween(today, endDate)) <= NOTICE_DAY_COUNT;
  const date = formatDate(endDate, 'long');
  const title = getEntitlementTitle(entitlement);

  if (status === 'grace') {
    return `Your payment didn't go through. Update it by ${date} to keep ${title}.`;
  }
  // An offline phone still holds the trial after its end, and a refund expires before its date.
  if (status === 'trial' && isNearEnd && today <= endDate) {
    const outcome = willRenew ? 'Your subscription starts then.' : "It won't renew.";
    return `Your free trial ends on ${date}. ${outcome}`;
  }
  if (status === 'expired' && isNearEnd && today >= endDate) {
    return `${title} ended on ${date}. Everything you logged is kept.`;
  }
  return null;
}

/** Returns the coming charge, failed payment or recent loss of access, if there is one. */
export function describeSubscriptionNotice(
  entitlements: Entitlement[],
  today: CalendarDate,
  formatter: Formatter,
): SubscriptionNoticeText | undefined {
  const notices = selectListedEntitlements(entitlements).map((entitlement) => {
    const message = describeChange(entitlement, today, formatter);
    return message === null ? null : { status: entitlement.status, message };
  });
  return compact(notices)[0];
}
