import { and, desc, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Database, Executor } from '../../database/database';
import { storeTransactions, users } from '../../database/schema';
import type { PurchaseUpdate, Renewal, Transaction } from './purchase-update';
import { applyRevocation, updateRevocation } from './revocations';

/** Returns whether the user exists, and prevents their deletion until the transaction ends. */
async function lockUser(executor: Executor, userId: string): Promise<boolean> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return rows.length > 0;
}

/**
 * A stored transaction keeps its owner. A new one belongs to the account that bought it, else to
 * the owner of the subscription's latest period, else to the uploader.
 */
async function findOwnerId(
  executor: Executor,
  { transaction, appAccountToken }: PurchaseUpdate,
  uploaderId?: string,
): Promise<string | null> {
  const periods = await executor
    .select({ userId: storeTransactions.userId, transactionId: storeTransactions.transactionId })
    .from(storeTransactions)
    .where(
      and(
        eq(storeTransactions.environment, transaction.environment),
        eq(storeTransactions.originalTransactionId, transaction.originalTransactionId),
      ),
    )
    .orderBy(desc(storeTransactions.purchasedAt));
  const stored = periods.find(({ transactionId }) => transactionId === transaction.transactionId);

  for (const userId of compact([stored?.userId, appAccountToken, periods[0]?.userId, uploaderId])) {
    if (await lockUser(executor, userId)) return userId;
  }
  return null;
}

async function upsertTransaction(
  executor: Executor,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await executor
    .insert(storeTransactions)
    .values({ ...transaction, userId })
    .onConflictDoUpdate({
      target: [storeTransactions.environment, storeTransactions.transactionId],
      set: transaction,
      setWhere: lt(storeTransactions.signedAt, transaction.signedAt),
    });
}

async function updateRenewal(
  executor: Executor,
  { environment, transactionId }: Transaction,
  renewal: Renewal,
): Promise<void> {
  const { renewalSignedAt } = storeTransactions;
  await executor
    .update(storeTransactions)
    .set(renewal)
    .where(
      and(
        eq(storeTransactions.environment, environment),
        eq(storeTransactions.transactionId, transactionId),
        or(isNull(renewalSignedAt), lt(renewalSignedAt, renewal.renewalSignedAt)),
      ),
    );
}

/**
 * Keeps the most recently signed data, so duplicates and delivery order change nothing. Returns the
 * owner's user ID, or `null` when no account owns the purchase and only a revocation is stored.
 */
export function savePurchaseUpdate(
  database: Database,
  update: PurchaseUpdate,
  uploaderId?: string,
): Promise<string | null> {
  const { transaction, renewal } = update;
  return database.runTransaction(async (executor) => {
    // Serialises the updates of one subscription, so that two accounts cannot both claim it.
    await executor.execute(
      sql`select pg_advisory_xact_lock(hashtext(${transaction.originalTransactionId}))`,
    );
    await updateRevocation(executor, transaction);
    const ownerId = await findOwnerId(executor, update, uploaderId);
    if (ownerId === null) return null;
    await upsertTransaction(executor, await applyRevocation(executor, transaction), ownerId);
    if (renewal) await updateRenewal(executor, transaction, renewal);
    return ownerId;
  });
}
