import type { ActivityLevel, DietPreference, Goal, Settings } from '@pcos/core';
import { boolean, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './instant';
import { createRecordKey, recordColumns } from './record-columns';

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns,
    consentedAt: instant().notNull(),
    goals: text().$type<Goal>().array().notNull(),
    dietPreferences: text().$type<DietPreference>().array().notNull(),
    activityLevel: text().$type<ActivityLevel>().notNull(),
    cycleLengthDays: smallint().notNull(),
    isCycleLengthVariable: boolean().notNull(),
    periodLengthDays: smallint().notNull(),
    weightUnit: text().$type<Settings['weightUnit']>().notNull(),
    volumeUnit: text().$type<Settings['volumeUnit']>().notNull(),
    appearance: text().$type<Settings['appearance']>().notNull(),
    hideCalories: boolean().notNull(),
    hideMealScore: boolean().notNull(),
    hideWeight: boolean().notNull(),
  },
  createRecordKey,
);
