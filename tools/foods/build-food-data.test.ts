import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { buildFoodData, OUTPUT_DIRECTORY } from './build-food-data';

it('reproduces the generated files of @pcos/foods', () => {
  const staleFileNames = Object.entries(buildFoodData())
    .filter(([fileName, content]) => {
      const committedJson = readFileSync(join(OUTPUT_DIRECTORY, fileName), 'utf8');
      return committedJson.trimEnd() !== JSON.stringify(content);
    })
    .map(([fileName]) => fileName);

  expect(staleFileNames).toEqual([]);
});
