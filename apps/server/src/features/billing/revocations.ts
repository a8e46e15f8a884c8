import { and, eq, lt, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { storeRevocations } from '../../database/schema';
import type { Transaction } from './purchase-update';

function matchRevocation({ environment, transactionId }: Transaction): SQL | undefined {
  return and(
    eq(storeRevocations.environment, environment),
    eq(storeRevocations.transactionId, transactionId),
  );
}

/** Stores the revocation of `transaction`, or removes one that its later signature reverses. */
export async function updateRevocation(
  executor: Executor,
  transaction: Transaction,
): Promise<void> {
  const { environment, transactionId, revokedAt, signedAt } = transaction;
  const isSignedEarlier = lt(storeRevocations.signedAt, signedAt);
  await executor.delete(storeRevocations).where(and(matchRevocation(transaction), isSignedEarlier));
  if (revokedAt === null) return;
  await executor
    .insert(storeRevocations)
    .values({ environment, transactionId, revokedAt, signedAt })
    .onConflictDoNothing();
}

/** Returns `transaction` as revoked if a revocation of it is stored. */
export async function applyRevocation(
  executor: Executor,
  transaction: Transaction,
): Promise<Transaction> {
  const [revocation] = await executor
    .select()
    .from(storeRevocations)
    .where(matchRevocation(transaction));
  return { ...transaction, ...revocation };
}
