import type { Entitlement } from '@pcos/core';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

/** The most recently signed version of each App Store transaction. */
export const storeTransactions = pgTable(
  'store_transactions',
  {
    ...ownerColumns,
    /** `Production`, or `Sandbox` for App Review and TestFlight purchases, which cost nothing. */
    environment: text().notNull(),
    transactionId: text().notNull(),
    /** Shared by every billing period of one subscription. */
    originalTransactionId: text().notNull(),
    productId: text().notNull(),
    kind: text().$type<Entitlement['kind']>().notNull(),
    source: text().$type<Entitlement['source']>().notNull(),
    purchasedAt: instant().notNull(),
    /** `null` for a non-consumable product. */
    expiresAt: instant(),
    revokedAt: instant(),
    isTrial: boolean().notNull(),
    isUpgraded: boolean().notNull(),
    signedAt: instant().notNull(),
    // The most recently signed renewal info that was delivered with this transaction, if any.
    willRenew: boolean(),
    graceEndsAt: instant(),
    renewalSignedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.environment, table.transactionId] }),
    index().on(table.userId),
    index().on(table.originalTransactionId),
  ],
);

/**
 * Refunds and revocations. They name no user, so that a transaction that was signed before its
 * refund gives no access even if no account owned it then, or its owner has since been deleted.
 */
export const storeRevocations = pgTable(
  'store_revocations',
  {
    environment: text().notNull(),
    transactionId: text().notNull(),
    revokedAt: instant().notNull(),
    signedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.environment, table.transactionId] })],
);
