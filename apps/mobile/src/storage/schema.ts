import type { RejectionReason, UnparsedPayload, WritableRecordType } from '@pcos/core';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Keys and indexes are declared in migrations.ts.

/** The user's working copy: the server's state with pending edits applied. */
export const records = sqliteTable('records', {
  recordType: text('record_type').notNull(),
  recordId: text('record_id').notNull(),
  localDate: text('local_date'),
  /** `null` is a tombstone. */
  payload: text('payload', { mode: 'json' }).$type<UnparsedPayload>(),
  editedAt: integer('edited_at').notNull(),
  /** The last server version that was stored; 0 when the server has not acknowledged the record. */
  version: integer('version').notNull(),
});

export const outbox = sqliteTable('outbox', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  mutationId: text('mutation_id').notNull(),
  recordType: text('record_type').$type<WritableRecordType>().notNull(),
  recordId: text('record_id').notNull(),
  editedAt: integer('edited_at').notNull(),
  payload: text('payload', { mode: 'json' }).$type<UnparsedPayload>(),
});

/** The last edit of a record, when the server refused it. */
export const rejections = sqliteTable('rejections', {
  recordType: text('record_type').$type<WritableRecordType>().notNull(),
  recordId: text('record_id').notNull(),
  reason: text('reason').$type<RejectionReason>().notNull(),
  payload: text('payload', { mode: 'json' }).$type<UnparsedPayload>(),
});

export const photoUploads = sqliteTable('photo_uploads', {
  mealId: text('meal_id').primaryKey(),
});

/** State of this phone that does not sync: the cursor, drafts and cached responses. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
