import {
  scoreMealItems,
  sumNutrients,
  type Meal,
  type RecordPayloads,
  type RecordType,
} from '@pcos/core';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import * as schema from '../../database/schema';

export type KeyedTable = PgTable & { userId: PgColumn; id: PgColumn };
type Row<Table extends PgTable> = Omit<Table['$inferInsert'], 'userId'>;

interface RecordTable<Payload> {
  table: KeyedTable;
  /** Returns the driver value of every column, with `null` for those that the payload lacks. */
  encodeRow: (userId: string, payload: Payload) => Record<string, unknown>;
}

/** A row must hold every field of its payload under the same name: reading only parses the row. */
function defineRecordTable<Table extends KeyedTable, Payload>(
  table: Table,
  toRow: (payload: Payload) => Row<Table>,
): RecordTable<Payload> {
  const columns: Record<string, PgColumn> = getTableColumns<PgTable>(table);
  return {
    table,
    encodeRow: (userId, payload) => {
      const row: Record<string, unknown> = toRow(payload);
      return mapValues(columns, (column, key) => {
        const value = key === 'userId' ? userId : (row[key] ?? null);
        return value === null ? null : column.mapToDriverValue(value);
      });
    },
  };
}

function toMealRow(meal: Meal): Row<typeof schema.meals> {
  if (meal.items.length === 0) return meal;
  const { score, reasons } = scoreMealItems(meal.items);
  const { amounts } = sumNutrients(meal.items);
  return { ...meal, ...amounts, score, scoreReasons: reasons.map((reason) => reason.rule) };
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordPayloads[Type]> } = {
  profile: defineRecordTable(schema.profiles, (profile) => profile),
  meal: defineRecordTable(schema.meals, toMealRow),
  mealAnalysis: defineRecordTable(schema.mealAnalyses, (analysis) => analysis),
  customFood: defineRecordTable(schema.customFoods, (food) => food),
  logEntry: defineRecordTable(schema.logEntries, (entry) => entry),
  customSymptom: defineRecordTable(schema.customSymptoms, (symptom) => symptom),
  supplement: defineRecordTable(schema.supplements, (supplement) => supplement),
  period: defineRecordTable(schema.periods, (period) => period),
  healthSample: defineRecordTable(schema.healthSamples, (sample) => sample),
  labResult: defineRecordTable(schema.labResults, (result) => result),
  pause: defineRecordTable(schema.pauses, (pause) => pause),
  favourite: defineRecordTable(schema.favourites, (favourite) => favourite),
  pathPlan: defineRecordTable(schema.pathPlans, (plan) => plan),
  pathTask: defineRecordTable(schema.pathTasks, (task) => task),
  shoppingTick: defineRecordTable(schema.shoppingTicks, (tick) => tick),
};
