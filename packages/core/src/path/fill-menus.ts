import { minBy, range } from 'es-toolkit';
import type { MealType, Recipe } from '../content/recipe';
import { PLAN_WEEK_DAY_COUNT, type Menu } from './plan';
import { filterRecipesByMeal } from './suitability';

/** Breakfasts, lunches and snacks recur within a week, which keeps the shopping list short. */
const MENU_SIZES: Record<MealType, number> = {
  dinner: PLAN_WEEK_DAY_COUNT,
  lunch: 2,
  breakfast: 2,
  snack: 3,
};

/** Dinners come first, because they cannot repeat and some of them also suit lunch. */
const FILL_ORDER: readonly MealType[] = ['dinner', 'lunch', 'breakfast', 'snack'];

/** The recipe with the lowest weighted sum is chosen. */
const COST_WEIGHTS = {
  repeatInWeek: 100,
  useInEarlierWeek: 3,
  sameProteinSource: 1.5,
  sameCuisine: 1,
  /** A shared illustration usually means a shared main ingredient, in any meal of the week. */
  sameIllustration: 2,
  /** The night before a week's first day, nothing has been bought yet. */
  madeAheadForFirstDay: 20,
  newIngredient: 0.3,
  /** A recipe lists the meal that it suits best first. */
  secondaryMealType: 3,
  minuteOutsideDinner: 0.2,
};

interface Selection {
  mealType: MealType;
  isForFirstDay: boolean;
  /** Every recipe of the week so far. */
  weekRecipes: readonly Recipe[];
  /** Those of `weekRecipes` that fill `mealType`. */
  mealRecipes: readonly Recipe[];
  useCounts: ReadonlyMap<string, number>;
}

function getProteinSource({ diets }: Recipe): 'plants' | 'eggs_or_dairy' | 'fish' | 'meat' {
  if (diets.includes('vegan')) return 'plants';
  if (diets.includes('vegetarian')) return 'eggs_or_dairy';
  return diets.includes('pescatarian') ? 'fish' : 'meat';
}

function chooseRecipe(candidates: Recipe[], selection: Selection): Recipe | undefined {
  const { mealType, isForFirstDay, weekRecipes, mealRecipes, useCounts } = selection;
  const ingredientIds = new Set(weekRecipes.flatMap((recipe) => recipe.ingredientIds));
  return minBy(candidates, (recipe) => {
    const countMatches = (getKey: (other: Recipe) => string): number =>
      mealRecipes.filter((other) => getKey(other) === getKey(recipe)).length;
    const similarRecipes = weekRecipes.filter(
      (other) => other.illustration === recipe.illustration,
    );
    const newIngredientIds = recipe.ingredientIds.filter((id) => !ingredientIds.has(id));
    return (
      COST_WEIGHTS.repeatInWeek * weekRecipes.filter((other) => other === recipe).length +
      COST_WEIGHTS.useInEarlierWeek * (useCounts.get(recipe.id) ?? 0) +
      COST_WEIGHTS.sameProteinSource * countMatches(getProteinSource) +
      COST_WEIGHTS.sameCuisine * countMatches((other) => other.cuisine) +
      COST_WEIGHTS.sameIllustration * similarRecipes.length +
      COST_WEIGHTS.madeAheadForFirstDay * Number(recipe.isMadeAhead && isForFirstDay) +
      COST_WEIGHTS.newIngredient * newIngredientIds.length +
      COST_WEIGHTS.secondaryMealType * Number(recipe.mealTypes[0] !== mealType) +
      COST_WEIGHTS.minuteOutsideDinner * (mealType === 'dinner' ? 0 : recipe.minutes)
    );
  });
}

function fillMenu(menu: Menu, recipes: readonly Recipe[], useCounts: Map<string, number>): Menu {
  const filledMenu = createEmptyMenu();
  const findRecipes = (ids: Menu[MealType]): Recipe[] =>
    ids.flatMap((id) => recipes.find((recipe) => recipe.id === id) ?? []);
  const weekRecipes = findRecipes(Object.values(menu).flat());

  for (const mealType of FILL_ORDER) {
    const mealRecipes = findRecipes(menu[mealType]);
    filledMenu[mealType] = range(MENU_SIZES[mealType]).map((index) => {
      const keptRecipe = mealRecipes.find((recipe) => recipe.id === menu[mealType][index]);
      if (keptRecipe) return keptRecipe.id;
      const candidates = filterRecipesByMeal(recipes, mealType).filter(
        (recipe) => mealType !== 'dinner' || !mealRecipes.includes(recipe),
      );
      const selection = { mealType, weekRecipes, mealRecipes, useCounts };
      const recipe = chooseRecipe(candidates, { ...selection, isForFirstDay: index === 0 });
      if (recipe === undefined) return null;
      weekRecipes.push(recipe);
      mealRecipes.push(recipe);
      return recipe.id;
    });
  }
  for (const { id } of weekRecipes) useCounts.set(id, (useCounts.get(id) ?? 0) + 1);
  return filledMenu;
}

export function createEmptyMenu(): Menu {
  return { breakfast: [], lunch: [], dinner: [], snack: [] };
}

/**
 * Keeps each recipe of a week's menu that is in `suitableRecipes`, and chooses one for every other
 * position. The same function therefore builds new menus and repairs stored ones.
 */
export function fillMenus<Week extends { menu: Menu }>(
  weeks: readonly Week[],
  suitableRecipes: readonly Recipe[],
): Week[] {
  const useCounts = new Map<string, number>();
  return weeks.map((week) => ({ ...week, menu: fillMenu(week.menu, suitableRecipes, useCounts) }));
}
