import {
  dietPreferenceSchema,
  generatePlanWeeks,
  listActivities,
  listMealShortages,
  listSuitableRecipes,
  type DietPreference,
  type ScheduledWeek,
} from '@pcos/core';
import { countBy, intersection, sumBy, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildProfile } from '../factories';
import { buildPlanInput, buildPlanPreferences } from '../path-factories';
import { catalogue, generateSchedule, listRecipes } from './planned-schedule';

const DIETS: DietPreference[][] = [
  [],
  ...dietPreferenceSchema.options.map((diet) => [diet]),
  ['vegan', 'gluten_free'],
];

const USERS = {
  lowActivity: buildPlanInput({
    goal: 'energy',
    profile: { goals: [], dietPreferences: ['vegan', 'gluten_free'], activityLevel: 'low' },
    preferences: buildPlanPreferences({ dailyMinutes: 15, cookingMinutes: 20 }),
  }),
  highActivity: buildPlanInput({
    goal: 'weight',
    profile: { goals: ['skin'], dietPreferences: [], activityLevel: 'high' },
    preferences: buildPlanPreferences({
      dailyMinutes: 35,
      cookingMinutes: 60,
      equipment: ['dumbbells'],
    }),
  }),
  lightActivity: buildPlanInput({
    goal: 'fertility',
    profile: { goals: [], dietPreferences: ['halal', 'dairy_free'], activityLevel: 'light' },
    preferences: buildPlanPreferences({ equipment: ['resistance_band'], avoidedFoods: ['fish'] }),
  }),
};

function sumWorkoutLoad(week: ScheduledWeek): number {
  return sumBy(listActivities([week], 'workout'), ({ item }) =>
    item.kind === 'routine' ? item.level * item.minutes : 0,
  );
}

describe('generatePlanWeeks', () => {
  it('gives the same plan for the same answers', () => {
    const [first, second] = [1, 2].map(() => generatePlanWeeks(buildPlanInput(), catalogue));

    expect(first).toEqual(second);
  });

  it.each([
    [8, { foundation: 2, build: 4, sustain: 2 }],
    [12, { foundation: 3, build: 5, sustain: 4 }],
    [24, { foundation: 6, build: 11, sustain: 7 }],
  ])('splits %i weeks into three phases', (weekCount, expectedCounts) => {
    const weeks = generatePlanWeeks(buildPlanInput({ weekCount }), catalogue);

    expect(countBy(weeks, (week) => week.phase)).toEqual(expectedCounts);
  });

  it.each(DIETS.map((diets) => ({ diets })))(
    'gives $diets seven different dinners each week at the shortest cooking time',
    ({ diets }) => {
      const profile = buildProfile({ dietPreferences: diets });
      const preferences = buildPlanPreferences({ cookingMinutes: 20 });

      const weeks = generateSchedule(buildPlanInput({ profile, preferences }));

      expect(uniq(weeks.map((week) => uniq(listRecipes([week], 'dinner')).length))).toEqual([7]);
    },
  );

  it.each(DIETS.map((diets) => ({ diets })))(
    'starts no week of $diets with a breakfast made the night before',
    ({ diets }) => {
      const profile = buildProfile({ dietPreferences: diets });

      const weeks = generateSchedule(buildPlanInput({ profile }));

      const firstBreakfasts = weeks.map((week) => listRecipes([week], 'breakfast')[0]);
      expect(firstBreakfasts.filter((recipe) => recipe?.isMadeAhead)).toEqual([]);
    },
  );

  it('serves apples at most once on the first day of a vegetarian plan', () => {
    const profile = buildProfile({ dietPreferences: ['vegetarian'] });

    const [week] = generateSchedule(buildPlanInput({ profile }));

    const meals = week?.days[0]?.meals ?? [];
    expect(meals.filter(({ recipe }) => recipe?.illustration === 'apple').length).toBeLessThan(2);
  });

  it('reports the dinners that a strict combination lacks', () => {
    const profile = buildProfile({ dietPreferences: ['vegan'] });
    const preferences = buildPlanPreferences({
      avoidedFoods: ['pulses', 'soya', 'onion_and_garlic'],
    });

    const shortages = listMealShortages(
      listSuitableRecipes(catalogue.recipes, profile, preferences),
    );

    expect(shortages).toContainEqual({ mealType: 'dinner', recipeCount: 0 });
  });

  it('plans the same meals for a weight goal as for any other', () => {
    const [weightRecipes, skinRecipes] = (['weight', 'skin'] as const).map((goal) =>
      listRecipes(generateSchedule(buildPlanInput({ goal }))),
    );

    expect(weightRecipes).toEqual(skinRecipes);
  });

  it('schedules each lesson once', () => {
    const lessons = listActivities(generateSchedule(USERS.highActivity), 'lesson').map(
      ({ item }) => item.id,
    );

    expect(lessons).toEqual(uniq(lessons));
  });

  it("has a lesson for the user's goal in the first week", () => {
    const firstWeek = generateSchedule(buildPlanInput({ goal: 'skin' })).slice(0, 1);

    expect(listActivities(firstWeek, 'lesson').map(({ item }) => item.id)).toContain(
      'caring_for_acne',
    );
  });

  it.each(Object.entries(USERS))('raises the workout load of the %s user', (_name, input) => {
    const loads = generateSchedule(input).map(sumWorkoutLoad);

    const [first = 0, middle = 0, last = 0] = [loads[0], loads[5], loads[11]];
    expect([first < middle, middle < last]).toEqual([true, true]);
  });

  it.each([
    ['lowActivity', 'highActivity'],
    ['lowActivity', 'lightActivity'],
    ['highActivity', 'lightActivity'],
  ] as const)('shares under half of the first week between the %s and %s users', (...names) => {
    const [firstIds = [], secondIds = []] = names.map((name) => {
      const weeks = generateSchedule(USERS[name]).slice(0, 1);
      const items = weeks.flatMap((week) => week.days).flatMap((day) => day.activities);
      return uniq([...items.map(({ item }) => item), ...listRecipes(weeks)].map(({ id }) => id));
    });

    expect(intersection(firstIds, secondIds).length / firstIds.length).toBeLessThan(0.5);
  });
});
