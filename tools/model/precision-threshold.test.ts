import { describe, expect, it } from 'vitest';
import { findPrecisionThreshold } from './precision-threshold';

describe('findPrecisionThreshold', () => {
  it('returns the lowest score that keeps minPrecision', () => {
    const outcomes = [false, true, true, false, true];
    const predictions = outcomes.map((isCorrect, score) => ({ score, isCorrect }));

    expect(findPrecisionThreshold(predictions, 0.75)).toBe(1);
  });

  it('throws when no score reaches minPrecision', () => {
    expect(() => findPrecisionThreshold([{ score: 1, isCorrect: false }], 0.9)).toThrow(
      'minPrecision 0.9',
    );
  });
});
