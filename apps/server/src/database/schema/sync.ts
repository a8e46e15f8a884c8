import type { MutationOutcome, RecordType, RejectionReason } from '@pcos/core';
import { bigint, boolean, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

/**
 * The sync state of each record. A live record's values are in the table of its type; a tombstone
 * has only this row.
 */
export const recordVersions = pgTable(
  'record_versions',
  {
    ...ownerColumns,
    recordType: text().$type<RecordType>().notNull(),
    recordId: uuid().notNull(),
    editedAt: instant().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.recordId, table.recordType] }),
    unique('record_versions_order').on(table.userId, table.version),
  ],
);

/** Idempotency records. They never expire, because a phone can replay after any time offline. */
export const processedMutations = pgTable(
  'processed_mutations',
  {
    ...ownerColumns,
    mutationId: uuid().notNull(),
    status: text().$type<MutationOutcome['status']>().notNull(),
    rejectionReason: text().$type<RejectionReason>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);

/**
 * One random ID per transaction that wrote a user's records. A restore rolls this table back with
 * the records, so a phone that presents an unknown ID has seen writes that the database lost.
 */
export const checkpoints = pgTable(
  'checkpoints',
  { ...ownerColumns, id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
