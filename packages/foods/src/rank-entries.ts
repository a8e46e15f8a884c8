import { minBy, uniq } from 'es-toolkit';
import type { TermMatch } from './match-terms';
import type { QueryWord } from './parse-query';
import { listEntryIndexes, type SearchIndex } from './search-index';

export interface WordMatch {
  isOptional: boolean;
  /** The entries that the word matches. */
  entryIndexes: number[];
  /** By entry index, the word's best match quality, or 0. Without a JIT, a Map is much slower. */
  qualities: Float64Array;
}

export interface FoodMatch {
  foodIndex: number;
  score: number;
}

const POINTS = {
  /** Shared among the required words, by match quality. */
  requiredWords: 100,
  /** For each matched optional word. It exceeds any boost, so "fried rice" ranks above "rice". */
  optionalWord: 25,
  /** In proportion to how many of the entry's words are matched. */
  coverage: 50,
  /** For a partial match that has the last word, as "strawberry cheesecake" is a cheesecake. */
  lastWord: 15,
};

export function matchWords(
  index: SearchIndex,
  query: QueryWord[],
  matchTerms: (index: SearchIndex, word: QueryWord) => TermMatch[],
): WordMatch[] {
  return query.map((word) => {
    // In "chicken chi", the second word must not match "chicken" again.
    const otherWords = query.filter((other) => other !== word).map(({ text }) => text);
    const entryIndexes: number[] = [];
    const qualities = new Float64Array(index.foodIndexes.length);
    for (const { term, quality } of matchTerms(index, word)) {
      if (otherWords.includes(term.text)) continue;
      for (const entryIndex of listEntryIndexes(index, term)) {
        const bestQuality = qualities[entryIndex] ?? 0;
        if (bestQuality === 0) entryIndexes.push(entryIndex);
        if (quality > bestQuality) qualities[entryIndex] = quality;
      }
    }
    return { isOptional: word.isOptional, entryIndexes, qualities };
  });
}

function scoreEntry(
  index: SearchIndex,
  words: WordMatch[],
  entryIndex: number,
): FoodMatch & { coverage: number } {
  let requiredCount = 0;
  let requiredQuality = 0;
  let optionalQuality = 0;
  let matchedCount = 0;
  for (const { isOptional, qualities } of words) {
    const quality = qualities[entryIndex] ?? 0;
    if (quality > 0) matchedCount += 1;
    if (isOptional) {
      optionalQuality += quality;
    } else {
      requiredCount += 1;
      requiredQuality += quality;
    }
  }
  const coverage = Math.min(1, matchedCount / (index.wordCounts[entryIndex] ?? 1));
  const score =
    (POINTS.requiredWords * requiredQuality) / requiredCount +
    POINTS.optionalWord * optionalQuality +
    POINTS.coverage * coverage +
    (index.boosts[entryIndex] ?? 0);
  return { foodIndex: index.foodIndexes[entryIndex] ?? 0, score, coverage };
}

function hasEntry({ qualities }: WordMatch, entryIndex: number): boolean {
  return qualities[entryIndex] !== 0;
}

/** Scores the entries that match every required word. */
export function scoreCompleteMatches(index: SearchIndex, words: WordMatch[]): FoodMatch[] {
  const requiredWords = words.filter((word) => !word.isOptional);
  const candidates = minBy(requiredWords, (word) => word.entryIndexes.length)?.entryIndexes ?? [];
  return candidates
    .filter((entryIndex) => requiredWords.every((word) => hasEntry(word, entryIndex)))
    .map((entryIndex) => scoreEntry(index, words, entryIndex));
}

/** Scores the entries whose every word is in the query, such as "toast" for "marmite on toast". */
export function scorePartialMatches(index: SearchIndex, words: WordMatch[]): FoodMatch[] {
  const requiredWords = words.filter((word) => !word.isOptional);
  const lastWord = requiredWords[requiredWords.length - 1];
  const candidates = uniq(requiredWords.flatMap((word) => word.entryIndexes));
  return candidates.flatMap((entryIndex) => {
    const { foodIndex, score, coverage } = scoreEntry(index, words, entryIndex);
    const bonus = lastWord && hasEntry(lastWord, entryIndex) ? POINTS.lastWord : 0;
    return coverage === 1 ? [{ foodIndex, score: score + bonus }] : [];
  });
}
