import { describe, expect, it } from 'vitest';
import { estimateAddedSugarG } from './added-sugar';

describe('estimateAddedSugarG', () => {
  it.each([
    ['fruits', 'Bananas, raw', 12, 0],
    ['dairy', 'Milk, whole', 5, 0],
    ['beverages', 'Beverages, almond milk, unsweetened', 1, 0],
    ['beverages', 'Beverages, carbonated, cola, regular', 10, 10],
    ['sweets', 'Honey', 82, 82],
    ['dairy', 'Yogurt, vanilla, low fat', 14, 9],
    ['fruits', 'Peaches, canned, heavy syrup pack', 19, 12],
    ['baked_foods', 'Bread, pita, white', 1, 0],
  ])(
    'estimates %s "%s" with %i g of sugar as %i g',
    (group, description, totalSugarG, expected) => {
      expect(estimateAddedSugarG({ group, description, totalSugarG, carbsG: 90 })).toBe(expected);
    },
  );

  it('returns null for a sweetened food whose total sugar is unknown', () => {
    const food = { group: 'sweets', description: 'Candies', totalSugarG: null, carbsG: 60 };

    expect(estimateAddedSugarG(food)).toBeNull();
  });

  it('returns 0 for an unprocessed food whose total sugar is unknown', () => {
    const food = { group: 'fruits', description: 'Quinces, raw', totalSugarG: null, carbsG: 15 };

    expect(estimateAddedSugarG(food)).toBe(0);
  });
});
