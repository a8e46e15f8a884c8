import type { Meal, MealAnalysis } from '@pcos/core';
import { screen } from '@testing-library/react-native';
import { buildMeal, buildMealAnalysis, buildPendingMeal } from '../factories';
import { pressControl, renderApp, type AppOptions, type RenderedApp } from './render-app';

export const MEAL_ID = '0b8f7d0e-6c1a-4a57-9d53-0f4f6f3f2a11';
export const MEAL_PATH = `/v1/meals/${MEAL_ID}`;
export const PHOTO_ROUTE = {
  [`GET ${MEAL_PATH}/photo`]: (): Response => new Response(Uint8Array.of(1, 2, 3)),
};

export function openSavedMeal(
  overrides: Partial<Meal> = {},
  options: AppOptions = {},
): Promise<RenderedApp> {
  const meal = [buildMeal({ id: MEAL_ID, ...overrides })];
  return renderApp({ ...options, url: `/meal/${MEAL_ID}`, records: { meal } });
}

export function openAnalysedMeal(
  overrides: Partial<MealAnalysis>,
  options: AppOptions = {},
): Promise<RenderedApp> {
  const meal = [buildPendingMeal({ id: MEAL_ID }), ...(options.records?.meal ?? [])];
  const mealAnalysis = [buildMealAnalysis({ id: MEAL_ID, ...overrides })];
  return renderApp({ ...options, url: `/meal/${MEAL_ID}`, records: { meal, mealAnalysis } });
}

/** Presses Save and returns the stored meal. */
export async function saveMeal(app: RenderedApp): Promise<Meal | undefined> {
  await pressControl('Save meal');
  await screen.findByRole('button', { name: 'Profile' });
  return (await app.listStoredRecords('meal')).find(({ id }) => id === MEAL_ID);
}
