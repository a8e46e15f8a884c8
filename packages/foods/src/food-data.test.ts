import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createFoodCatalogue } from './food-catalogue';
import { parseFoodData } from './food-data';

it('searches the generated file after reading it as text', () => {
  const json = readFileSync(new URL('generated/food_data.json', import.meta.url), 'utf8');

  const { searchFoods } = createFoodCatalogue(parseFoodData(json));

  expect(searchFoods('banana', 1)).toMatchObject([{ id: 'banana' }]);
});
