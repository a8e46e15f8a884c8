import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { dietPreferenceSchema } from '@pcos/core';
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import { stringify } from 'yaml';
import { createTemporaryDirectory } from '../../../../../test/server';
import { loadCatalogue } from './load-catalogue';

const OIL = {
  id: 'oil',
  name: 'Olive oil',
  foodId: 'olive_oil',
  aisle: 'oils_and_spices',
  unit: 'tbsp',
  gramsPerUnit: 10,
  origin: 'plant',
  allergens: [],
};
const TEASER = { title: 'Title', summary: 'Summary.', illustration: 'salad' };
const RECIPE = {
  ...TEASER,
  id: 'dressing',
  minutes: 5,
  servingCount: 2,
  mealTypes: ['snack'],
  cuisine: 'Greek',
  isPremium: false,
  ingredients: ['2 tbsp oil, chilled'],
  steps: ['Stir.'],
  tip: 'Shake.',
};
const LESSON = {
  ...TEASER,
  id: 'lesson',
  goals: [],
  phase: 'build',
  sections: [{ heading: 'Heading', paragraphs: ['Text.'] }],
  evidence: 'Weak.',
  suggestion: 'Try it.',
  sources: ['guide'],
};

/** Loads a minimal content directory. A string in `overrides` is written as it is. */
async function loadFiles(overrides: Record<string, object[] | string>) {
  const directory = await createTemporaryDirectory();
  const files: typeof overrides = {
    'ingredients.yaml': [OIL],
    'sources.yaml': [{ id: 'guide', title: 'Guide', url: 'https://example.com' }],
    'recipes/all.yaml': [RECIPE],
    'routines/all.yaml': [],
    'lessons/all.yaml': [LESSON],
    'actions.yaml': [],
    'phases.yaml': [],
    ...overrides,
  };
  for (const [name, content] of Object.entries(files)) {
    const path = join(directory, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, typeof content === 'string' ? content : stringify(content));
  }
  return loadCatalogue(directory);
}

it("computes a serving's nutrition from the ingredients", async () => {
  const { recipes } = await loadFiles({});

  expect(recipes).toMatchObject([
    { servingG: 10, nutrientsPerServing: { calories: 88.4, fatG: 10, carbsG: 0 }, score: 60 },
  ]);
});

it.each([
  [{ origin: 'animal_product' }, ['vegan']],
  [{ origin: 'seafood' }, ['vegetarian', 'vegan']],
  [{ origin: 'meat', foodGroups: ['pork'] }, ['vegetarian', 'vegan', 'pescatarian', 'halal']],
  [{ allergens: ['gluten', 'milk'] }, ['gluten_free', 'dairy_free']],
  [{ allergens: ['peanuts'] }, ['nut_free']],
  [{ allergens: ['tree_nuts'] }, ['nut_free']],
  [{ excludedDiets: ['halal'] }, ['halal']],
])('excludes a recipe with an ingredient of %j from %j', async (facts, expectedDiets) => {
  const { recipes } = await loadFiles({ 'ingredients.yaml': [{ ...OIL, ...facts }] });

  expect(difference(dietPreferenceSchema.options, recipes[0]?.diets ?? [])).toEqual(expectedDiets);
});

it.each([
  ['Weigh yourself weekly.', true],
  ['It has 300 kcal.', true],
  ['Sleep for eight hours.', false],
])('flags a lesson that says "%s" as mentioning weight: %s', async (suggestion, isFlagged) => {
  const { lessons } = await loadFiles({ 'lessons/all.yaml': [{ ...LESSON, suggestion }] });

  expect(lessons).toMatchObject([{ mentionsWeight: isFlagged }]);
});

it.each([
  [
    { ingredients: ['2 tbsp butter'] },
    '"butter" in recipe "dressing": it is not in ingredients.yaml',
  ],
  [{ ingredients: ['2 g oil'] }, 'expected unit "tbsp", received "g"'],
  [{ ingredients: ['some oil'] }, 'Expected "<quantity> [unit] <ingredient ID>'],
  [{ score: 100 }, 'Unrecognized key: "score"'],
  [{ id: 'lesson' }, 'Duplicate content ID "lesson"'],
])('rejects a recipe with %j', async (fields, expectedMessage) => {
  const loading = loadFiles({ 'recipes/all.yaml': [{ ...RECIPE, ...fields }] });

  await expect(loading).rejects.toThrow(expectedMessage);
});

it('rejects an ingredient whose food is not in the nutrition table', async () => {
  const loading = loadFiles({ 'ingredients.yaml': [{ ...OIL, foodId: 'engine_oil' }] });

  await expect(loading).rejects.toThrow('unknown foodId "engine_oil"');
});

it('rejects a lesson that cites an unknown source', async () => {
  await expect(loadFiles({ 'sources.yaml': [] })).rejects.toThrow('Invalid source "guide"');
});

it('names the file that has a syntax error', async () => {
  await expect(loadFiles({ 'actions.yaml': '- [' })).rejects.toThrow(
    /Invalid YAML in .*actions\.yaml/,
  );
});
