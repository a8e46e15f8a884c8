import { mapNutrientKeys } from '@pcos/core';
import { describe, expect, it } from 'vitest';
import { describePortion } from './describe-portion';
import type { Food } from './food';
import { listFoods } from './imported-foods';

function buildFood(...portions: Food['portions']): Food {
  const nutrientsPer100G = mapNutrientKeys(() => null);
  return { id: 'food', name: 'Food', kind: 'everyday', nutrientsPer100G, portions };
}

describe('describePortion', () => {
  it.each([
    ['1 cup', 160, 165, 'About 1 cup'],
    ['1 cup', 160, 80, 'About half a cup'],
    ['1 slice', 36, 54, 'About 1½ slices'],
    ['1 apple', 150, 75, 'About half an apple'],
    ['half an avocado', 70, 140, 'About 1 avocado'],
    ['2 sausages', 90, 45, 'About 1 sausage'],
    ['1 small glass', 125, 250, 'About 2 small glasses'],
    ['1 strawberry', 12, 100, 'About 8 strawberries'],
  ])('scales "%s" of %i g to %i g', (label, grams, portionG, expected) => {
    expect(describePortion(buildFood({ label, grams }), portionG)).toBe(expected);
  });

  it('prefers the measure with a count near 1', () => {
    const food = buildFood({ label: '1 tablespoon', grams: 12 }, { label: '1 cup', grams: 158 });

    expect(describePortion(food, 168)).toBe('About 1 cup');
  });

  it.each([10, 115, 5000, 0, -160, NaN])('returns null for %s g of a 160 g cup', (portionG) => {
    expect(describePortion(buildFood({ label: '1 cup', grams: 160 }), portionG)).toBeNull();
  });

  it('returns null for a food that has only a weight', () => {
    expect(describePortion(buildFood({ label: '100 g', grams: 100 }), 10)).toBeNull();
  });

  it('describes the typical serving of every curated food by its label', () => {
    const misdescribedFoods = listFoods().filter((food) => {
      const [{ label, grams }] = food.portions;
      return food.kind !== 'usda' && describePortion(food, grams) !== `About ${label}`;
    });

    expect(misdescribedFoods).toEqual([]);
  });
});
