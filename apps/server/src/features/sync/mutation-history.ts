import type { Mutation, MutationOutcome } from '@pcos/core';
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement } from '../../database/database';
import { processedMutations, recordVersions, users } from '../../database/schema';
import type { UserTransaction } from '../records';

export type StoredOutcome = Pick<MutationOutcome, 'status' | 'rejectionReason'>;

interface MutationHistory {
  /** The outcome of an earlier delivery of the same mutation. */
  outcome: StoredOutcome | null;
  /** The `editedAt` of the stored record or tombstone. */
  storedEditedAt: number | null;
}

// The select does not see the row that its own statement inserts.
const prepareClaimMutation = defineStatement((executor) => {
  const claim = executor.$with('claim').as(
    executor
      .insert(processedMutations)
      .values({
        userId: sql.placeholder('userId'),
        mutationId: sql.placeholder('mutationId'),
        status: 'applied',
      })
      .onConflictDoNothing(),
  );
  return executor
    .with(claim)
    .select({
      outcome: {
        status: processedMutations.status,
        rejectionReason: processedMutations.rejectionReason,
      },
      storedEditedAt: recordVersions.editedAt,
    })
    .from(users)
    .leftJoin(
      processedMutations,
      and(
        eq(processedMutations.userId, users.id),
        eq(processedMutations.mutationId, sql.placeholder('mutationId')),
      ),
    )
    .leftJoin(
      recordVersions,
      and(
        eq(recordVersions.userId, users.id),
        eq(recordVersions.recordId, sql.placeholder('recordId')),
        eq(recordVersions.recordType, sql.placeholder('recordType')),
      ),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('claim_mutation');
});

/**
 * Reads what is known about `mutation`, and records a new one as applied in the same round trip.
 * The caller corrects any other outcome with `updateOutcome`, in the same transaction.
 */
export async function claimMutation(
  { executor, userId }: UserTransaction,
  mutation: Mutation,
): Promise<MutationHistory> {
  const [history] = await prepareClaimMutation(executor).execute({ ...mutation, userId });
  return history ?? { outcome: null, storedEditedAt: null };
}

export async function updateOutcome(
  { executor, userId }: UserTransaction,
  mutationId: string,
  { status, rejectionReason }: StoredOutcome,
): Promise<void> {
  await executor
    .update(processedMutations)
    .set({ status, rejectionReason })
    .where(
      and(eq(processedMutations.userId, userId), eq(processedMutations.mutationId, mutationId)),
    );
}
