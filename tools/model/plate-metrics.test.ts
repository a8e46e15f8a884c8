import { describe, expect, it } from 'vitest';
import { computePlateMetrics } from './plate-metrics';

const LABEL_GROUPS = new Map([['fish', ['salmon', 'white_fish']]]);

function buildResult(labels: string[], foodIds: string[]) {
  return { labels, items: foodIds.map((foodId) => ({ foodId })) };
}

describe('computePlateMetrics', () => {
  it('micro-averages over the labels of all plates', () => {
    const results = [
      buildResult(['rice', 'dal', 'naan'], ['rice']),
      buildResult(['peas', 'pork'], ['peas', 'pie', 'corn']),
    ];

    expect(computePlateMetrics(results, LABEL_GROUPS)).toEqual({
      precision: 0.5,
      recall: 0.4,
      f1: 4 / 9,
    });
  });

  it('counts the variants of a group as one label', () => {
    const results = [buildResult(['fish'], ['salmon', 'white_fish'])];

    expect(computePlateMetrics(results, LABEL_GROUPS).f1).toBe(1);
  });
});
