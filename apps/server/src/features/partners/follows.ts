import { buildSharedData, type Follow, type PartnerView } from '@pcos/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { partnerFollows, partnerLinks } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { UserScope } from '../records';
import type { LinkRow } from './links';
import { readOwnerRecords } from './owner-records';
import { hasSharingAccess } from './sharing-access';

interface FollowRow {
  id: string;
  /** `null` after a revocation or the deletion of the owner's account. */
  link: LinkRow | null;
}

/** Returns the partner's follows, newest first. */
export function listFollowRows({ executor, userId }: UserScope): Promise<FollowRow[]> {
  return executor
    .select({ id: partnerFollows.id, link: partnerLinks })
    .from(partnerFollows)
    .leftJoin(partnerLinks, eq(partnerLinks.id, partnerFollows.linkId))
    .where(eq(partnerFollows.userId, userId))
    .orderBy(desc(partnerFollows.createdAt), partnerFollows.id);
}

/** Returns the link of `row` while it exists and its owner is entitled to share, or `null`. */
async function findAccessibleLink(
  executor: Executor,
  row: FollowRow | undefined,
  now: number,
): Promise<LinkRow | null> {
  if (!row?.link) return null;
  return (await hasSharingAccess({ executor, userId: row.link.userId }, now)) ? row.link : null;
}

export async function listFollows(partner: UserScope, now: number): Promise<Follow[]> {
  const follows: Follow[] = [];
  for (const row of await listFollowRows(partner)) {
    const link = await findAccessibleLink(partner.executor, row, now);
    follows.push({ id: row.id, ownerName: link?.ownerName ?? null });
  }
  return follows;
}

/** Needs a snapshot, so that the settings and the records are read at one moment. */
export async function readPartnerView(
  partner: UserScope,
  followId: string,
  now: number,
): Promise<PartnerView> {
  const { executor } = partner;
  const row = (await listFollowRows(partner)).find(({ id }) => id === followId);
  const link = await findAccessibleLink(executor, row, now);
  if (!link) throw new ApiError('access_ended', 'The follow is unknown or its access has ended');

  const records = await readOwnerRecords({ executor, userId: link.userId }, now);
  const sharedData = buildSharedData(records, link.shareFields);
  return { ownerName: link.ownerName, updatedAt: now, sharedData };
}

/** Does nothing when the user has no follow `followId`, so that a retry succeeds. */
export async function deleteFollow(
  { executor, userId }: UserScope,
  followId: string,
): Promise<void> {
  await executor
    .delete(partnerFollows)
    .where(and(eq(partnerFollows.userId, userId), eq(partnerFollows.id, followId)));
}
