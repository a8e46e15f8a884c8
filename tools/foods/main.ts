import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildFoodData, OUTPUT_DIRECTORY } from './build-food-data';

for (const [fileName, content] of Object.entries(buildFoodData())) {
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`Wrote ${fileName} (${Buffer.byteLength(json)} bytes)`);
}
