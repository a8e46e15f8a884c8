import { encodePostings, isStopWord, splitWords, type SearchIndex } from '@pcos/foods/tooling';
import { groupBy, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import synonymGroups from './data/synonyms.json';

/** One name or alias of a food. */
export interface SearchEntry {
  text: string;
  foodIndex: number;
  boost: number;
}

function findSynonyms(word: string): string[] {
  const singular = pluralize.singular(word);
  const group = synonymGroups.find((synonyms) => synonyms.includes(singular)) ?? [];
  return group.filter((synonym) => synonym !== singular);
}

/** Builds the inverted index of `entries`. Each word is also indexed under its synonyms. */
export function buildSearchIndex(entries: SearchEntry[]): SearchIndex {
  const entryWords = entries.map(({ text }) =>
    uniq(splitWords(text).filter((word) => !isStopWord(word))),
  );
  const occurrences = entryWords.flatMap((words, entryIndex) =>
    uniq([...words, ...words.flatMap(findSynonyms)]).map((term) => ({ term, entryIndex })),
  );
  const termGroups = Object.entries(groupBy(occurrences, ({ term }) => term)).toSorted(
    ([first], [second]) => (first < second ? -1 : 1),
  );
  return {
    terms: termGroups.map(([term]) => term),
    postings: termGroups.map(([, group]) => encodePostings(group.map((item) => item.entryIndex))),
    foodIndexes: entries.map(({ foodIndex }) => foodIndex),
    wordCounts: entryWords.map((words) => words.length),
    boosts: entries.map(({ boost }) => boost),
  };
}
