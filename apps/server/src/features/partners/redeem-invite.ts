import { randomUUID } from 'node:crypto';
import type { Follow } from '@pcos/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { partnerFollows, partnerLinks, users } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { UserScope } from '../records';
import { listFollowRows } from './follows';
import { countInviteAttempt } from './invite-attempts';
import { checkPartnerLimit, listLinks, type LinkRow } from './links';
import type { PartnerDependencies } from './partner-dependencies';
import { hasSharingAccess } from './sharing-access';

/** One error for every unusable code, so that a response does not reveal which codes exist. */
function createInvalidInviteError(): ApiError {
  return new ApiError('invalid_invite', 'The code is unknown, expired, used or withdrawn');
}

/**
 * Locks the owner's row, which serialises the redemptions of all their codes, and then reads the
 * link as the previous lock holder left it.
 */
async function lockLink(executor: Executor, code: string): Promise<LinkRow | undefined> {
  const hasCode = eq(partnerLinks.code, code);
  const ownerId = executor.select({ id: partnerLinks.userId }).from(partnerLinks).where(hasCode);
  await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, ownerId))
    .for('no key update');
  const [link] = await executor.select().from(partnerLinks).where(hasCode).for('update');
  return link;
}

async function followLink(partner: UserScope, link: LinkRow, now: number): Promise<Follow> {
  const { executor, userId } = partner;
  const owner = { executor, userId: link.userId };
  if (owner.userId === userId) throw new ApiError('own_invite', "The code is the user's own");
  if (!(await hasSharingAccess(owner, now))) throw createInvalidInviteError();

  const followRows = await listFollowRows(partner);
  const existingFollow = followRows.find((row) => row.link?.userId === owner.userId);
  // The same partner may repeat a redemption: after a lost response, or by reopening the link.
  if (existingFollow?.link?.id === link.id) {
    return { id: existingFollow.id, ownerName: link.ownerName };
  }
  if (link.isRedeemed || link.expiresAt <= now) throw createInvalidInviteError();
  if (existingFollow) throw new ApiError('already_partner', 'The user already follows this owner');
  checkPartnerLimit(await listLinks(owner, now));

  const id = randomUUID();
  await executor.update(partnerLinks).set({ isRedeemed: true }).where(eq(partnerLinks.id, link.id));
  await executor.insert(partnerFollows).values({ id, userId, linkId: link.id, createdAt: now });
  return { id, ownerName: link.ownerName };
}

export async function redeemInvite(
  { database, clock }: PartnerDependencies,
  userId: string,
  code: string,
): Promise<Follow> {
  const now = clock.getTime();
  // Outside the transaction, whose rollback would undo the count of a wrong guess.
  await countInviteAttempt({ executor: database.executor, userId }, now);
  return database.runTransaction(async (executor) => {
    const link = await lockLink(executor, code);
    if (!link) throw createInvalidInviteError();
    return followLink({ executor, userId }, link, now);
  });
}
