export { createMealAnalyser } from './create-meal-analyser';
export type { AnalysisRequest, MealAnalyser, MealHistory, PhotoAnalysis } from './meal-analyser';
