import { dietPreferenceSchema, mealTypeSchema, type DietPreference } from '@pcos/core';
import { sum, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { CONTENT_DIRECTORY } from '../../content-directory';
import { loadCatalogue } from './load-catalogue';

const catalogue = await loadCatalogue(CONTENT_DIRECTORY);
const { recipes, routines, lessons, phases } = catalogue;

it.each([
  ['recipes', 60],
  ['routines', 24],
  ['lessons', 36],
  ['actions', 40],
] as const)('has enough %s', (collection, minCount) => {
  expect(catalogue[collection].length).toBeGreaterThanOrEqual(minCount);
});

it.each(['recipes', 'routines'] as const)('leaves about half of the %s free', (collection) => {
  const items = [...catalogue[collection]];

  const freeShare = items.filter(({ isPremium }) => !isPremium).length / items.length;

  expect(Math.abs(freeShare - 0.5)).toBeLessThan(0.12);
});

const DIET_SETS: DietPreference[][] = [
  ...dietPreferenceSchema.options.map((diet) => [diet]),
  ['vegan', 'gluten_free'],
];

describe.each(DIET_SETS.map((diets) => ({ diets })))('for $diets in 20 minutes', ({ diets }) => {
  const suitedRecipes = recipes.filter(
    (recipe) => recipe.minutes <= 20 && diets.every((diet) => recipe.diets.includes(diet)),
  );
  const listRecipes = (mealType: string) =>
    suitedRecipes.filter(({ mealTypes }) => mealTypes.some((type) => type === mealType));

  it.each([
    ['breakfast', 5],
    ['lunch', 5],
    ['dinner', 7],
    ['snack', 5],
  ])('has a choice of %s', (mealType, minCount) => {
    expect(listRecipes(mealType).length).toBeGreaterThanOrEqual(minCount);
  });

  it('gives at least 1,500 kcal with the smallest recipe of every meal', () => {
    const smallestMealCalories = mealTypeSchema.options.map((mealType) =>
      Math.min(...listRecipes(mealType).map((recipe) => recipe.nutrientsPerServing.calories ?? 0)),
    );

    expect(sum(smallestMealCalories)).toBeGreaterThanOrEqual(1500);
  });
});

it.each([
  ['apple_overnight_oats', 'gluten_free'],
  ['beef_and_broccoli', 'gluten_free'],
  ['barley_risotto', 'vegetarian'],
  ['ginger_pork', 'halal'],
  ['peanut_noodles', 'nut_free'],
  ['greek_yoghurt_walnut_bowl', 'vegan'],
])('does not tag %s as %s', (recipeId, diet) => {
  expect(recipes.find(({ id }) => id === recipeId)?.diets).not.toContain(diet);
});

it('knows every nutrient of every recipe', () => {
  const incompleteRecipes = recipes.filter(({ nutrientsPerServing }) =>
    Object.values(nutrientsPerServing).includes(null),
  );

  expect(incompleteRecipes).toEqual([]);
});

it.each(['strength', 'walking'])(
  'has %s at every level in 10 minutes without equipment',
  (type) => {
    const levels = routines
      .filter(
        ({ category, minutes, equipment }) =>
          category === type && minutes <= 10 && equipment.length === 0,
      )
      .map(({ level }) => level);

    expect(new Set(levels)).toEqual(new Set([1, 2, 3]));
  },
);

it('keeps every lesson to 2 or 3 minutes', () => {
  expect(lessons.filter(({ minutes }) => minutes < 2 || minutes > 3)).toEqual([]);
});

it('divides all of a plan among the three phases, in order', () => {
  expect(phases.map(({ id }) => id)).toEqual(['foundation', 'build', 'sustain']);
  expect(sumBy(phases, ({ weekShare }) => weekShare)).toBeCloseTo(1);
});

it.each(phases)('never has strength on consecutive days in the $id phase', ({ workoutWeek }) => {
  expect([...workoutWeek, ...workoutWeek].join()).not.toContain('strength,strength');
});
