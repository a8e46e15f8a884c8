import { describe, expect, it } from 'vitest';
import { buildMealItem } from '../../../../test/factories';
import { resizeMealItem } from './meal';
import { scoreMealItems } from './meal-score';
import { getAdjacentPortions, getMaxPortionG } from './portion';

const ITEM = buildMealItem({
  portionG: 100,
  calories: 500,
  carbsG: 50,
  proteinG: 25,
  fatG: 100,
  fibreG: 12.5,
  addedSugarG: 50,
});

describe('resizeMealItem', () => {
  it('multiplies every nutrient by 0.18 from 100 g to 18 g', () => {
    expect(resizeMealItem(ITEM, 18)).toMatchObject({
      portionG: 18,
      calories: 90,
      carbsG: 9,
      proteinG: 4.5,
      fatG: 18,
      fibreG: 2.25,
      addedSugarG: 9,
    });
  });

  it('changes the score with the portion', () => {
    const scores = [100, 18].map((grams) => scoreMealItems([resizeMealItem(ITEM, grams)]).score);

    expect(scores).toEqual([70, 60]);
  });

  it('keeps an unknown value unknown', () => {
    expect(resizeMealItem({ ...ITEM, fibreG: null }, 18).fibreG).toBeNull();
  });

  it('restores the nutrients when the portion is restored', () => {
    expect(resizeMealItem(resizeMealItem(ITEM, 0.7), 100).fibreG).toBeCloseTo(12.5, 9);
  });
});

describe('getMaxPortionG', () => {
  it('is the weight limit for an ordinary food', () => {
    expect(getMaxPortionG(buildMealItem())).toBe(5000);
  });

  it('stops where a nutrient would exceed its limit', () => {
    expect(getMaxPortionG(buildMealItem({ portionG: 10, calories: 5000 }))).toBe(100);
  });
});

describe('getAdjacentPortions', () => {
  it.each([
    [240, 240, { smallerG: 120, largerG: 360 }],
    [200, 240, { smallerG: 120, largerG: 240 }],
    [120, 240, { smallerG: null, largerG: 240 }],
    [14, 4.5, { smallerG: 13.5, largerG: 18 }],
    [4950, 300, { smallerG: 4800, largerG: null }],
  ])('steps from %d g with a serving of %d g', (portionG, servingG, expectedPortions) => {
    expect(getAdjacentPortions(buildMealItem({ portionG }), servingG)).toEqual(expectedPortions);
  });
});
