import { describe, expect, it } from 'vitest';
import { encodeFeatures, findSimilarMealId } from './photo-features';

const DAL = new Map(Object.entries({ dal: 1, pizza: 0 }));
const PIZZA = new Map(Object.entries({ dal: 0, pizza: 1 }));

function buildFeatures(embedding: number[], probabilities = DAL): Uint8Array {
  return encodeFeatures(Float32Array.from(embedding), probabilities);
}

describe('findSimilarMealId', () => {
  it('returns the meal with the closest photo', () => {
    const photos = [
      { mealId: 'close', features: buildFeatures([1, 1]) },
      { mealId: 'closest', features: buildFeatures([1, -0.1]) },
    ];

    expect(findSimilarMealId(buildFeatures([1, 0]), photos)).toBe('closest');
  });

  it('returns the most recent of equally close meals', () => {
    const features = buildFeatures([1, 0]);
    const photos = ['recent', 'old'].map((mealId) => ({ mealId, features }));

    expect(findSimilarMealId(features, photos)).toBe('recent');
  });

  it('matches features that were stored before a label was added', () => {
    const photos = [{ mealId: 'meal', features: buildFeatures([1, 0]) }];
    const extendedProbabilities = new Map([...DAL, ['ramen', 0]]);

    expect(findSimilarMealId(buildFeatures([1, 0], extendedProbabilities), photos)).toBe('meal');
  });

  it.each([
    ['the same food with another look', buildFeatures([-1, 0])],
    ['the same look with another food', buildFeatures([1, 0], PIZZA)],
    ['features of another format', buildFeatures([1, 0]).fill(0, 0, 1)],
    ['empty features', new Uint8Array()],
  ])('returns null for %s', (_, features) => {
    expect(findSimilarMealId(buildFeatures([1, 0]), [{ mealId: 'meal', features }])).toBeNull();
  });
});
