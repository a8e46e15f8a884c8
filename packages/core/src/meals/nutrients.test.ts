import { describe, expect, it } from 'vitest';
import { buildMealItem } from '../../../../test/factories';
import { estimateCalories, sumNutrients } from './nutrients';

describe('sumNutrients', () => {
  it('adds the known values', () => {
    const items = [buildMealItem({ fibreG: 3 }), buildMealItem({ fibreG: null })];

    expect(sumNutrients(items).amounts).toMatchObject({ proteinG: 68, fibreG: 3 });
  });

  it('marks a total with an unknown value as incomplete', () => {
    const items = [buildMealItem({ fibreG: 3 }), buildMealItem({ fibreG: null })];

    expect(sumNutrients(items).incompleteKeys).toEqual(['fibreG']);
  });

  it('treats 0 as known', () => {
    expect(sumNutrients([buildMealItem({ fibreG: 0 })]).incompleteKeys).toEqual([]);
  });
});

describe('estimateCalories', () => {
  it.each([
    [{ carbsG: 30, proteinG: 25, fatG: 20 }, 400],
    [{ carbsG: 30, proteinG: 25, fatG: null }, null],
    [{ carbsG: 5000, proteinG: 5000, fatG: 5000 }, 50_000],
  ])('for %o returns %s', (macronutrients, expectedCalories) => {
    expect(estimateCalories(buildMealItem(macronutrients))).toBe(expectedCalories);
  });
});
