import { mealItemSchema } from '@pcos/core';
import { describe, expect, it } from 'vitest';
import { createMealItem } from './food';
import { getFood, listFoods } from './imported-foods';

const foods = listFoods();
const curatedFoods = foods.filter(({ kind }) => kind !== 'usda');

describe('getFood', () => {
  it('returns an everyday food with its nutrients and portions', () => {
    expect(getFood('banana')).toEqual({
      id: 'banana',
      name: 'Banana',
      kind: 'everyday',
      nutrientsPer100G: {
        calories: 89,
        carbsG: 22.8,
        proteinG: 1.1,
        fatG: 0.3,
        fibreG: 2.6,
        addedSugarG: 0,
      },
      portions: [
        { label: '1 banana', grams: 118 },
        { label: '1 cup', grams: 150 },
      ],
    });
  });

  it('returns a USDA row by its NDB number', () => {
    expect(getFood('usda_01001')).toMatchObject({ name: 'Butter, salted', kind: 'usda' });
  });

  it('returns null for a nutrient that the source lacks', () => {
    expect(getFood('tempeh')?.nutrientsPer100G.fibreG).toBeNull();
  });

  it.each(['', 'banan', 'banana 1', 'zzz', 'usda_99999', '__proto__'])(
    'returns undefined for the unknown id "%s"',
    (id) => {
      expect(getFood(id)).toBeUndefined();
    },
  );

  it('finds every food of the table by its id', () => {
    expect(foods.filter(({ id }) => getFood(id)?.id !== id)).toEqual([]);
  });
});

describe('the food table', () => {
  it.each([
    ['everyday', 400],
    ['dish', 150],
    ['usda', 8789],
  ])('has foods of kind %s, at least %i', (kind, minCount) => {
    expect(foods.filter((food) => food.kind === kind).length).toBeGreaterThanOrEqual(minCount);
  });

  it('makes a valid meal item of every food', () => {
    const invalidFoods = foods.filter(
      (food) => !mealItemSchema.safeParse(createMealItem(food)).success,
    );

    expect(invalidFoods).toEqual([]);
  });

  it('has no typical serving above 1,100 kcal', () => {
    expect(foods.filter((food) => (createMealItem(food).calories ?? 0) > 1100)).toEqual([]);
  });

  it('has no food with more added sugar than carbohydrate', () => {
    const invalidFoods = foods.filter(
      ({ nutrientsPer100G: { addedSugarG, carbsG } }) => (addedSugarG ?? 0) > (carbsG ?? 0),
    );

    expect(invalidFoods).toEqual([]);
  });

  it('has no curated food whose macronutrients outweigh it', () => {
    const invalidFoods = curatedFoods.filter(
      ({ nutrientsPer100G: { carbsG, proteinG, fatG } }) =>
        (carbsG ?? 0) + (proteinG ?? 0) + (fatG ?? 0) > 100,
    );

    expect(invalidFoods).toEqual([]);
  });

  it('gives each curated food its own name', () => {
    expect(new Set(curatedFoods.map(({ name }) => name)).size).toBe(curatedFoods.length);
  });

  it.each(['olive_oil', 'butter'])('measures %s in teaspoons and tablespoons', (id) => {
    expect(getFood(id)?.portions.map(({ label }) => label)).toEqual(['1 teaspoon', '1 tablespoon']);
  });
});
