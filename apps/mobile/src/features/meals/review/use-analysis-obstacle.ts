import { getMealStatus, type Meal, type MealAnalysis } from '@pcos/core';
import { useSyncStatus } from '../../../account/account-context';
import { isDisconnected } from '../../../sync/sync-status';
import type { AnalysisObstacle } from './analysis-notice';

/** Returns `null` when the meal is confirmed or its analysis is ready. */
export function useAnalysisObstacle(
  meal: Meal,
  analysis: MealAnalysis | null,
  isRejected: boolean,
): AnalysisObstacle | null {
  const isOffline = isDisconnected(useSyncStatus());
  const status = getMealStatus(meal, analysis);
  if (status === 'ready') return null;
  if (status === 'failed') return analysis?.failureReason ?? 'analyser_error';
  if (status === 'pending' && isRejected) return 'rejected';
  return isOffline ? 'queued' : 'analysing';
}
