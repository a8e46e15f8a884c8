import { date, pgTable, text } from 'drizzle-orm/pg-core';
import { createRecordKey, recordColumns } from './record-columns';

export const labResults = pgTable(
  'lab_results',
  {
    ...recordColumns,
    localDate: date().notNull(),
    testName: text().notNull(),
    value: text().notNull(),
    unit: text().notNull(),
    referenceRange: text().notNull(),
    note: text().notNull(),
  },
  createRecordKey,
);
