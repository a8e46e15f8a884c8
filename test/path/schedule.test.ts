import {
  adjustPlan,
  buildShoppingList,
  listActivities,
  listMealSwaps,
  schedulePlan,
  type PathPlan,
  type PathTask,
  type PlanContext,
} from '@pcos/core';
import { intersection } from 'es-toolkit';
import { assert, describe, expect, it } from 'vitest';
import { buildProfile } from '../factories';
import {
  buildGeneratedPlan,
  buildPathTask,
  buildPlanPreferences,
  buildShoppingTick,
} from '../path-factories';
import { catalogue, listRecipes } from './planned-schedule';

// The plan starts on 15 June 2026.
const PLAN = buildGeneratedPlan(catalogue);
const CONTEXT: PlanContext = { catalogue, profile: buildProfile(), isWeightTopicAllowed: true };

function getFirstWeek(tasks: PathTask[] = [], context = CONTEXT, plan: PathPlan = PLAN) {
  const [week] = schedulePlan(plan, tasks, context);
  assert(week);
  return week;
}

function listRecipeIds(slot: string, ...options: Parameters<typeof getFirstWeek>) {
  return listRecipes([getFirstWeek(...options)], slot).map(({ id }) => id);
}

function buildSwap(overrides: Partial<PathTask>) {
  return buildPathTask({ isDone: false, ...overrides });
}

describe('a stored plan', () => {
  it('is unchanged when an editor reorders the content', () => {
    const { recipes, routines, lessons, actions } = catalogue;
    const reorderedCatalogue = {
      ...catalogue,
      recipes: recipes.toReversed(),
      routines: routines.toReversed(),
      lessons: lessons.toReversed(),
      actions: actions.toReversed(),
    };

    const weeks = schedulePlan(PLAN, [], { ...CONTEXT, catalogue: reorderedCatalogue });

    expect(weeks).toEqual(schedulePlan(PLAN, [], CONTEXT));
  });

  it('replaces only the dinner that an editor removed', () => {
    const [removedId, ...otherIds] = listRecipeIds('dinner');
    const recipes = catalogue.recipes.filter(({ id }) => id !== removedId);

    const dinnerIds = listRecipeIds('dinner', [], {
      ...CONTEXT,
      catalogue: { ...catalogue, recipes },
    });

    expect(dinnerIds).toEqual([expect.not.stringMatching(`^${removedId}$`), ...otherIds]);
  });

  it('replaces a workout that an editor removed', () => {
    const routines = catalogue.routines.filter(
      ({ id }) => id !== PLAN.weeks[0]?.days[0]?.workoutId,
    );

    const week = getFirstWeek([], { ...CONTEXT, catalogue: { ...catalogue, routines } });

    expect(listActivities([week], 'workout')).toHaveLength(5);
  });

  it('hides its lessons on weight once that topic is not allowed', () => {
    const plan = buildGeneratedPlan(catalogue, { goal: 'weight' });

    const week = getFirstWeek([], { ...CONTEXT, isWeightTopicAllowed: false }, plan);

    expect(listActivities([week], 'lesson').map(({ item }) => item.id)).toEqual([
      'what_pcos_is',
      'small_habits',
    ]);
  });

  it('ignores the ticks of another plan', () => {
    const week = getFirstWeek([buildPathTask({ planId: crypto.randomUUID() })]);

    expect(listActivities([week], 'lesson')[0]?.isDone).toBe(false);
  });
});

describe('a swap', () => {
  it("of a dinner also changes the next day's leftovers", () => {
    const swap = buildSwap({ slot: 'dinner', contentId: 'beef_and_broccoli' });

    expect(listRecipeIds('lunch', [swap])[1]).toBe('beef_and_broccoli');
  });

  it('is dropped when the diet later excludes it', () => {
    const swap = buildSwap({ slot: 'dinner', contentId: 'beef_and_broccoli' });
    const profile = buildProfile({ dietPreferences: ['vegetarian'] });

    expect(listRecipeIds('dinner', [swap], { ...CONTEXT, profile })).not.toContain(
      'beef_and_broccoli',
    );
  });

  it("is never offered for another of the week's dinners", () => {
    const week = getFirstWeek();
    const dinner = week.days[0]?.meals.find(({ slot }) => slot === 'dinner');
    assert(dinner);

    const options = listMealSwaps(dinner, week, PLAN, CONTEXT);

    expect(intersection(options, listRecipes([week], 'dinner'))).toEqual([]);
  });
});

