export * from './describe-portion';
export * from './food';
export * from './food-table';
export * from './search-foods';
