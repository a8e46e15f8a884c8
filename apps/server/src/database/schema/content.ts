import type { Catalogue } from '@pcos/core';
import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createRecordKey, recordColumns } from './record-columns';

/** A copy of the content files, replaced as a whole when they change. */
export const contentItems = pgTable(
  'content_items',
  {
    collection: text().$type<keyof Catalogue>().notNull(),
    id: text().notNull(),
    position: integer().notNull(),
    payload: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);

/** One row: the hash of the catalogue in `content_items`. */
export const contentVersions = pgTable('content_versions', { hash: text().primaryKey() });

/** `contentId` has no foreign key, so that a favourite outlives an item that an editor removes. */
export const favourites = pgTable(
  'favourites',
  { ...recordColumns, contentId: text().notNull() },
  createRecordKey,
);
