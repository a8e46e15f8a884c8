import { createEntryTime, formatInviteCode, getInvitePath, type PartnerLink } from '@pcos/core';
import type { Formatter } from '../../format/formatter';
import { describeShareFields } from './share-field-labels';

export function formatExpiryDate(link: PartnerLink, { formatDate }: Formatter): string {
  return formatDate(createEntryTime(link.expiresAt).localDate, 'long');
}

export function describeLink(link: PartnerLink, canShare: boolean, formatter: Formatter): string {
  if (link.status === 'ended') return 'Access ended';
  if (link.status === 'expired') return 'Invite expired';
  if (!canShare) return 'On hold, and sees nothing';
  if (link.status === 'pending') return `Invite expires ${formatExpiryDate(link, formatter)}`;
  return describeShareFields(link.shareFields);
}

export function createInviteMessage({ ownerName, code }: PartnerLink, apiUrl: string): string {
  return [
    `${ownerName} has invited you to follow along in PCOS Tracker.`,
    `Open ${apiUrl}${getInvitePath(code)}`,
    `or enter the code ${formatInviteCode(code)}`,
  ].join('\n');
}
