import {
  countLinks,
  MAX_ACTIVE_PARTNER_COUNT,
  type LinkSettings,
  type PartnerLink,
} from '@pcos/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { partnerFollows, partnerLinks } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { UserScope } from '../records';

export type LinkRow = typeof partnerLinks.$inferSelect;

function getStatus(row: LinkRow, hasFollow: boolean, now: number): PartnerLink['status'] {
  if (row.isRedeemed) return hasFollow ? 'active' : 'ended';
  return now < row.expiresAt ? 'pending' : 'expired';
}

export function toPartnerLink(row: LinkRow, hasFollow: boolean, now: number): PartnerLink {
  const { id, partnerName, ownerName, shareFields, code, expiresAt } = row;
  const status = getStatus(row, hasFollow, now);
  return { id, partnerName, ownerName, shareFields, code, expiresAt, status };
}

/** Returns the owner's links, oldest first. */
export async function listLinks(
  { executor, userId }: UserScope,
  now: number,
): Promise<PartnerLink[]> {
  const rows = await executor
    .select({ link: partnerLinks, followId: partnerFollows.id })
    .from(partnerLinks)
    .leftJoin(partnerFollows, eq(partnerFollows.linkId, partnerLinks.id))
    .where(eq(partnerLinks.userId, userId))
    .orderBy(partnerLinks.expiresAt, partnerLinks.id);
  return rows.map(({ link, followId }) => toPartnerLink(link, followId !== null, now));
}

/** `links` must be read under the lock on the owner's row. */
export function checkPartnerLimit(links: readonly PartnerLink[]): void {
  if (countLinks(links, 'active') < MAX_ACTIVE_PARTNER_COUNT) return;
  throw new ApiError('partner_limit', `The owner has ${MAX_ACTIVE_PARTNER_COUNT} active partners`);
}

function matchLink(userId: string, linkId: string): SQL | undefined {
  return and(eq(partnerLinks.userId, userId), eq(partnerLinks.id, linkId));
}

export async function updateLink(
  { executor, userId }: UserScope,
  linkId: string,
  settings: LinkSettings,
): Promise<void> {
  const { rowCount } = await executor
    .update(partnerLinks)
    .set(settings)
    .where(matchLink(userId, linkId));
  if (rowCount === 0) throw new ApiError('not_found', `The user has no link ${linkId}`);
}

/** Does nothing when the user has no link `linkId`, so that a retry succeeds. */
export async function revokeLink({ executor, userId }: UserScope, linkId: string): Promise<void> {
  await executor.delete(partnerLinks).where(matchLink(userId, linkId));
}
