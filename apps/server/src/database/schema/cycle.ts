import type { Flow, PauseReason } from '@pcos/core';
import { boolean, date, pgTable, text } from 'drizzle-orm/pg-core';
import { createRecordKey, recordColumns } from './record-columns';

/** An exclusion constraint. Drizzle cannot declare one, so it is only in the SQL migration. */
export const PERIOD_OVERLAP_CONSTRAINT = 'periods_no_overlap';

export const periods = pgTable(
  'periods',
  {
    ...recordColumns,
    startDate: date().notNull(),
    endDate: date(),
    lastBleedingDate: date(),
    flow: text().$type<Flow>(),
    isCycleExcluded: boolean().notNull(),
    note: text().notNull(),
  },
  createRecordKey,
);

export const pauses = pgTable(
  'pauses',
  {
    ...recordColumns,
    reason: text().$type<PauseReason>().notNull(),
    startDate: date().notNull(),
    endDate: date(),
  },
  createRecordKey,
);