describe('a day of light recipes', () => {
  it('gets more of its afternoon snack, up to 1,500 kcal', () => {
    const recipes = catalogue.recipes.map((recipe) => ({
      ...recipe,
      nutrientsPerServing: { ...recipe.nutrientsPerServing, calories: 250 },
    }));

    const week = getFirstWeek([], { ...CONTEXT, catalogue: { ...catalogue, recipes } });

    expect(week.days[0]?.meals.map((meal) => meal.servingCount)).toEqual([1, 1, 1, 2, 1]);
  });
});

describe('adjustPlan', () => {
  const preferences = buildPlanPreferences({ equipment: ['resistance_band'], cookingMinutes: 60 });

  it('keeps the days before today', () => {
    const plan = adjustPlan(PLAN, preferences, CONTEXT, '2026-06-17');

    expect(plan.weeks[0]?.days.slice(0, 2)).toEqual(PLAN.weeks[0]?.days.slice(0, 2));
  });

  it('keeps the menu of the week that has started', () => {
    const plan = adjustPlan(PLAN, preferences, CONTEXT, '2026-06-17');

    expect(plan.weeks[0]?.menu).toEqual(PLAN.weeks[0]?.menu);
  });

  it('uses new equipment from today', () => {
    const plan = adjustPlan(PLAN, preferences, CONTEXT, '2026-06-22');

    expect(plan.weeks[1]?.days[0]?.workoutId).toBe('band_basics');
  });

  it('keeps a finished workout that no longer fits the time', () => {
    const task = buildPathTask({ slot: 'workout', contentId: 'full_body_strength' });
    const plan = adjustPlan(
      PLAN,
      buildPlanPreferences({ dailyMinutes: 15 }),
      CONTEXT,
      '2026-06-16',
    );

    const [workout] = listActivities([getFirstWeek([task], CONTEXT, plan)], 'workout');

    expect(workout).toMatchObject({ item: { id: 'full_body_strength' }, isDone: true });
  });
});

describe('buildShoppingList', () => {
  // The recipe takes 240 g of salmon for two servings, and its leftovers make the second.
  const salmonWeek = getFirstWeek(
    [buildSwap({ slot: 'dinner', contentId: 'miso_salmon' })],
    CONTEXT,
    buildGeneratedPlan(catalogue, { preferences: buildPlanPreferences({ cookingMinutes: 20 }) }),
  );
  const twoDays = { ...salmonWeek, days: salmonWeek.days.slice(0, 2) };

  function listItems(ticks: ReturnType<typeof buildShoppingTick>[] = []) {
    return buildShoppingList(twoDays, catalogue.ingredients, ticks).flatMap(({ items }) => items);
  }

  it('counts the serving that becomes leftovers', () => {
    const salmon = listItems().find(({ ingredient }) => ingredient.id === 'salmon');

    expect(salmon?.quantity).toBe(240);
  });

  it('asks for whole tins and whole vegetables', () => {
    const countedItems = listItems().filter(({ ingredient }) =>
      ['tin', 'whole'].includes(ingredient.unit),
    );

    expect(countedItems.map(({ quantity }) => Number.isInteger(quantity))).toContain(true);
    expect(countedItems.filter(({ quantity }) => !Number.isInteger(quantity))).toEqual([]);
  });

  it.each([
    [240, true],
    [120, false],
  ])('treats a tick for %i g of 240 g as %s', (quantity, expectedIsTicked) => {
    const items = listItems([buildShoppingTick({ ingredientId: 'salmon', quantity })]);

    expect(items.find(({ ingredient }) => ingredient.id === 'salmon')?.isTicked).toBe(
      expectedIsTicked,
    );
  });
});
