import type { Ingredient } from '@pcos/core';
import { deburr, partition } from 'es-toolkit';
import { DIETS } from '../../preferences';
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

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

/** Drops a plural ending, so that the result is a prefix of both forms. */
function toSearchPrefix(word: string): string {
  const stem = word.replace(/(?<=.{3})(ies|es|s)$/, '');
  return SYNONYMS.get(stem) ?? stem;
}

function listKeywords(item: LibraryItem, ingredients: readonly Ingredient[]): string[] {
  switch (item.kind) {
    case 'recipe':
      return [
        item.cuisine,
        ...item.mealTypes.map((mealType) => MEAL_TYPE_LABELS[mealType]),
        ...item.diets.map((diet) => DIETS[diet].title),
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

/** Returns the items that have every word of `query`, those with all of them in the title first. */
export function searchItems(
  items: LibraryItem[],
  ingredients: readonly Ingredient[],
  query: string,
): LibraryItem[] {
  const prefixes = splitWords(query).map(toSearchPrefix);
  if (prefixes.length === 0) return items;

  function matchesQuery(texts: string[]): boolean {
    const words = splitWords(texts.join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }

  const matches = items.filter((item) =>
    matchesQuery([item.kind, item.title, item.summary, ...listKeywords(item, ingredients)]),
  );
  return partition(matches, (item) => matchesQuery([item.title])).flat();
}
