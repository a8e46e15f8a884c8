import { writeFileSync } from 'node:fs';
import { buildFoodData, OUTPUT_PATH } from './build-food-data';

const json = `${JSON.stringify(buildFoodData())}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${OUTPUT_PATH} (${Buffer.byteLength(json)} bytes)`);
