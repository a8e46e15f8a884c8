import { mapNutrientKeys, NUTRIENT_KEYS } from '@pcos/core';
import { round } from 'es-toolkit';
import type { Food, Portion } from './food';

const FIELD_SEPARATOR = '|';
const KINDS: Food['kind'][] = ['usda', 'everyday', 'dish'];
const DEFAULT_PORTION: Portion = { label: '100 g', grams: 100 };

export function encodeFoodRow(food: Food): string {
  const nutrients = NUTRIENT_KEYS.map((key) => {
    const amount = food.nutrientsPer100G[key];
    return amount === null ? '' : round(amount, key === 'calories' ? 0 : 1);
  });
  const portions = food.portions.map(({ label, grams }) => `${label}:${grams}`);
  const fields = [food.id, food.name, KINDS.indexOf(food.kind), ...nutrients, ...portions];
  return fields.join(FIELD_SEPARATOR);
}

export function decodeFoodRow(row: string): Food {
  const [id = '', name = '', kindIndex, ...fields] = row.split(FIELD_SEPARATOR);
  const [firstPortion = DEFAULT_PORTION, ...otherPortions] = fields
    .slice(NUTRIENT_KEYS.length)
    .map((field) => {
      const [label = '', grams] = field.split(':');
      return { label, grams: Number(grams) };
    });
  return {
    id,
    name,
    kind: KINDS[Number(kindIndex)] ?? 'usda',
    nutrientsPer100G: mapNutrientKeys((key) => {
      const field = fields[NUTRIENT_KEYS.indexOf(key)];
      return field ? Number(field) : null;
    }),
    portions: [firstPortion, ...otherPortions],
  };
}
