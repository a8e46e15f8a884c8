import type { Food } from './food';
import { decodeFoodRow } from './food-row';
import rows from './generated/food-rows.json';

const DEFAULT_LIMIT = 25;

/** Returns up to `limit` foods that match `query`, best first. */
export function searchFoods(query: string, limit = DEFAULT_LIMIT): Food[] {
  const words = query.toLowerCase().match(/[a-z]+/g);
  if (!words) return [];
  return rows
    .filter((row) => words.every((word) => row.split('|', 2).join().toLowerCase().includes(word)))
    .slice(0, limit)
    .map(decodeFoodRow);
}
