export { deleteMealPhoto } from './delete-meal-photo';
export type { MealDependencies } from './meal-dependencies';
export { createMealJobHandlers } from './meal-job-handlers';
export { registerMealRoutes } from './meal-routes';
export { createDirectoryPhotoStore } from './photo-store';
