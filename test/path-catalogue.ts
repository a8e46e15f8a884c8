import { planPhaseSchema, type Catalogue, type MealType, type Recipe } from '@pcos/core';
import { range } from 'es-toolkit';
import { buildCatalogue, buildLesson, buildRecipe, buildRoutine } from './content-factories';

function buildRecipes(mealType: MealType, recipeCount: number): Recipe[] {
  return range(1, recipeCount + 1).map((number) =>
    buildRecipe({
      id: `${mealType}_${number}`,
      title: `Feta ${mealType} ${number}`,
      mealTypes: [mealType],
    }),
  );
}

/** Fills a plan, with a breakfast that is made ahead, and one dinner and one workout to swap to. */
export function buildPathCatalogue(): Catalogue {
  return buildCatalogue({
    recipes: [
      ...buildRecipes('breakfast', 1),
      buildRecipe({
        id: 'overnight',
        title: 'Overnight feta',
        mealTypes: ['breakfast'],
        isMadeAhead: true,
      }),
      ...buildRecipes('lunch', 1),
      ...buildRecipes('dinner', 8),
      ...buildRecipes('snack', 1),
    ],
    routines: [
      buildRoutine(),
      buildRoutine({ id: 'sofa', title: 'From the sofa', category: 'low_energy' }),
    ],
    lessons: [buildLesson()],
    actions: [
      {
        kind: 'action',
        id: 'slow_breaths',
        title: 'Take ten slow breaths',
        summary: 'Breathe out for longer than you breathe in.',
        illustration: 'feather',
        minutes: 2,
        goals: [],
        phase: 'foundation',
        mentionsWeight: false,
        topic: 'mind',
        destination: 'patterns',
      },
    ],
    phases: planPhaseSchema.options.map((id) => ({
      kind: 'phase',
      id,
      title: `The ${id} phase`,
      summary: 'A few weeks.',
      illustration: 'seedling',
      weekShare: 1 / 3,
      levelIncrease: 0,
      workoutWeek: ['strength', 'rest', 'rest', 'strength', 'rest', 'rest', 'rest'],
    })),
  });
}
