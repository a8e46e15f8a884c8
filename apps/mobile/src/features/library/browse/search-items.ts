import { dietPreferenceSchema, type Ingredient } from '@pcos/core';
import { deburr, partition } from 'es-toolkit';
import {
  CATEGORY_LABELS,
  EQUIPMENT_LABELS,
  LEVEL_LABELS,
  MEAL_TYPE_LABELS,
} from '../describe-content';
import type { LibraryItem } from '../open-content';

/** Maps a singular query word to the word that the content uses. */
const SYNONYMS = new Map([
  ['arugula', 'rocket'],
  ['chili', 'chilli'],
  ['cilantro', 'coriander'],
  ['eggplant', 'aubergine'],
  ['fiber', 'fibre'],
  ['pmo', 'pco'],
  ['shrimp', 'prawn'],
  ['workout', 'routine'],
  ['yogurt', 'yoghurt'],
  ['zucchini', 'courgette'],
]);

const DIET_PATTERN = new RegExp(
  `\\b(${dietPreferenceSchema.options.join('|').replaceAll('_', ' ')})\\b`,
  'g',
);

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

/** Drops a plural ending, so that the result is a prefix of both forms. */
function getSearchPrefix(word: string): string {
  const stem = word.replace(/(?<=.{3})(ies|es|s)$/, '');
  return SYNONYMS.get(stem) ?? stem;
}

function listKeywords(item: LibraryItem, ingredients: readonly Ingredient[]): string[] {
  switch (item.kind) {
    case 'recipe':
      return [
        item.cuisine,
        ...item.mealTypes.map((mealType) => MEAL_TYPE_LABELS[mealType]),
        ...ingredients.filter(({ id }) => item.ingredientIds.includes(id)).map(({ name }) => name),
      ];
    case 'routine':
      return [
        CATEGORY_LABELS[item.category],
        LEVEL_LABELS[item.level],
        ...item.equipment.map((equipment) => EQUIPMENT_LABELS[equipment]),
      ];
    case 'lesson':
      return item.goals;
  }
}

function hasDietTag(item: LibraryItem, dietName: string): boolean {
  return item.kind === 'recipe' && item.diets.some((diet) => diet.replace('_', ' ') === dietName);
}

/**
 * Returns the items that have every word of `query`, those with all of them in the title first.
 * A diet's name matches only the diet tags: "gluten-free stock" does not make a dish gluten-free.
 */
export function searchItems(
  items: LibraryItem[],
  ingredients: readonly Ingredient[],
  query: string,
): LibraryItem[] {
  const normalisedQuery = splitWords(query).join(' ');
  if (normalisedQuery === '') return items;
  const dietNames: string[] = normalisedQuery.match(DIET_PATTERN) ?? [];
  const prefixes = splitWords(normalisedQuery.replace(DIET_PATTERN, '')).map(getSearchPrefix);

  function hasEveryPrefix(texts: string[]): boolean {
    const words = splitWords(texts.join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }

  const matches = items.filter(
    (item) =>
      dietNames.every((dietName) => hasDietTag(item, dietName)) &&
      hasEveryPrefix([item.kind, item.title, item.summary, ...listKeywords(item, ingredients)]),
  );
  return partition(matches, (item) => hasEveryPrefix([item.title])).flat();
}
