import {
  date,
  primaryKey,
  smallint,
  uuid,
  type PgColumn,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { instant } from './instant';

export const recordColumns = { ...ownerColumns, id: uuid().notNull() };

export const entryTimeColumns = {
  loggedAt: instant().notNull(),
  localDate: date().notNull(),
  utcOffsetMinutes: smallint().notNull(),
};

/** Phones generate record IDs, so an ID is unique only within one user's records. */
export function createRecordKey(table: { userId: PgColumn; id: PgColumn }): PrimaryKeyBuilder[] {
  return [primaryKey({ columns: [table.userId, table.id] })];
}
