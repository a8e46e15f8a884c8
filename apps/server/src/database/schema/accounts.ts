import type { AuthProvider } from '@pcos/core';
import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './instant';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authProvider: text().$type<AuthProvider>().notNull(),
    /** The provider's `sub` claim, or the email address for the provider `email`. */
    subject: text().notNull(),
    encryptedRefreshToken: text(),
    /** With the identity, determines `id`. `null` where `id` is random. */
    recoverySeed: uuid(),
    /** The change counter: the version of the user's most recently written record. */
    lastVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** The checkpoint of the transaction that wrote `lastVersion`. */
    lastCheckpointId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('users_identity').on(table.authProvider, table.subject)],
);

/** Spread into every table of user data, so that deleting a user deletes all of their rows. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** A session token is valid only while its row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** SHA-256 digests of deleted user IDs. A digest leads to no identity, data or date. */
export const deletedAccounts = pgTable('deleted_accounts', { digest: text().primaryKey() });

export const signInNonces = pgTable(
  'sign_in_nonces',
  { digest: text().primaryKey(), expiresAt: instant().notNull() },
  (table) => [index().on(table.expiresAt)],
);

/** One row per address. Both digests are keyed, so a row reveals neither address nor code. */
export const emailCodes = pgTable(
  'email_codes',
  {
    emailDigest: text().primaryKey(),
    /** `null` once the code has been used. */
    codeDigest: text(),
    expiresAt: instant().notNull(),
    attemptCount: integer().notNull(),
    /** The number of codes requested in the rate limit window that ends at `windowEndsAt`. */
    requestCount: integer().notNull(),
    windowEndsAt: instant().notNull(),
  },
  (table) => [index().on(table.windowEndsAt)],
);
