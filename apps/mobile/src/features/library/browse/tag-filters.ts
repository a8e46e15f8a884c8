import {
  dietPreferenceSchema,
  mealTypeSchema,
  routineCategorySchema,
  SCORE_RULES,
  type DietPreference,
  type Recipe,
  type Routine,
} from '@pcos/core';
import { groupBy } from 'es-toolkit';
import { DIETS } from '../../preferences';
import { CATEGORY_LABELS, MEAL_TYPE_LABELS } from '../describe-content';
import type { LibraryItem } from '../open-content';

const MAX_QUICK_RECIPE_MINUTES = 15;
const MAX_QUICK_ROUTINE_MINUTES = 10;

export interface TagFilter {
  label: string;
  kind: 'recipe' | 'routine';
  /** An item passes a group by matching any of its selected filters. */
  group: string;
  matches: (item: LibraryItem) => boolean;
}

function createRecipeFilter(
  label: string,
  matches: (recipe: Recipe) => boolean,
  group = label,
): TagFilter {
  return {
    label,
    group,
    kind: 'recipe',
    matches: (item) => item.kind === 'recipe' && matches(item),
  };
}

function createRoutineFilter(
  label: string,
  matches: (routine: Routine) => boolean,
  group = label,
): TagFilter {
  return {
    label,
    group,
    kind: 'routine',
    matches: (item) => item.kind === 'routine' && matches(item),
  };
}

function createDietFilter(diet: DietPreference): TagFilter {
  return createRecipeFilter(DIETS[diet].title, ({ diets }) => diets.includes(diet));
}

/** Returns every filter, starting with those of `userDiets`, which are selected at first. */
export function listTagFilters(userDiets: readonly DietPreference[]): TagFilter[] {
  return [
    ...userDiets.map(createDietFilter),
    createRecipeFilter(
      'High fibre',
      ({ nutrientsPerServing }) =>
        (nutrientsPerServing.fibreG ?? 0) >= SCORE_RULES.high_fibre.threshold,
    ),
    createRecipeFilter(
      `${MAX_QUICK_RECIPE_MINUTES} min or less`,
      ({ minutes }) => minutes <= MAX_QUICK_RECIPE_MINUTES,
    ),
    ...mealTypeSchema.options.map((type) =>
      createRecipeFilter(
        MEAL_TYPE_LABELS[type],
        ({ mealTypes }) => mealTypes.includes(type),
        'meal',
      ),
    ),
    createRecipeFilter(
      'High protein',
      ({ nutrientsPerServing }) =>
        (nutrientsPerServing.proteinG ?? 0) >= SCORE_RULES.high_protein.threshold,
    ),
    ...dietPreferenceSchema.options
      .filter((diet) => !userDiets.includes(diet))
      .map(createDietFilter),
    createRoutineFilter(
      `${MAX_QUICK_ROUTINE_MINUTES} min or less`,
      ({ minutes }) => minutes <= MAX_QUICK_ROUTINE_MINUTES,
    ),
    ...routineCategorySchema.options.map((type) =>
      createRoutineFilter(CATEGORY_LABELS[type], ({ category }) => category === type, 'category'),
    ),
    createRoutineFilter('No equipment', ({ equipment }) => equipment.length === 0),
  ];
}

export function applyTagFilters(
  items: LibraryItem[],
  filters: readonly TagFilter[],
): LibraryItem[] {
  const groups = Object.values(groupBy(filters, ({ group }) => group));
  return items.filter((item) =>
    groups.every((group) => group.some(({ matches }) => matches(item))),
  );
}
