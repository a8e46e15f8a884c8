export { MealRow } from './meal-row';
export { NutrientGrid } from './nutrient-grid';
export { ScoreBadge } from './score-badge';
export { ScoreCard } from './score-card';
export { useLogMealNow } from './use-save-meal';
