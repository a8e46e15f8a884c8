import {
  getFoodKey,
  listFrequentItems,
  listRecentItems,
  type CustomFood,
  type Meal,
  type MealItem,
} from '@pcos/core';
import { createMealItem, type FoodCatalogue } from '@pcos/foods/without-data';
import { deburr, differenceBy, sortBy } from 'es-toolkit';

const MAX_SUGGESTION_COUNT = 6;

export interface FoodSection {
  title: string;
  items: MealItem[];
}

/** The foods that the user has saved or eaten. No food is in both `custom` and another list. */
export interface PersonalFoods {
  custom: MealItem[];
  frequent: MealItem[];
  recent: MealItem[];
}

export function createCustomFoodItem({ id, ...portion }: CustomFood): MealItem {
  return { ...portion, foodId: id };
}

export function collectPersonalFoods(meals: Meal[], customFoods: CustomFood[]): PersonalFoods {
  const custom = sortBy(customFoods, [(food) => food.name.toLowerCase()]).map(createCustomFoodItem);
  return {
    custom,
    frequent: differenceBy(listFrequentItems(meals), custom, getFoodKey),
    recent: differenceBy(listRecentItems(meals), custom, getFoodKey),
  };
}

function splitWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .split(/[\s,()-]+/)
    .filter(Boolean);
}

function matchesQuery(item: MealItem, query: string): boolean {
  const nameWords = splitWords(item.name);
  return splitWords(query).every((prefix) => nameWords.some((word) => word.startsWith(prefix)));
}

function listSuggestionSections({ custom, frequent, recent }: PersonalFoods): FoodSection[] {
  const usualItems = frequent.slice(0, MAX_SUGGESTION_COUNT);
  const otherItems = differenceBy(recent, usualItems, getFoodKey).slice(0, MAX_SUGGESTION_COUNT);
  return [
    { title: 'Your usual', items: usualItems },
    { title: 'Recent', items: otherItems },
    { title: 'My foods', items: custom },
  ];
}

function listResultSections(
  catalogue: FoodCatalogue,
  { custom, recent }: PersonalFoods,
  query: string,
): FoodSection[] {
  const eatenItems = recent
    .filter((item) => matchesQuery(item, query))
    .slice(0, MAX_SUGGESTION_COUNT);
  const tableItems = catalogue.searchFoods(query).map((food) => createMealItem(food));
  return [
    { title: 'My foods', items: custom.filter((item) => matchesQuery(item, query)) },
    { title: "You've had", items: eatenItems },
    { title: 'Foods', items: differenceBy(tableItems, eatenItems, getFoodKey) },
  ];
}

/** Returns the sections that have items: suggestions for a blank `query`, and matches otherwise. */
export function listFoodSections(
  catalogue: FoodCatalogue,
  foods: PersonalFoods,
  query: string,
): FoodSection[] {
  const sections =
    query.trim() === ''
      ? listSuggestionSections(foods)
      : listResultSections(catalogue, foods, query);
  return sections.filter((section) => section.items.length > 0);
}
