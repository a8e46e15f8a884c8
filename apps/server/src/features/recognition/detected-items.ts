import type { DetectedItem } from '@pcos/core';
import { createMealItem, getFood } from '@pcos/foods';
import { partition } from 'es-toolkit';
import type { Calibration } from './model-files';
import type { PlateFood } from './plate-foods';
import { rankFoods, type Probabilities } from './probabilities';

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

export function createBestItem(
  probabilities: Probabilities,
  calibration: Calibration,
): DetectedItem {
  const [{ foodId, probability }] = rankFoods(probabilities);
  return createItem(foodId, probabilities, probability >= calibration.confidentProbability);
}

/** Returns the whole photo's best food, then the other `plateFoods` that are present. */
export function selectItems(
  dish: Probabilities,
  plateFoods: PlateFood[],
  calibration: Calibration,
): DetectedItem[] {
  const mainItem = createBestItem(dish, calibration);
  const [[mainFood], furtherFoods] = partition(
    plateFoods.filter(({ presence }) => presence >= calibration.listedPresence),
    ({ group }) => group.some((label) => label === mainItem.foodId),
  );
  const isConfident = ({ presence }: PlateFood): boolean =>
    presence >= calibration.confidentPresence;
  // The foods of a plate share the whole photo's probability, so a window may vouch for the first.
  const isMainConfirmed = mainFood?.foodId === mainItem.foodId && isConfident(mainFood);
  return [
    { ...mainItem, isConfident: mainItem.isConfident || isMainConfirmed },
    ...furtherFoods
      .slice(0, MAX_FURTHER_FOOD_COUNT)
      .map((food) => createItem(food.foodId, food.window, isConfident(food))),
  ];
}
