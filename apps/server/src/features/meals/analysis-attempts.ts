import { randomUUID } from 'node:crypto';
import type { AnalysisFailureReason, MealAnalysis } from '@pcos/core';
import { and, eq } from 'drizzle-orm';
import { mealPhotos } from '../../database/schema';
import { enqueueJob } from '../../jobs/job';
import { findRecord, runUserTransaction, saveRecord, type UserTransaction } from '../records';
import type { MealDependencies } from './meal-dependencies';
import { ANALYSE_MEAL_JOB, EXPIRE_ANALYSIS_JOB, type AnalysisAttempt } from './meal-jobs';
import {
  createPhotoNotFoundError,
  findMealPhoto,
  matchMealPhoto,
  type MealReference,
} from './meal-photos';

/** Time for an attempt to wait in the queue, in addition to its timeout. */
const QUEUE_ALLOWANCE_MS = 15_000;

export interface AttemptResult {
  analysis: MealAnalysis;
  features: Uint8Array | null;
}

export function createFailedAnalysis(
  mealId: string,
  failureReason: AnalysisFailureReason,
): MealAnalysis {
  return { id: mealId, status: 'failed', failureReason, items: [], similarMealId: null };
}

/** Makes a new attempt the current one for the meal's stored photo. */
export async function startAttempt(
  { clock, analysisTimeoutMs }: MealDependencies,
  transaction: UserTransaction,
  mealId: string,
): Promise<void> {
  const { executor, userId } = transaction;
  const attempt = { userId, mealId, attemptId: randomUUID() };
  const analysis: MealAnalysis = {
    id: mealId,
    status: 'analysing',
    failureReason: null,
    items: [],
    similarMealId: null,
  };
  await executor
    .update(mealPhotos)
    .set({ attemptId: attempt.attemptId })
    .where(matchMealPhoto(attempt));
  await saveRecord(transaction, 'mealAnalysis', analysis, clock.getTime());
  await enqueueJob(executor, ANALYSE_MEAL_JOB, attempt);
  await enqueueJob(executor, EXPIRE_ANALYSIS_JOB, attempt, analysisTimeoutMs + QUEUE_ALLOWANCE_MS);
}

/** Stores the result, unless `attempt` has finished, was replaced, or its meal was deleted. */
export function finishAttempt(
  { database, clock }: MealDependencies,
  attempt: AnalysisAttempt,
  { analysis, features }: AttemptResult,
): Promise<void> {
  return runUserTransaction(database, attempt.userId, async (transaction) => {
    const { rowCount } = await transaction.executor
      .update(mealPhotos)
      .set({ attemptId: null, features })
      .where(and(matchMealPhoto(attempt), eq(mealPhotos.attemptId, attempt.attemptId)));
    if (rowCount === 0) return;
    await saveRecord(transaction, 'mealAnalysis', analysis, clock.getTime());
  });
}

/** Starts a new attempt if the last one failed, so that a repeated request changes nothing. */
export function retryAnalysis(
  dependencies: MealDependencies,
  { userId, mealId }: MealReference,
): Promise<void> {
  return runUserTransaction(dependencies.database, userId, async (transaction) => {
    const photo = await findMealPhoto(transaction, mealId);
    if (!photo?.photoPath) throw createPhotoNotFoundError(mealId);
    const analysis = await findRecord(transaction, 'mealAnalysis', mealId);
    if (analysis?.status === 'failed') await startAttempt(dependencies, transaction, mealId);
  });
}
