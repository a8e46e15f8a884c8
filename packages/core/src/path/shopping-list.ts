import { groupBy, round, sortBy, sumBy } from 'es-toolkit';
import {
  aisleSchema,
  type Aisle,
  type Ingredient,
  type IngredientUnit,
} from '../content/ingredient';
import type { ScheduledWeek } from './schedule';
import type { ShoppingTick } from './task';

/** A shop sells these whole. */
const COUNTED_UNITS: readonly IngredientUnit[] = ['whole', 'clove', 'slice', 'tin'];
const QUANTITY_FRACTION_DIGITS = 3;

export interface ShoppingItem {
  ingredient: Ingredient;
  quantity: number;
  isTicked: boolean;
}

export interface ShoppingSection {
  aisle: Aisle;
  items: ShoppingItem[];
}

/** Returns what one person needs for `week`, by aisle. `ticks` are those of that week. */
export function buildShoppingList(
  week: ScheduledWeek,
  ingredients: readonly Ingredient[],
  ticks: readonly ShoppingTick[],
): ShoppingSection[] {
  const uses = week.days
    .flatMap((day) => day.meals)
    .flatMap(
      ({ recipe, servingCount }) =>
        recipe?.body?.ingredients.map(({ ingredientId, quantity }) => ({
          ingredientId,
          quantity: (quantity * servingCount) / recipe.servingCount,
        })) ?? [],
    );
  const usesById = groupBy(uses, (use) => use.ingredientId);
  const items = sortBy(ingredients, ['name']).flatMap((ingredient) => {
    const usedQuantity = sumBy(usesById[ingredient.id] ?? [], (use) => use.quantity);
    const exactQuantity = round(usedQuantity, QUANTITY_FRACTION_DIGITS);
    if (exactQuantity === 0) return [];
    const isCounted = COUNTED_UNITS.includes(ingredient.unit);
    const quantity = isCounted ? Math.ceil(exactQuantity) : exactQuantity;
    const tick = ticks.find(({ ingredientId }) => ingredientId === ingredient.id);
    return { ingredient, quantity, isTicked: tick !== undefined && tick.quantity >= quantity };
  });
  return aisleSchema.options
    .map((aisle) => ({ aisle, items: items.filter((item) => item.ingredient.aisle === aisle) }))
    .filter((section) => section.items.length > 0);
}
