import { describe, expect, it } from 'vitest';
import { listSuggestedRules, scoreMeal, scoreMealItems } from './meal-score';
import type { NutrientAmounts } from './nutrients';

/** Half of its energy is carbs, so no rule applies. */
const NEUTRAL_MEAL: NutrientAmounts = {
  calories: 400,
  carbsG: 50,
  proteinG: 10,
  fatG: 18,
  fibreG: 2,
  addedSugarG: 0,
};

describe('scoreMeal', () => {
  it.each([
    ['no rule', {}, 50],
    ['fibre just below 8 g', { fibreG: 7.99 }, 50],
    ['fibre of 8 g', { fibreG: 8 }, 65],
    ['protein just below 20 g', { proteinG: 19.99 }, 50],
    ['protein of 20 g', { proteinG: 20 }, 65],
    ['a carb share of 40 %', { carbsG: 40 }, 60],
    ['a carb share just above 40 %', { carbsG: 40.01 }, 50],
    ['a carb share of 60 %', { carbsG: 60 }, 50],
    ['a carb share just above 60 %', { carbsG: 60.01 }, 35],
    ['added sugar of 10 g', { addedSugarG: 10 }, 50],
    ['added sugar just above 10 g', { addedSugarG: 10.01 }, 30],
    ['both deductions', { carbsG: 90, addedSugarG: 30 }, 15],
    ['0 kcal without carbs', { calories: 0, carbsG: 0 }, 50],
    ['0 kcal with carbs', { calories: 0, carbsG: 5 }, 50],
  ])('scores %s', (_description, overrides, expectedScore) => {
    expect(scoreMeal({ ...NEUTRAL_MEAL, ...overrides }).score).toBe(expectedScore);
  });

  it('gives one reason for each rule that applies', () => {
    const result = scoreMeal({ ...NEUTRAL_MEAL, fibreG: 9, proteinG: 25, carbsG: 30 });

    expect(result).toEqual({
      score: 90,
      reasons: [
        { rule: 'high_fibre', points: 15, value: 9 },
        { rule: 'high_protein', points: 15, value: 25 },
        { rule: 'low_carb_share', points: 10, value: 0.3 },
      ],
    });
  });
});

describe('scoreMealItems', () => {
  it('reaches a threshold that a floating-point sum misses', () => {
    const items = Array.from({ length: 10 }, () => ({ ...NEUTRAL_MEAL, proteinG: 0, fibreG: 0.8 }));

    expect(scoreMealItems(items).score).toBe(65);
  });

  it.each(['calories', 'carbsG'])('applies no carb rule when %s is unknown for an item', (key) => {
    const item = { ...NEUTRAL_MEAL, carbsG: 10, proteinG: 0 };

    expect(scoreMealItems([item, { ...item, [key]: null }]).reasons).toEqual([]);
  });
});

describe('listSuggestedRules', () => {
  it.each([
    [{}, ['high_protein', 'high_fibre']],
    [{ proteinG: 20 }, ['high_fibre']],
    [{ proteinG: 20, fibreG: 8, addedSugarG: 40 }, []],
    [{ fibreG: null }, ['high_protein']],
  ])('for %o suggests %o', (overrides, expectedRules) => {
    expect(listSuggestedRules([{ ...NEUTRAL_MEAL, ...overrides }])).toEqual(expectedRules);
  });
});
