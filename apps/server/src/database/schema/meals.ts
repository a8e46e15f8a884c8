import type {
  AnalysisFailureReason,
  DetectedItem,
  MealAnalysis,
  MealItem,
  ScoreRule,
} from '@pcos/core';
import {
  boolean,
  customType,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from './accounts';
import { createRecordKey, entryTimeColumns, recordColumns } from './record-columns';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** `null` is an unknown amount. */
const nutrientColumns = {
  calories: doublePrecision(),
  carbsG: doublePrecision(),
  proteinG: doublePrecision(),
  fatG: doublePrecision(),
  fibreG: doublePrecision(),
  addedSugarG: doublePrecision(),
};

export const meals = pgTable(
  'meals',
  {
    ...recordColumns,
    ...entryTimeColumns,
    hasPhoto: boolean().notNull(),
    isConfirmed: boolean().notNull(),
    items: jsonb().$type<MealItem[]>().notNull(),
    note: text().notNull(),
    // The server computes the remaining columns from `items`. They are null without items.
    ...nutrientColumns,
    score: smallint(),
    scoreReasons: text().$type<ScoreRule>().array(),
  },
  (table) => [...createRecordKey(table), index().on(table.userId, table.loggedAt)],
);

export const customFoods = pgTable(
  'custom_foods',
  {
    ...recordColumns,
    name: text().notNull(),
    portionG: doublePrecision().notNull(),
    ...nutrientColumns,
  },
  createRecordKey,
);

export const mealAnalyses = pgTable(
  'meal_analyses',
  {
    ...recordColumns,
    status: text().$type<MealAnalysis['status']>().notNull(),
    failureReason: text().$type<AnalysisFailureReason>(),
    items: jsonb().$type<DetectedItem[]>().notNull(),
    similarMealId: uuid(),
  },
  createRecordKey,
);

/** The latest upload for a meal. Not synced. */
export const mealPhotos = pgTable(
  'meal_photos',
  {
    ...ownerColumns,
    mealId: uuid().notNull(),
    /** The SHA-256 digest of the uploaded bytes, which identifies a repeated upload. */
    uploadDigest: text().notNull(),
    /** The path in the `PhotoStore`; `null` when the upload could not be decoded. */
    photoPath: text(),
    /** The only analysis attempt that may commit a result; `null` when none is running. */
    attemptId: uuid(),
    features: bytea(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.mealId] }),
    foreignKey({
      columns: [table.userId, table.mealId],
      foreignColumns: [meals.userId, meals.id],
    }).onDelete('cascade'),
  ],
);
