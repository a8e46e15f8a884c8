import type { LogType, TimeOfDay } from '@pcos/core';
import { doublePrecision, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { createRecordKey, entryTimeColumns, recordColumns } from './record-columns';

export const logEntries = pgTable(
  'log_entries',
  {
    ...recordColumns,
    ...entryTimeColumns,
    type: text().$type<LogType>().notNull(),
    note: text().notNull(),
    // Each remaining column is null unless `type` has that field.
    symptomKey: text(),
    severity: smallint(),
    weightKg: doublePrecision(),
    volumeMl: doublePrecision(),
    name: text(),
    dose: text(),
    supplementId: uuid(),
    timeOfDay: text().$type<TimeOfDay>(),
    durationMinutes: smallint(),
  },
  (table) => [...createRecordKey(table), index().on(table.userId, table.localDate)],
);

export const customSymptoms = pgTable(
  'custom_symptoms',
  { ...recordColumns, name: text().notNull() },
  createRecordKey,
);

export const supplements = pgTable(
  'supplements',
  {
    ...recordColumns,
    name: text().notNull(),
    dose: text().notNull(),
    timesOfDay: text().$type<TimeOfDay>().array().notNull(),
  },
  createRecordKey,
);
