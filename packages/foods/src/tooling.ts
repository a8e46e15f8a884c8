// For the table builder and the benchmarks.
export { listFoods } from './imported-foods';
export { encodePostings, type SearchIndex } from './search-index';
export { encodeFoodTable } from './table-format';
export { isStopWord, splitWords } from './words';
