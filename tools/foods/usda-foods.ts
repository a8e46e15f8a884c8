import { MAX_NAME_LENGTH } from '@pcos/core';
import type { Food } from '@pcos/foods';
import type { Sr28Food } from './sr28';

export function convertSr28Food(food: Sr28Food): Food {
  const { calories, carbsG, proteinG, fatG, fibreG } = food;
  const addedSugarG = food.groupCode === '1900' ? food.totalSugarG : null;
  return {
    id: `usda_${food.ndbNumber}`,
    name: food.description.slice(0, MAX_NAME_LENGTH).trim(),
    kind: 'usda',
    nutrientsPer100G: { calories, carbsG, proteinG, fatG, fibreG, addedSugarG },
    portions: [{ label: '100 g', grams: 100 }],
  };
}
