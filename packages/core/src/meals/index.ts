export * from './meal';
export * from './meal-analysis';
export * from './meal-history';
export * from './meal-score';
export * from './nutrients';
export * from './portion';
