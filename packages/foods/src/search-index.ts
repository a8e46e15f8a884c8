import { findLowerBound } from './lower-bound';

/** An inverted index, built ahead of time. An entry is one name or alias of a food. */
export interface SearchIndex {
  /** Sorted. */
  terms: string[];
  /** For each term, the indexes of the entries that contain it, from `encodePostings`. */
  postings: string[];
  /** For each entry, its food's row in the food table. */
  foodIndexes: number[];
  /** For each entry, its number of indexed words. */
  wordCounts: number[];
  /** For each entry, the points that are added to its score. */
  boosts: number[];
}

export interface Term {
  text: string;
  termIndex: number;
}

const RADIX = 36;
/** Sorts after every character of a term. */
const MAX_CHARACTER = '~';

/** Encodes ascending `entryIndexes` as their differences. */
export function encodePostings(entryIndexes: number[]): string {
  return entryIndexes
    .map((entryIndex, position) => (entryIndex - (entryIndexes[position - 1] ?? 0)).toString(RADIX))
    .join(' ');
}

export function listEntryIndexes(index: SearchIndex, term: Term): number[] {
  const differences = index.postings[term.termIndex]?.split(' ') ?? [];
  let entryIndex = 0;
  return differences.map((difference) => {
    entryIndex += parseInt(difference, RADIX);
    return entryIndex;
  });
}

export function findTerm(index: SearchIndex, text: string): Term | undefined {
  const termIndex = findLowerBound(index.terms, text);
  return index.terms[termIndex] === text ? { text, termIndex } : undefined;
}

export function findTermsByPrefix(index: SearchIndex, prefix: string): Term[] {
  const start = findLowerBound(index.terms, prefix);
  const end = findLowerBound(index.terms, prefix + MAX_CHARACTER);
  return index.terms.slice(start, end).map((text, offset) => ({ text, termIndex: start + offset }));
}
