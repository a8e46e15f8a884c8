import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { applyHistoryPrior } from './history-prior';
import type { MealHistory } from './meal-analyser';
import { rankFoods } from './probabilities';

function buildHistory(meals: string[][]): MealHistory {
  const entries = meals.map((foodIds, index) => [`meal-${index}`, foodIds] as const);
  return { confirmedPhotos: [], foodIdsByMealId: new Map(entries) };
}

function buildProbabilities(soup: number, dal: number) {
  return new Map(Object.entries({ soup, dal }));
}

describe('applyHistoryPrior', () => {
  it('leaves the probabilities unchanged for an empty history', () => {
    const probabilities = applyHistoryPrior(buildProbabilities(0.75, 0.25), buildHistory([]));

    expect(probabilities).toEqual(buildProbabilities(0.75, 0.25));
  });

  it('ranks a confirmed food above a slightly more probable one', () => {
    const probabilities = applyHistoryPrior(buildProbabilities(0.6, 0.4), buildHistory([['dal']]));

    expect(rankFoods(probabilities)[0].foodId).toBe('dal');
  });

  it('does not overrule a clear photo, however long the history', () => {
    const history = buildHistory(range(500).map(() => ['dal']));

    const probabilities = applyHistoryPrior(buildProbabilities(0.998, 0.002), history);

    expect(rankFoods(probabilities)[0].foodId).toBe('soup');
  });

  it('counts a food once per meal', () => {
    const history = buildHistory([['dal', 'dal', 'soup']]);

    const probabilities = applyHistoryPrior(buildProbabilities(0.5, 0.5), history);

    expect(probabilities.get('dal')).toBe(0.5);
  });
});
