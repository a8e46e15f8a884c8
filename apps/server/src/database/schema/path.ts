import type { Goal, PathTask, PlanPreferences, PlanWeek } from '@pcos/core';
import { boolean, date, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './instant';
import { createRecordKey, recordColumns } from './record-columns';

export const pathPlans = pgTable(
  'path_plans',
  {
    ...recordColumns,
    createdAt: instant().notNull(),
    startDate: date().notNull(),
    goal: text().$type<Goal>().notNull(),
    startValue: doublePrecision().notNull(),
    targetValue: doublePrecision().notNull(),
    hasFoodConcern: boolean().notNull(),
    isStopped: boolean().notNull(),
    preferences: jsonb().$type<PlanPreferences>().notNull(),
    weeks: jsonb().$type<PlanWeek[]>().notNull(),
  },
  createRecordKey,
);

// `planId` has no foreign key, because each synced record is applied or rejected on its own.
const planEntryColumns = {
  ...recordColumns,
  planId: uuid().notNull(),
  localDate: date().notNull(),
};

export const pathTasks = pgTable(
  'path_tasks',
  {
    ...planEntryColumns,
    slot: text().$type<PathTask['slot']>().notNull(),
    contentId: text().notNull(),
    isDone: boolean().notNull(),
  },
  createRecordKey,
);

export const shoppingTicks = pgTable(
  'shopping_ticks',
  { ...planEntryColumns, ingredientId: text().notNull(), quantity: doublePrecision().notNull() },
  createRecordKey,
);
