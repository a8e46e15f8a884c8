import { assert, property, string } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listFoods, searchFoods } from './imported-foods';

function searchIds(query: string, limit?: number): string[] {
  return searchFoods(query, limit).map(({ id }) => id);
}

describe('searchFoods', () => {
  it.each([
    ['a plural', 'bananas', 'banana'],
    ['a singular', 'strawberry', 'strawberries'],
    ['a misspelt plural', 'blueberrys', 'blueberries'],
    ['a prefix', 'brocc', 'broccoli'],
    ['several prefixes', 'chick curr', 'chicken_curry'],
    ['a missing letter', 'brocoli', 'broccoli'],
    ['swapped letters', 'quinao', 'quinoa'],
    ['a prefix with a typo', 'avaca', 'avocado'],
    ['accents that the name lacks', 'pâella', 'paella'],
    ['missing accents', 'creme brulee', 'creme_brulee'],
    ['a curly apostrophe', 'Shepherd’s pie', 'shepherds_pie'],
    ['an American name', 'zucchini', 'courgette'],
    ['an American spelling', 'greek yogurt', 'greek_yogurt'],
    ['words in another order', 'rice brown', 'brown_rice'],
    ['joined words', 'icecream', 'ice_cream'],
    ['a split word', 'chick peas', 'chickpeas'],
    ['a quantity', '2 large bananas', 'banana'],
    ['a preparation', 'grilled salmon', 'salmon'],
    ['a preparation that names a dish', 'fried rice', 'fried_rice'],
    ['an excluded ingredient', 'tea no sugar', 'tea'],
    ['a flavour that the table lacks', 'strawberry cheesecake', 'cheesecake'],
  ])('ranks the expected food first for %s', (_description, query, expectedId) => {
    expect(searchIds(query, 1)).toEqual([expectedId]);
  });

  it('ranks curated foods above USDA rows', () => {
    const kinds = searchFoods('cheddar').map(({ kind }) => kind);

    expect(kinds.lastIndexOf('everyday')).toBeLessThan(kinds.indexOf('usda'));
  });

  it.each(['beef tongue', 'beef tounge'])('finds a food that only USDA has by "%s"', (query) => {
    expect(searchIds(query, 2)).toContain('usda_13340');
  });

  it('finds every curated food by its name among the first three', () => {
    const missedFoods = listFoods().filter(
      ({ id, name, kind }) => kind !== 'usda' && !searchIds(name, 3).includes(id),
    );

    expect(missedFoods).toEqual([]);
  });

  it.each(['', '   ', '?!', 'xqzzy'])('returns nothing for "%s"', (query) => {
    expect(searchFoods(query)).toEqual([]);
  });

  it('returns at most limit foods', () => {
    expect(searchFoods('c', 7)).toHaveLength(7);
  });

  it.each([-1, 1.5, NaN])('rejects the limit %s', (limit) => {
    expect(() => searchFoods('rice', limit)).toThrow(`Invalid limit ${limit}`);
  });

  it('returns distinct foods for any text', () => {
    const hasDistinctResults = property(string({ maxLength: 200 }), (query) => {
      const ids = searchIds(query);
      expect(new Set(ids).size).toBe(ids.length);
    });

    assert(hasDistinctResults, { seed: 1 });
  });
});
