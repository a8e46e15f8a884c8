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
