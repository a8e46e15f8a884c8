import { z } from 'zod';
import type { SearchIndex } from './search-index';
import type { FoodTable } from './table-format';

/** The content of `generated/food_data.json`. Android allows no hyphen in that file's name. */
export interface FoodData {
  table: FoodTable;
  curatedIndex: SearchIndex;
  usdaIndex: SearchIndex;
}

// The file is a build output, and checking its 60,000 elements would delay the first search.
const stringsSchema = z.custom<string[]>(Array.isArray);
const numbersSchema = z.custom<number[]>(Array.isArray);

const searchIndexSchema = z.object({
  terms: stringsSchema,
  postings: stringsSchema,
  foodIndexes: numbersSchema,
  wordCounts: numbersSchema,
  boosts: numbersSchema,
});

const foodDataSchema = z.object({
  table: z.object({ phrases: stringsSchema, rows: stringsSchema }),
  curatedIndex: searchIndexSchema,
  usdaIndex: searchIndexSchema,
});

export function parseFoodData(json: string): FoodData {
  return foodDataSchema.parse(JSON.parse(json));
}
