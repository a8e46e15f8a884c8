import { minBy } from 'es-toolkit';
import type { TermMatch } from './match-terms';
import type { QueryWord } from './parse-query';
import { listEntryIndexes, type SearchIndex } from './search-index';

export interface WordMatch {
  isOptional: boolean;
  /** The best match quality of the word in each entry that it matches. */
  qualitiesByEntry: Map<number, number>;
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
    const qualitiesByEntry = new Map<number, number>();
    for (const { term, quality } of matchTerms(index, word)) {
      if (otherWords.includes(term.text)) continue;
      for (const entryIndex of listEntryIndexes(index, term)) {
        const isBest = quality > (qualitiesByEntry.get(entryIndex) ?? 0);
        if (isBest) qualitiesByEntry.set(entryIndex, quality);
      }
    }
    return { isOptional: word.isOptional, qualitiesByEntry };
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
  for (const { isOptional, qualitiesByEntry } of words) {
    const quality = qualitiesByEntry.get(entryIndex) ?? 0;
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

function listRequiredMatches(words: WordMatch[]): Map<number, number>[] {
  return words.filter((word) => !word.isOptional).map((word) => word.qualitiesByEntry);
}

/** Scores the entries that match every required word. */
export function scoreCompleteMatches(index: SearchIndex, words: WordMatch[]): FoodMatch[] {
  const requiredMatches = listRequiredMatches(words);
  const candidates = minBy(requiredMatches, (matches) => matches.size)?.keys() ?? [];
  return [...candidates]
    .filter((entryIndex) => requiredMatches.every((matches) => matches.has(entryIndex)))
    .map((entryIndex) => scoreEntry(index, words, entryIndex));
}

/** Scores the entries whose every word is in the query, such as "toast" for "marmite on toast". */
export function scorePartialMatches(index: SearchIndex, words: WordMatch[]): FoodMatch[] {
  const requiredMatches = listRequiredMatches(words);
  const lastWordMatches = requiredMatches[requiredMatches.length - 1];
  const candidates = new Set(requiredMatches.flatMap((matches) => [...matches.keys()]));
  return [...candidates].flatMap((entryIndex) => {
    const { foodIndex, score, coverage } = scoreEntry(index, words, entryIndex);
    const bonus = lastWordMatches?.has(entryIndex) ? POINTS.lastWord : 0;
    return coverage === 1 ? [{ foodIndex, score: score + bonus }] : [];
  });
}
