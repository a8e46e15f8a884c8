import type { Food } from './food';
import { decodeFoodRow } from './food-row';
import rows from './generated/food-rows.json';

export function getFood(id: string): Food | undefined {
  const prefix = `${id}|`;
  const row = rows.find((candidate) => candidate.startsWith(prefix));
  return row === undefined ? undefined : decodeFoodRow(row);
}
