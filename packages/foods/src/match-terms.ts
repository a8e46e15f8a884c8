import { distance } from 'fastest-levenshtein';
import type { QueryWord } from './parse-query';
import { findTerm, findTermsByPrefix, type SearchIndex, type Term } from './search-index';

export interface TermMatch {
  term: Term;
  /** From 0 to 1, where 1 is an exact match. */
  quality: number;
}

const QUALITY = {
  exact: 1,
  inflection: 0.97,
  /** A prefix gains `prefixCompletion` in proportion to how much of the term it is. */
  prefix: 0.62,
  prefixCompletion: 0.1,
  oneTypo: 0.8,
  twoTypos: 0.55,
  prefixWithTypo: 0.5,
};
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 6;

/** Returns the terms that are `word`, an inflection of it or a completion of it. */
export function matchLiterally(index: SearchIndex, word: QueryWord): TermMatch[] {
  const wholeTerms = [word.text, ...word.inflections].flatMap(
    (form) => findTerm(index, form) ?? [],
  );
  const completions = word.isPrefix ? findTermsByPrefix(index, word.text) : [];
  return [
    ...wholeTerms.map((term) => ({
      term,
      quality: term.text === word.text ? QUALITY.exact : QUALITY.inflection,
    })),
    ...completions.map((term) => ({
      term,
      quality: QUALITY.prefix + (QUALITY.prefixCompletion * word.text.length) / term.text.length,
    })),
  ];
}

function sortLetters(text: string): string {
  return text.split('').sort().join('');
}

/** Returns the edit distance, in which two swapped letters count as one edit. */
function countTypos(text: string, termText: string): number {
  const editCount = distance(text, termText);
  return editCount === 2 && sortLetters(text) === sortLetters(termText) ? 1 : editCount;
}

function rateMisspelling(text: string, termText: string): number {
  if (termText.length < text.length - 2) return 0;
  const typoCount = Math.min(
    countTypos(text, termText),
    countTypos(text, termText.replace(/s$/, '')),
  );
  if (typoCount <= 1) return QUALITY.oneTypo;
  if (typoCount === 2 && text.length >= MIN_LENGTH_FOR_TWO_TYPOS) return QUALITY.twoTypos;

  const termPrefixes = [termText.slice(0, text.length), termText.slice(0, text.length + 1)];
  return termPrefixes.some((prefix) => distance(text, prefix) <= 1) ? QUALITY.prefixWithTypo : 0;
}

/**
 * Returns the literal matches of `word` or, when it has none, the terms that it may be a
 * misspelling of. Only terms with the same first letter are compared.
 */
export function matchWithTypos(index: SearchIndex, word: QueryWord): TermMatch[] {
  const literalMatches = matchLiterally(index, word);
  const isCorrectable = !word.isOptional && word.text.length >= MIN_LENGTH_FOR_ONE_TYPO;
  if (literalMatches.length > 0 || !isCorrectable) return literalMatches;

  return findTermsByPrefix(index, word.text.charAt(0))
    .map((term) => ({ term, quality: rateMisspelling(word.text, term.text) }))
    .filter(({ quality }) => quality > 0);
}
