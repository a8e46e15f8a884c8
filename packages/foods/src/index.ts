export { foodCatalogue, getFood, searchFoods } from './imported-foods';
export * from './without-data';
