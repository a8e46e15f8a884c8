import { createJobHandler, type JobHandler } from '../../jobs/job';
import { analyseMeal, expireAnalysis } from './analyse-meal';
import { removeUnusedPhotoFile } from './delete-meal-photo';
import type { MealDependencies } from './meal-dependencies';
import { ANALYSE_MEAL_JOB, EXPIRE_ANALYSIS_JOB, REMOVE_PHOTO_JOB } from './meal-jobs';

export function createMealJobHandlers(dependencies: MealDependencies): JobHandler[] {
  return [
    createJobHandler(ANALYSE_MEAL_JOB, (attempt) => analyseMeal(dependencies, attempt)),
    createJobHandler(EXPIRE_ANALYSIS_JOB, (attempt) => expireAnalysis(dependencies, attempt)),
    createJobHandler(REMOVE_PHOTO_JOB, (meal) => removeUnusedPhotoFile(dependencies, meal)),
  ];
}
