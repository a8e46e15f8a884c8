import { uniq } from 'es-toolkit';
import type { Food } from './food';
import type { FoodData } from './food-data';
import { matchLiterally, matchWithTypos } from './match-terms';
import { listCompoundVariants, parseQuery, type QueryWord } from './parse-query';
import {
  matchWords,
  scoreCompleteMatches,
  scorePartialMatches,
  type FoodMatch,
} from './rank-entries';
import type { SearchIndex } from './search-index';
import { decodeFood } from './table-format';

const DEFAULT_LIMIT = 25;
/** How many USDA rows rank above curated foods that match only partly or with a typo. */
const LEADING_USDA_ROW_COUNT = 2;
/** Correcting a word against the USDA index is the slowest step of a search. */
const MAX_CORRECTED_USDA_WORD_COUNT = 4;

function rankFoodIndexes(matches: FoodMatch[]): number[] {
  const sortedMatches = [...matches].sort((first, second) => second.score - first.score);
  return uniq(sortedMatches.map(({ foodIndex }) => foodIndex));
}

function findLiteralMatches(index: SearchIndex, query: QueryWord[]): number[] {
  const variants = [query, ...listCompoundVariants(index, query)];
  return rankFoodIndexes(
    variants.flatMap((variant) =>
      scoreCompleteMatches(index, matchWords(index, variant, matchLiterally)),
    ),
  );
}

function findCorrectedUsdaMatches(usdaIndex: SearchIndex, query: QueryWord[]): number[] {
  if (query.length > MAX_CORRECTED_USDA_WORD_COUNT) return [];
  const words = matchWords(usdaIndex, query, matchWithTypos);
  return rankFoodIndexes(scoreCompleteMatches(usdaIndex, words));
}

/** Curated foods come first, unless only USDA rows match the query as it was typed. */
function findFoodIndexes(
  { curatedIndex, usdaIndex }: FoodData,
  query: QueryWord[],
  limit: number,
): number[] {
  const curatedMatches = findLiteralMatches(curatedIndex, query);
  if (curatedMatches.length >= limit) return curatedMatches;

  const usdaMatches = findLiteralMatches(usdaIndex, query);
  if (curatedMatches.length > 0) return [...curatedMatches, ...usdaMatches];

  const words = matchWords(curatedIndex, query, matchWithTypos);
  const correctedMatches = rankFoodIndexes(scoreCompleteMatches(curatedIndex, words));
  const partialMatches = rankFoodIndexes(scorePartialMatches(curatedIndex, words));
  const hasCompleteMatch = usdaMatches.length > 0 || correctedMatches.length > 0;
  const usdaRows = hasCompleteMatch ? usdaMatches : findCorrectedUsdaMatches(usdaIndex, query);
  return uniq([
    ...usdaRows.slice(0, LEADING_USDA_ROW_COUNT),
    ...correctedMatches,
    ...partialMatches,
    ...usdaRows,
  ]);
}

export function searchFoodData(data: FoodData, query: string, limit = DEFAULT_LIMIT): Food[] {
  if (!Number.isInteger(limit) || limit < 0) {
    throw new RangeError(`Invalid limit ${limit}: expected a non-negative integer`);
  }
  return findFoodIndexes(data, parseQuery(query), limit)
    .slice(0, limit)
    .map((foodIndex) => decodeFood(data.table, foodIndex));
}
