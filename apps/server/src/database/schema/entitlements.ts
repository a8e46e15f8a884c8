import type { Entitlement } from '@pcos/core';
import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

/** Entitlements that were granted directly. Purchases add to them and never change them. */
export const entitlements = pgTable(
  'entitlements',
  {
    ...ownerColumns,
    kind: text().$type<Entitlement['kind']>().notNull(),
    source: text().$type<Entitlement['source']>().notNull(),
    /** The status until `expiresAt`. From then on it is read as `expired`. */
    status: text().$type<Entitlement['status']>().notNull(),
    expiresAt: instant(),
    willRenew: boolean().notNull().default(false),
    /** Whether this entitlement ever had the status `trial`. */
    hasHadTrial: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.source] })],
);
