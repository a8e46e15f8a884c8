import type { DetectedItem } from '@pcos/core';
import { createMealItem, getFood } from '@pcos/foods';
import { partition } from 'es-toolkit';
import type { Calibration } from './model-files';
import type { PlateFood } from './plate-foods';
import { computeLogOdds, rankFoods, type Probabilities } from './probabilities';

const ALTERNATIVE_COUNT = 4;
const MAX_FURTHER_FOOD_COUNT = 5;

function createItem(
  foodId: string,
  probabilities: Probabilities,
  isConfident: boolean,
): DetectedItem {
  const food = getFood(foodId);
  if (!food) throw new Error(`Model label "${foodId}" is not a food ID of the nutrition table`);
  const alternativeFoodIds = rankFoods(probabilities)
    .map((candidate) => candidate.foodId)
    .filter((candidateId) => candidateId !== foodId)
    .slice(0, ALTERNATIVE_COUNT);
  return { ...createMealItem(food), alternativeFoodIds, isConfident };
}

/** Returns the best food of the window around a tap, as confident as a further food would be. */
export function createTappedItem(window: Probabilities, calibration: Calibration): DetectedItem {
  const [{ foodId, probability }] = rankFoods(window);
  return createItem(foodId, window, computeLogOdds(probability) >= calibration.confidentPresence);
}

/** Returns the whole photo's best food, then the other `plateFoods` that are present. */
export function selectItems(
  dish: Probabilities,
  plateFoods: PlateFood[],
  calibration: Calibration,
): DetectedItem[] {
  const [{ foodId: mainFoodId, probability }] = rankFoods(dish);
  const [[mainFood], furtherFoods] = partition(
    plateFoods.filter(({ presence }) => presence >= calibration.listedPresence),
    ({ group }) => group.includes(mainFoodId),
  );
  const isConfident = ({ presence }: PlateFood): boolean =>
    presence >= calibration.confidentPresence;
  // The foods of a plate share the whole photo's probability, so a window may vouch for the first.
  const isMainConfirmed = mainFood?.foodId === mainFoodId && isConfident(mainFood);
  return [
    createItem(
      mainFoodId,
      dish,
      probability >= calibration.confidentProbability || isMainConfirmed,
    ),
    ...furtherFoods
      .slice(0, MAX_FURTHER_FOOD_COUNT)
      .map((food) => createItem(food.foodId, food.window, isConfident(food))),
  ];
}
