import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { catalogueSchema, type Catalogue } from '@pcos/core';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { buildAction, buildLesson } from './build-plan-items';
import { buildRecipe } from './build-recipe';
import { buildRoutine } from './build-routine';
import {
  actionSourceSchema,
  citationSchema,
  ingredientSourceSchema,
  lessonSourceSchema,
  phaseSourceSchema,
  recipeSourceSchema,
  routineSourceSchema,
} from './source-schemas';

async function parseFile<Item>(path: string, schema: z.ZodType<Item>): Promise<Item[]> {
  const document = parseDocument(await readFile(path, 'utf8'));
  const [syntaxError] = document.errors;
  if (syntaxError) throw new Error(`Invalid YAML in ${path}: ${syntaxError.message}`);
  const result = z.array(schema).safeParse(document.toJS());
  if (!result.success)
    throw new Error(`Invalid content in ${path}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the items of every YAML file in `directory`, in file name order. */
async function parseDirectory<Item>(directory: string, schema: z.ZodType<Item>): Promise<Item[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.yaml')).toSorted();
  const itemLists = await Promise.all(
    fileNames.map((fileName) => parseFile(join(directory, fileName), schema)),
  );
  return itemLists.flat();
}

function assertUniqueIds(items: readonly { id: string }[]): void {
  const ids = items.map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId !== undefined) throw new Error(`Duplicate content ID "${duplicateId}"`);
}

/** Reads and validates the content files. Rejects with the file or item that is invalid. */
export async function loadCatalogue(directory: string): Promise<Catalogue> {
  const [ingredients, citations, recipes, routines, lessons, actions, phases] = await Promise.all([
    parseFile(join(directory, 'ingredients.yaml'), ingredientSourceSchema),
    parseFile(join(directory, 'sources.yaml'), citationSchema),
    parseDirectory(join(directory, 'recipes'), recipeSourceSchema),
    parseDirectory(join(directory, 'routines'), routineSourceSchema),
    parseDirectory(join(directory, 'lessons'), lessonSourceSchema),
    parseFile(join(directory, 'actions.yaml'), actionSourceSchema),
    parseFile(join(directory, 'phases.yaml'), phaseSourceSchema),
  ]);
  assertUniqueIds(ingredients);
  assertUniqueIds(citations);
  assertUniqueIds([...recipes, ...routines, ...lessons, ...actions, ...phases]);
  return catalogueSchema.parse({
    ingredients,
    recipes: recipes.map((recipe) => buildRecipe(recipe, ingredients)),
    routines: routines.map(buildRoutine),
    lessons: lessons.map((lesson) => buildLesson(lesson, citations)),
    actions: actions.map(buildAction),
    phases: phases.map((phase) => ({ ...phase, kind: 'phase' })),
  });
}
