import { uniq } from 'es-toolkit';
import type { Food } from './food';
import curatedIndex from './generated/curated-index.json';
import table from './generated/food-table.json';
import usdaIndex from './generated/usda-index.json';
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

function findCorrectedUsdaMatches(query: QueryWord[]): number[] {
  const words = matchWords(usdaIndex, query, matchWithTypos);
  return rankFoodIndexes(scoreCompleteMatches(usdaIndex, words));
}

/** Curated foods come first, unless only USDA rows match the query as it was typed. */
function findFoodIndexes(query: QueryWord[], limit: number): number[] {
  const curatedMatches = findLiteralMatches(curatedIndex, query);
  if (curatedMatches.length >= limit) return curatedMatches;

  const usdaMatches = findLiteralMatches(usdaIndex, query);
  if (curatedMatches.length > 0) return [...curatedMatches, ...usdaMatches];

  const words = matchWords(curatedIndex, query, matchWithTypos);
  const correctedMatches = rankFoodIndexes(scoreCompleteMatches(curatedIndex, words));
  const partialMatches = rankFoodIndexes(scorePartialMatches(curatedIndex, words));
  const completeMatches = [...usdaMatches, ...correctedMatches];
  return uniq([
    ...(completeMatches.length > 0 ? completeMatches : findCorrectedUsdaMatches(query)),
    ...partialMatches,
  ]);
}

/** Returns up to `limit` foods that match `query`, best first. `query` may be partly typed. */
export function searchFoods(query: string, limit = DEFAULT_LIMIT): Food[] {
  if (!Number.isInteger(limit) || limit < 0) {
    throw new RangeError(`Invalid limit ${limit}: expected a non-negative integer`);
  }
  return findFoodIndexes(parseQuery(query), limit)
    .slice(0, limit)
    .map((foodIndex) => decodeFood(table, foodIndex));
}
