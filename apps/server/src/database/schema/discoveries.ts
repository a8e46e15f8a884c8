import { bigint, jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

/** The result of each user's latest computation. Not synced. */
export const discoverySets = pgTable(
  'discovery_sets',
  {
    ...ownerColumns,
    /** The user's change counter when the records were read. */
    sourceVersion: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    /** Best first. Parsed on reading, because an earlier release may have written it. */
    discoveries: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
