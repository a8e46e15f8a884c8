export { CaptureScreen } from './capture/capture-screen';
export { MealRow } from './meal-row';
export { NutrientGrid } from './nutrient-grid';
export { MealScreen } from './review/meal-screen';
export { ScoreCard } from './score-card';
export { useLogMealNow } from './use-save-meal';
