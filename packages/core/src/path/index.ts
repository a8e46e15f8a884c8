export * from './body-form';
export { adjustPlan, generatePlanWeeks, type PlanContext } from './generate-plan';
export * from './goal-aim';
export * from './goal-values';
export * from './plan';
export * from './plan-calendar';
export type { PlanInput } from './plan-days';
export * from './schedule';
export type { ScheduledMeal } from './schedule-meals';
export * from './shopping-list';
export {
  getMaxWorkoutMinutes,
  listMealShortages,
  listSuitableRecipes,
  type MealShortage,
} from './suitability';
export * from './swaps';
export * from './task';
export * from './weight-goal';
