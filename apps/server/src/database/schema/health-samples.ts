import type { HealthSample } from '@pcos/core';
import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { createRecordKey, entryTimeColumns, recordColumns } from './record-columns';

export const healthSamples = pgTable(
  'health_samples',
  {
    ...recordColumns,
    ...entryTimeColumns,
    externalId: text().notNull(),
    kind: text().$type<HealthSample['kind']>().notNull(),
    value: doublePrecision().notNull(),
    name: text().notNull(),
    source: text().$type<HealthSample['source']>().notNull(),
  },
  createRecordKey,
);
