import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { buildFoodData, OUTPUT_PATH } from './build-food-data';

it('reproduces the generated data of @pcos/foods', () => {
  const committedJson = readFileSync(OUTPUT_PATH, 'utf8').trimEnd();

  // Digests keep a failure from printing a megabyte.
  expect(hash('sha256', JSON.stringify(buildFoodData()))).toBe(hash('sha256', committedJson));
});
