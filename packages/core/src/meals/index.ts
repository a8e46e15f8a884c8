export * from './meal';
export * from './meal-analysis';
export * from './meal-score';
export * from './nutrients';
