import type { Mutation, MutationOutcome } from '@pcos/core';
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement } from '../../database/database';
import { processedMutations, recordVersions, users } from '../../database/schema';
import type { UserTransaction } from './user-transaction';

export type StoredOutcome = Pick<MutationOutcome, 'status' | 'rejectionReason'>;

interface MutationHistory {
  /** The outcome of an earlier delivery of the same mutation. */
  outcome: StoredOutcome | null;
  isSuperseded: boolean;
}

// These conditions are on a row of `users`, and take the placeholders of `encodeMutation`.
const IS_MUTATION_ROW = and(
  eq(processedMutations.userId, users.id),
  eq(processedMutations.mutationId, sql.placeholder('mutationId')),
);
const IS_LATER_EDIT = and(
  eq(recordVersions.userId, users.id),
  eq(recordVersions.recordId, sql.placeholder('recordId')),
  eq(recordVersions.recordType, sql.placeholder('recordType')),
  sql`${recordVersions.editedAt} > ${sql.placeholder('mutationEditedAt')}`,
);
export const IS_PROCESSED = sql`exists (select from ${processedMutations} where ${IS_MUTATION_ROW})`;
export const IS_SUPERSEDED = sql<boolean>`exists (select from ${recordVersions} where ${IS_LATER_EDIT})`;

export function encodeMutation(mutation: Mutation): Record<string, unknown> {
  const { mutationId, recordType, recordId, editedAt } = mutation;
  const mutationEditedAt = recordVersions.editedAt.mapToDriverValue(editedAt);
  return { mutationId, recordType, recordId, mutationEditedAt };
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
      isSuperseded: IS_SUPERSEDED,
    })
    .from(users)
    .leftJoin(processedMutations, IS_MUTATION_ROW)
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
  const values = { userId, ...encodeMutation(mutation) };
  const [history] = await prepareClaimMutation(executor).execute(values);
  if (!history) throw new Error(`Locked user ${userId} has no row`);
  return history;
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
