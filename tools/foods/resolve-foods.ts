import { scaleNutrients, sumNutrients, mapNutrientKeys, type Nutrients } from '@pcos/core';
import type { Food } from '@pcos/foods';
import { sumBy } from 'es-toolkit';
import type { FoodDefinition } from './food-definitions';

function indexDefinitions(definitions: FoodDefinition[]): Map<string, FoodDefinition> {
  const definitionsById = new Map<string, FoodDefinition>();
  for (const definition of definitions) {
    if (definitionsById.has(definition.id)) throw new Error(`Duplicate food id "${definition.id}"`);
    definitionsById.set(definition.id, definition);
  }
  return definitionsById;
}

/**
 * Computes each definition's nutrients from its ingredients, which are `usdaFoods` or other
 * definitions. A nutrient that is unknown for any ingredient is unknown for the food.
 */
export function resolveFoods(definitions: FoodDefinition[], usdaFoods: Food[]): Food[] {
  const definitionsById = indexDefinitions(definitions);
  const usdaFoodsById = new Map(usdaFoods.map((food) => [food.id, food]));

  function computeNutrientsPer100G(foodId: string, parentIds: string[]): Nutrients {
    const usdaFood = usdaFoodsById.get(foodId);
    if (usdaFood) return usdaFood.nutrientsPer100G;

    const path = [...parentIds, foodId];
    const definition = definitionsById.get(foodId);
    if (!definition) throw new Error(`Unknown ingredient: ${path.join(' > ')}`);
    if (parentIds.includes(foodId)) throw new Error(`Circular recipe: ${path.join(' > ')}`);

    const cookedWeightG = sumBy(definition.ingredients, ({ grams }) => grams) * definition.yield;
    const { amounts, incompleteKeys } = sumNutrients(
      definition.ingredients.map(({ foodId: ingredientId, grams }) =>
        scaleNutrients(computeNutrientsPer100G(ingredientId, path), grams / cookedWeightG),
      ),
    );
    return mapNutrientKeys((key) => (incompleteKeys.includes(key) ? null : amounts[key]));
  }

  return definitions.map(({ id, name, kind, portions }) => ({
    id,
    name,
    kind,
    nutrientsPer100G: computeNutrientsPer100G(id, []),
    portions,
  }));
}
