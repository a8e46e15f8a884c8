import { range, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import { findTerm, type SearchIndex } from './search-index';
import { isOptionalWord, splitWords } from './words';

export interface QueryWord {
  text: string;
  /** Its singular and plural forms. */
  inflections: string[];
  isOptional: boolean;
  /** Whether it may be the start of a longer term. */
  isPrefix: boolean;
}

// These two limits bound the time that a pasted paragraph takes.
const MAX_QUERY_LENGTH = 120;
const MAX_WORD_COUNT = 10;
const MIN_STEM_LENGTH = 3;
/** Matches " no sugar" in "tea no sugar". */
const EXCLUSION_PATTERN = /\s(no|without)\s+\S+/gi;

function listInflections(word: string): string[] {
  if (word.length < MIN_STEM_LENGTH) return [];
  const regularForm = word.endsWith('s') ? word.slice(0, -1) : `${word}s`;
  // Inflecting the regular form too corrects "blueberrys" and "tomatoe".
  const forms = [word, regularForm];
  return uniq([
    regularForm,
    ...forms.flatMap((form) => [pluralize.singular(form), pluralize.plural(form)]),
  ]);
}

function describeWords(words: string[]): QueryWord[] {
  const hasRequiredWord = !words.every(isOptionalWord);
  return words.map((text, position) => ({
    text,
    inflections: listInflections(text),
    isOptional: hasRequiredWord && isOptionalWord(text),
    isPrefix: position === words.length - 1 || text.length >= MIN_STEM_LENGTH,
  }));
}

export function parseQuery(query: string): QueryWord[] {
  const words = splitWords(query.trim().slice(0, MAX_QUERY_LENGTH).replace(EXCLUSION_PATTERN, ''));
  return describeWords(uniq(words).slice(0, MAX_WORD_COUNT));
}

/**
 * Returns `query` with two words joined ("chick peas") or one word split ("icecream"), for each
 * such change that yields terms of `index`.
 */
export function listCompoundVariants(index: SearchIndex, query: QueryWord[]): QueryWord[][] {
  const words = query.map(({ text }) => text);
  const isTerm = (text: string): boolean =>
    [text, `${text}s`, text.replace(/s$/, '')].some((form) => findTerm(index, form));

  return words.flatMap((word, position) => {
    const previousWords = words.slice(0, position);
    const [nextWord, ...laterWords] = words.slice(position + 1);
    const splitVariants = range(MIN_STEM_LENGTH, word.length - MIN_STEM_LENGTH + 1)
      .map((length) => [word.slice(0, length), word.slice(length)])
      .filter((parts) => parts.every(isTerm))
      .map((parts) => [...previousWords, ...parts, ...words.slice(position + 1)]);
    // A lone "s" starts the next word. Joined as a plural, it would repeat the whole search.
    const isJoinable = nextWord !== undefined && nextWord !== 's' && isTerm(word + nextWord);
    const joinedVariants = isJoinable ? [[...previousWords, word + nextWord, ...laterWords]] : [];
    return [...splitVariants, ...joinedVariants].map(describeWords);
  });
}
