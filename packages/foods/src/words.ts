import { deburr } from 'es-toolkit';
import queryWords from './query-words.json';

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = deburr(text).toLowerCase().replace(/['’]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns whether `word` is left out of the index. */
export function isStopWord(word: string): boolean {
  return queryWords.stopWords.includes(word);
}

/** Returns whether `word` is a quantity, a preparation or a stop word, which a match may lack. */
export function isOptionalWord(word: string): boolean {
  return /^\d/.test(word) || isStopWord(word) || queryWords.optionalWords.includes(word);
}
