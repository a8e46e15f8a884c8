import { describe, expect, it } from 'vitest';
import { getFlatAxisBounds } from './flat-axis-bounds';

describe('getFlatAxisBounds', () => {
  it.each([
    { values: [70.2, 70.2], expected: { min: 68, max: 72 } },
    { values: [70.1, 70.2, 70.2], expected: { min: 68, max: 72 } },
    { values: [70.1, 72], expected: { min: 70, max: 74 } },
  ])('centres $values on the nearest tick', ({ values, expected }) => {
    expect(getFlatAxisBounds(values, 2)).toEqual(expected);
  });

  it('keeps the minimum at zero for values of zero', () => {
    expect(getFlatAxisBounds([0, 0], 1)).toEqual({ min: 0, max: 1 });
  });

  it('returns null for values that span an interval', () => {
    expect(getFlatAxisBounds([70, 72], 2)).toBeNull();
  });

  it('returns null without values', () => {
    expect(getFlatAxisBounds([], 2)).toBeNull();
  });
});
