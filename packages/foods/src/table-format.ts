import { mapNutrientKeys, NUTRIENT_KEYS, type NutrientKey } from '@pcos/core';
import { countBy, round, sortBy } from 'es-toolkit';
import type { Food, Portion } from './food';
import { findLowerBound } from './lower-bound';

/**
 * Foods as strings, which are compact in Hermes bytecode and are decoded only on demand.
 *
 * A row is `id kind name nutrient... label:grams...`. A name is a list of indexes into `phrases`, a
 * label is one such index, and an unknown nutrient is empty.
 */
export interface FoodTable {
  /** The comma-separated parts of names, and portion labels, the most frequent first. */
  phrases: string[];
  /** Sorted by id. */
  rows: string[];
}

// A space sorts before every character of an id, so rows sort as their ids do.
const FIELD_SEPARATOR = ' ';
const PHRASE_SEPARATOR = ', ';
const RADIX = 36;
const KINDS: Food['kind'][] = ['usda', 'everyday', 'dish'];

function listPhrases(food: Food): string[] {
  return [...food.name.split(PHRASE_SEPARATOR), ...food.portions.map(({ label }) => label)];
}

function encodeNutrient(food: Food, key: NutrientKey): string {
  const amount = food.nutrientsPer100G[key];
  return amount === null ? '' : String(round(amount, key === 'calories' ? 0 : 1));
}

/** Encodes `foods`, which must be sorted by id. */
export function encodeFoodTable(foods: Food[]): FoodTable {
  const phraseCounts = countBy(foods.flatMap(listPhrases), (phrase) => phrase);
  const phrases = sortBy(Object.entries(phraseCounts), [([, count]) => -count]).map(
    ([phrase]) => phrase,
  );
  const codes = new Map(phrases.map((phrase, index) => [phrase, index.toString(RADIX)]));
  const rows = foods.map((food) =>
    [
      food.id,
      KINDS.indexOf(food.kind),
      food.name
        .split(PHRASE_SEPARATOR)
        .map((phrase) => codes.get(phrase))
        .join(','),
      ...NUTRIENT_KEYS.map((key) => encodeNutrient(food, key)),
      ...food.portions.map(({ label, grams }) => [codes.get(label), grams].join(':')),
    ].join(FIELD_SEPARATOR),
  );
  return { phrases, rows };
}

function decodePhrase(table: FoodTable, code: string): string {
  const phrase = table.phrases[parseInt(code, RADIX)];
  if (phrase === undefined) throw new Error(`Invalid phrase code "${code}" in the food table`);
  return phrase;
}

function decodePortion(table: FoodTable, field: string): Portion {
  const [code = '', grams] = field.split(':');
  return { label: decodePhrase(table, code), grams: Number(grams) };
}

export function decodeFood(table: FoodTable, foodIndex: number): Food {
  const [id, kindIndex, nameCodes, ...fields] = table.rows[foodIndex]?.split(FIELD_SEPARATOR) ?? [];
  const kind = KINDS[Number(kindIndex)];
  const [typicalPortion, ...otherPortions] = fields
    .slice(NUTRIENT_KEYS.length)
    .map((field) => decodePortion(table, field));
  if (!id || !kind || !nameCodes || !typicalPortion) {
    throw new Error(`Invalid row at foodIndex ${foodIndex} of the food table`);
  }

  const namePhrases = nameCodes.split(',').map((code) => decodePhrase(table, code));
  return {
    id,
    name: namePhrases.join(PHRASE_SEPARATOR),
    kind,
    nutrientsPer100G: mapNutrientKeys((key) => {
      const field = fields[NUTRIENT_KEYS.indexOf(key)];
      return field ? Number(field) : null;
    }),
    portions: [typicalPortion, ...otherPortions],
  };
}

export function findFoodIndex(table: FoodTable, id: string): number | undefined {
  const foodIndex = findLowerBound(table.rows, id);
  const [rowId] = table.rows[foodIndex]?.split(FIELD_SEPARATOR, 1) ?? [];
  return rowId === id ? foodIndex : undefined;
}
