export * from './describe-portion';
export * from './food';
export { getFood } from './get-food';
export * from './search-foods';
