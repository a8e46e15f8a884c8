import { mealAnalysisSchema, type DetectedItem, type PhotoPoint } from '@pcos/core';
import pTimeout from 'p-timeout';
import { ApiError } from '../../http/api-error';
import type { AnalysisRequest, PhotoAnalysis } from '../recognition';
import { createFailedAnalysis, finishAttempt, type AttemptResult } from './analysis-attempts';
import type { MealDependencies } from './meal-dependencies';
import { readMealHistory } from './meal-history';
import type { AnalysisAttempt } from './meal-jobs';
import { findMealPhoto, readMealPhoto, type MealReference } from './meal-photos';

async function createAnalysisRequest(
  dependencies: MealDependencies,
  meal: MealReference,
): Promise<AnalysisRequest> {
  const [photo, history] = await Promise.all([
    readMealPhoto(dependencies, meal),
    readMealHistory(dependencies.database.executor, meal),
  ]);
  return { photo, history, signal: AbortSignal.timeout(dependencies.analysisTimeoutMs) };
}

/** Rejects when the request's signal aborts, even if the analyser ignores it. */
function rejectOnAbort<Result>(
  promise: Promise<Result>,
  { signal }: AnalysisRequest,
): Promise<Result> {
  return pTimeout(promise, { milliseconds: Infinity, signal });
}

function isTimeoutError(error: unknown): boolean {
  return error instanceof Error && error.name === 'TimeoutError';
}

function toAttemptResult(mealId: string, photoAnalysis: PhotoAnalysis): AttemptResult {
  const { items, features, similarMealId } = photoAnalysis;
  const analysis =
    items.length === 0
      ? createFailedAnalysis(mealId, 'no_food')
      : { id: mealId, status: 'ready', failureReason: null, items, similarMealId };
  return { analysis: mealAnalysisSchema.parse(analysis), features };
}

async function runAnalyser(
  dependencies: MealDependencies,
  meal: MealReference,
): Promise<AttemptResult> {
  const { mealAnalyser, logger } = dependencies;
  try {
    const request = await createAnalysisRequest(dependencies, meal);
    const photoAnalysis = await rejectOnAbort(mealAnalyser.analysePhoto(request), request);
    return toAttemptResult(meal.mealId, photoAnalysis);
  } catch (error) {
    logger.error({ err: error, mealId: meal.mealId }, 'Meal analysis failed');
    const failureReason = isTimeoutError(error) ? 'timeout' : 'analyser_error';
    return { analysis: createFailedAnalysis(meal.mealId, failureReason), features: null };
  }
}

export async function analyseMeal(
  dependencies: MealDependencies,
  attempt: AnalysisAttempt,
): Promise<void> {
  const { executor } = dependencies.database;
  const photo = await findMealPhoto({ executor, userId: attempt.userId }, attempt.mealId);
  if (photo?.attemptId !== attempt.attemptId) return;
  await finishAttempt(dependencies, attempt, await runAnalyser(dependencies, attempt));
}

export function expireAnalysis(
  dependencies: MealDependencies,
  attempt: AnalysisAttempt,
): Promise<void> {
  const analysis = createFailedAnalysis(attempt.mealId, 'timeout');
  return finishAttempt(dependencies, attempt, { analysis, features: null });
}

export async function identifyMealRegion(
  dependencies: MealDependencies,
  meal: MealReference,
  point: PhotoPoint,
): Promise<DetectedItem | null> {
  const request = await createAnalysisRequest(dependencies, meal);
  try {
    return await rejectOnAbort(dependencies.mealAnalyser.identifyRegion(request, point), request);
  } catch (cause) {
    throw new ApiError('service_unavailable', 'The analyser failed or timed out', { cause });
  }
}
