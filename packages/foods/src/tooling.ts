// For the table builder and the benchmarks. The app and the server use `index.ts`.
export { listFoods } from './get-food';
export { encodePostings, type SearchIndex } from './search-index';
export { encodeFoodTable, type FoodTable } from './table-format';
export { isStopWord, splitWords } from './words';
