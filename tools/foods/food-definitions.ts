import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Food } from '@pcos/foods';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const DATA_DIRECTORY = join(import.meta.dirname, 'data');
const SINGLE_INGREDIENT_GRAMS = '100';

const idSchema = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/, 'Expected a snake_case id');
const gramsSchema = z.string().transform(Number).pipe(z.number().positive());

function createListSchema(separator: string): z.ZodType<string[], string> {
  return z.string().transform((field) => (field === '' ? [] : field.split(separator)));
}

/** Parses "1 cup:158". */
const portionSchema = z
  .string()
  .transform((field) => {
    const [label, grams] = field.split(':');
    return { label, grams };
  })
  .pipe(z.object({ label: z.string().regex(/^(\d+|half an?) \S/), grams: gramsSchema }));

/** Parses "rice:200". The only ingredient of a food needs no weight. */
const ingredientSchema = z
  .string()
  .transform((field) => {
    const [foodId, grams = SINGLE_INGREDIENT_GRAMS] = field.split(':');
    return { foodId, grams };
  })
  .pipe(z.object({ foodId: idSchema, grams: gramsSchema }));

const rowSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  portions: z.preprocess(
    (field) => String(field).split('|'),
    z.tuple([portionSchema], portionSchema),
  ),
  ingredients: createListSchema(' ').pipe(z.array(ingredientSchema).min(1)),
  /** The cooked weight as a fraction of the ingredients' weight. The difference is water. */
  yield: z
    .string()
    .transform((field) => (field === '' ? 1 : Number(field)))
    .pipe(z.number().positive()),
  aliases: createListSchema('|'),
});

/** An everyday food or a dish, as written in `data/`. */
export type FoodDefinition = z.infer<typeof rowSchema> & Pick<Food, 'kind'>;

export function parseFoodDefinitions(csv: string, kind: Food['kind']): FoodDefinition[] {
  return parse<Record<string, string>>(csv, { columns: true }).map((row) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`Invalid food "${row.id ?? ''}": ${z.prettifyError(result.error)}`);
    }
    return { ...result.data, kind };
  });
}

function readDirectory(directoryName: string, kind: Food['kind']): FoodDefinition[] {
  const directory = join(DATA_DIRECTORY, directoryName);
  return readdirSync(directory)
    .toSorted()
    .flatMap((name) => parseFoodDefinitions(readFileSync(join(directory, name), 'utf8'), kind));
}

export function readFoodDefinitions(): FoodDefinition[] {
  return [...readDirectory('everyday', 'everyday'), ...readDirectory('dishes', 'dish')];
}
