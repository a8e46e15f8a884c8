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

const prepareFindHistory = defineStatement((executor) =>
  executor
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
    .prepare('find_mutation_history'),
);

const prepareSaveOutcome = defineStatement((executor) =>
  executor
    .insert(processedMutations)
    .values({
      userId: sql.placeholder('userId'),
      mutationId: sql.placeholder('mutationId'),
      status: sql.placeholder('status'),
      rejectionReason: sql.placeholder('rejectionReason'),
    })
    .prepare('save_mutation_outcome'),
);

export async function findMutationHistory(
  { executor, userId }: UserTransaction,
  mutation: Mutation,
): Promise<MutationHistory> {
  const [history] = await prepareFindHistory(executor).execute({ ...mutation, userId });
  return history ?? { outcome: null, storedEditedAt: null };
}

export async function saveOutcome(
  { executor, userId }: UserTransaction,
  mutationId: string,
  { status, rejectionReason }: StoredOutcome,
): Promise<void> {
  await prepareSaveOutcome(executor).execute({ userId, mutationId, status, rejectionReason });
}
