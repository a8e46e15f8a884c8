import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildFoodData } from './build-food-data';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../packages/foods/src/generated');

for (const [fileName, content] of Object.entries(buildFoodData())) {
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`Wrote ${fileName} (${Buffer.byteLength(json)} bytes)`);
}
