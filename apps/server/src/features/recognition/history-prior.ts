import { countBy, uniq } from 'es-toolkit';
import type { MealHistory } from './meal-analyser';
import { createProbabilities, getProbability, type Probabilities } from './probabilities';

/** What one confirmed meal adds to its foods' prior weight of 1, in a short history. */
const WEIGHT_PER_MEAL = 3;
/** In a longer history than this, a food's share of the meals matters rather than its count. */
const SHORT_HISTORY_MEAL_COUNT = 40;

/** Raises the probability of the foods that the user often confirms. */
export function applyHistoryPrior(
  probabilities: Probabilities,
  history: MealHistory,
): Probabilities {
  const meals = [...history.foodIdsByMealId.values()];
  const mealCounts = countBy(
    meals.flatMap((foodIds) => uniq(foodIds)),
    (foodId) => foodId,
  );
  const weightPerMeal =
    (WEIGHT_PER_MEAL * SHORT_HISTORY_MEAL_COUNT) / (SHORT_HISTORY_MEAL_COUNT + meals.length);
  return createProbabilities(
    [...probabilities.keys()],
    (label) =>
      getProbability(probabilities, label) * (1 + weightPerMeal * (mealCounts[label] ?? 0)),
  );
}
