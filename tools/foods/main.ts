import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeFoodRow } from '../../packages/foods/src/food-row';
import { readFoodDefinitions } from './food-definitions';
import { resolveFoods } from './resolve-foods';
import { readSr28Foods } from './sr28';
import { convertSr28Food } from './usda-foods';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../packages/foods/src/generated');

const usdaFoods = readSr28Foods().map(convertSr28Food);
const foods = [...resolveFoods(readFoodDefinitions(), usdaFoods), ...usdaFoods];
const rows = foods.map(encodeFoodRow);
writeFileSync(join(OUTPUT_DIRECTORY, 'food-rows.json'), `${JSON.stringify(rows, null, 1)}\n`);
console.log(`Wrote ${foods.length} foods`);
