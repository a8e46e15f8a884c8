import { mealAnalysisSchema, type Meal, type MealAnalysis } from '@pcos/core';
import type { LightMyRequestResponse } from 'fastify';
import sharp, { type Sharp } from 'sharp';
import { buildPendingMeal, buildSaveMutation } from '../factories';
import type { TestUser } from './test-user';
import { waitUntil } from './wait-until';

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'salmon' } });
}

export async function uploadPhoto(
  user: TestUser,
  mealId: string,
  photo?: Buffer,
): Promise<LightMyRequestResponse> {
  return user.sendRequest({
    method: 'PUT',
    url: `/v1/meals/${mealId}/photo`,
    headers: { 'content-type': 'image/jpeg' },
    body: photo ?? (await createImage().jpeg().toBuffer()),
  });
}

export function downloadPhoto(user: TestUser, mealId: string): Promise<LightMyRequestResponse> {
  return user.sendRequest({ method: 'GET', url: `/v1/meals/${mealId}/photo` });
}

export async function savePendingMeal(user: TestUser): Promise<Meal> {
  const meal = buildPendingMeal();
  await user.pushMutation(buildSaveMutation('meal', meal));
  return meal;
}

/** Saves a pending meal and uploads its photo, without waiting for the analysis. */
export async function photographMeal(user: TestUser, photo?: Buffer): Promise<Meal> {
  const meal = await savePendingMeal(user);
  const { statusCode } = await uploadPhoto(user, meal.id, photo);
  if (statusCode !== 204) throw new Error(`Expected status 204, received ${statusCode}`);
  return meal;
}

export async function pullAnalysis(user: TestUser, mealId: string): Promise<MealAnalysis | null> {
  const record = (await user.pullRecords()).find(
    ({ recordType, recordId }) => recordType === 'mealAnalysis' && recordId === mealId,
  );
  return mealAnalysisSchema.nullable().parse(record?.payload ?? null);
}

/** Polls, as the phone does, until the analysis is ready or has failed. */
export function waitForAnalysis(user: TestUser, mealId: string): Promise<MealAnalysis> {
  return waitUntil(async () => {
    const analysis = await pullAnalysis(user, mealId);
    return analysis?.status !== 'analysing' && analysis;
  });
}
