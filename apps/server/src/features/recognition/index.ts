export { createMealAnalyser } from './create-meal-analyser';
export type {
  AnalysisRequest,
  ConfirmedPhoto,
  MealAnalyser,
  MealHistory,
  PhotoAnalysis,
} from './meal-analyser';
