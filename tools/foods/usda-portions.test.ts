import { describe, expect, it } from 'vitest';
import { selectUsdaPortions } from './usda-portions';

describe('selectUsdaPortions', () => {
  it.each([
    ['2 tbsp', 30, { label: '2 tablespoons', grams: 30 }],
    ['1 cup, chopped', 150, { label: '1 cup', grams: 150 }],
    ['.5 cup', 60, { label: '1 cup', grams: 120 }],
    ['8 fl oz', 240, { label: '8 fluid ounces', grams: 240 }],
    ['1 cubic inch', 17, { label: '100 g', grams: 100 }],
    ['1 package', 900, { label: '100 g', grams: 100 }],
  ])('converts "%s" of %i g', (description, grams, expected) => {
    expect(selectUsdaPortions({ calories: 100, measures: [{ description, grams }] })).toEqual([
      expected,
    ]);
  });

  it('puts the measure nearest to a typical serving first', () => {
    const measures = [
      { description: '1 cup', grams: 143 },
      { description: '1 oz', grams: 28 },
    ];

    const [typicalPortion] = selectUsdaPortions({ calories: 579, measures });

    expect(typicalPortion.label).toBe('1 ounce');
  });
});
