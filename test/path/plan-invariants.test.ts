import {
  activityLevelSchema,
  avoidedFoodSchema,
  dietPreferenceSchema,
  equipmentSchema,
  generatePlanWeeks,
  goalSchema,
  listActivities,
  listMealShortages,
  listSuitableRecipes,
  pathPlanSchema,
  schedulePlan,
  type PlanInput,
  type Recipe,
  type ScheduledWeek,
} from '@pcos/core';
import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPathPlan } from '../path-factories';
import { catalogue, generateSchedule, listRecipes } from './planned-schedule';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };

const inputArbitrary: fc.Arbitrary<PlanInput> = fc.record({
  goal: fc.constantFrom(...goalSchema.options),
  weekCount: fc.integer({ min: 8, max: 24 }),
  preferences: fc.record({
    dailyMinutes: fc.integer({ min: 15, max: 60 }),
    equipment: fc.subarray(equipmentSchema.options),
    cookingMinutes: fc.integer({ min: 15, max: 60 }),
    avoidedFoods: fc.oneof(
      { arbitrary: fc.subarray(avoidedFoodSchema.options, { maxLength: 3 }), weight: 3 },
      { arbitrary: fc.subarray(avoidedFoodSchema.options), weight: 1 },
    ),
  }),
  profile: fc.record({
    goals: fc.subarray(goalSchema.options),
    dietPreferences: fc.subarray(dietPreferenceSchema.options),
    activityLevel: fc.constantFrom(...activityLevelSchema.options),
  }),
  isWeightTopicAllowed: fc.boolean(),
});

function assertForAllPlans(check: (weeks: ScheduledWeek[], input: PlanInput) => void): void {
  fc.assert(
    fc.property(inputArbitrary, (input) => check(generateSchedule(input), input)),
    RUN_OPTIONS,
  );
}

/** Reads the ingredients themselves, and not the recipe's summary that the planner reads. */
function hasExcludedFood(recipe: Recipe, { preferences, profile }: PlanInput): boolean {
  const foods = catalogue.ingredients
    .filter(({ id }) => recipe.body?.ingredients.some((use) => use.ingredientId === id))
    .flatMap(({ allergens, foodGroups }) => [...allergens, ...foodGroups]);
  return (
    foods.some((food) => preferences.avoidedFoods.includes(food)) ||
    profile.dietPreferences.some((diet) => !recipe.diets.includes(diet))
  );
}

describe('every plan', () => {
  it('holds no excluded food', () => {
    assertForAllPlans((weeks, input) => {
      const recipes = uniq(listRecipes(weeks));
      expect(recipes.filter((recipe) => hasExcludedFood(recipe, input))).toEqual([]);
    });
  });

  it('holds no excluded food after the diet and the foods to avoid change', () => {
    const property = fc.property(inputArbitrary, inputArbitrary, (input, laterInput) => {
      const weeks = generatePlanWeeks(input, catalogue);
      const plan = buildPathPlan({ weeks, preferences: laterInput.preferences });

      const recipes = uniq(listRecipes(schedulePlan(plan, [], { ...laterInput, catalogue })));

      expect(recipes.filter((recipe) => hasExcludedFood(recipe, laterInput))).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('stays within the cooking time', () => {
    assertForAllPlans((weeks, { preferences }) => {
      const minutes = listRecipes(weeks).map((recipe) => recipe.minutes);
      expect(Math.max(...minutes)).toBeLessThanOrEqual(preferences.cookingMinutes);
    });
  });

  it("fits each day's lesson, workout and action into the daily minutes", () => {
    assertForAllPlans((weeks, { preferences }) => {
      const days = weeks.flatMap((week) => week.days);
      const minutes = days.map((day) => sumBy(day.activities, ({ item }) => item.minutes));
      expect(Math.max(...minutes)).toBeLessThanOrEqual(preferences.dailyMinutes);
    });
  });

  it('needs only the equipment that the user has', () => {
    assertForAllPlans((weeks, { preferences }) => {
      const equipment = listActivities(weeks, 'workout').flatMap(({ item }) =>
        item.kind === 'routine' ? item.equipment : [],
      );
      expect(equipment.filter((item) => !preferences.equipment.includes(item))).toEqual([]);
    });
  });

  it('has five or six workouts in each week, and so a rest day', () => {
    assertForAllPlans((weeks) => {
      const counts = weeks.map((week) => listActivities([week], 'workout').length);
      expect(uniq(counts).sort()).toEqual([5, 6]);
    });
  });

  it('has an action on each day', () => {
    assertForAllPlans((weeks, { weekCount }) => {
      expect(listActivities(weeks, 'action')).toHaveLength(weekCount * 7);
    });
  });

  it('repeats no dinner within a week', () => {
    assertForAllPlans((weeks) => {
      const dinnersByWeek = weeks.map((week) => listRecipes([week], 'dinner').map(({ id }) => id));
      expect(dinnersByWeek).toEqual(dinnersByWeek.map((ids) => uniq(ids)));
    });
  });

  it('gives each fully planned day at least 1,500 kcal', () => {
    assertForAllPlans((weeks) => {
      const calories = weeks
        .flatMap((week) => week.days)
        .filter((day) => day.meals.every((meal) => meal.recipe !== null))
        .map((day) =>
          sumBy(
            day.meals,
            (meal) => (meal.recipe?.nutrientsPerServing.calories ?? 0) * meal.servingCount,
          ),
        );
      expect(Math.min(...calories)).toBeGreaterThanOrEqual(1500);
    });
  });

  it('reports a shortage exactly when a meal is left open', () => {
    assertForAllPlans((weeks, { profile, preferences, weekCount }) => {
      const recipes = listSuitableRecipes(catalogue.recipes, profile, preferences);
      const hasOpenMeal = listRecipes(weeks).length < weekCount * 7 * 5;
      expect(listMealShortages(recipes).length > 0).toBe(hasOpenMeal);
    });
  });

  it('mentions weight only when that is allowed', () => {
    assertForAllPlans((weeks, { isWeightTopicAllowed }) => {
      const mentionsWeight = [
        ...listActivities(weeks, 'lesson'),
        ...listActivities(weeks, 'action'),
      ].some(({ item }) => item.kind !== 'routine' && item.mentionsWeight);
      expect(mentionsWeight && !isWeightTopicAllowed).toBe(false);
    });
  });

  it('is a valid record', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const plan = buildPathPlan({ weeks: generatePlanWeeks(input, catalogue) });
      expect(pathPlanSchema.safeParse(plan).error).toBeUndefined();
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
