import type { ShareField } from '@pcos/core';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

// Each side of a share has its own row, which names no other user. Access needs both rows, so
// deleting either one ends it, and the remaining side can be told so.

/** The owner's side: an invite and its settings. */
export const partnerLinks = pgTable(
  'partner_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    partnerName: text().notNull(),
    ownerName: text().notNull(),
    shareFields: text().array().$type<ShareField[]>().notNull(),
    code: text().notNull().unique(),
    expiresAt: instant().notNull(),
    isRedeemed: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

/** The partner's side: a redeemed invite. */
export const partnerFollows = pgTable(
  'partner_follows',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    linkId: uuid()
      .unique('partner_follows_link')
      .references(() => partnerLinks.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Stored, so that the limit on guessing holds across server processes and restarts. */
export const inviteAttempts = pgTable(
  'invite_attempts',
  { ...ownerColumns, attemptCount: integer().notNull(), windowEndsAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId] })],
);
