export type {
  AnalysisRequest,
  ConfirmedPhoto,
  MealAnalyser,
  MealHistory,
  PhotoAnalysis,
} from './meal-analyser';
