import type { SyncedRecord, SyncRequest, SyncResponse } from '@pcos/core';
import { hasErrorCode } from '../api/api-error';
import { exchangeChanges } from './exchange-changes';
import {
  listUploadableMealIds,
  uploadQueuedPhoto,
  type PhotoQueueDependencies,
} from './photo-queue';
import { finishResync } from './resync';
import { createRetryLoop } from './retry-loop';
import { getFailureStatus, type SyncStatus } from './sync-status';

const ANALYSIS_POLL_INTERVAL_MS = 250;
const IDLE_POLL_INTERVAL_MS = 30_000;

export interface SyncEngineDependencies extends PhotoQueueDependencies {
  postSync: (request: SyncRequest) => Promise<SyncResponse>;
  onRecordsChanged: (recordTypes: ReadonlySet<string>) => void;
  onStatusChanged: (status: SyncStatus) => void;
}

export interface SyncEngine {
  requestSync: () => void;
  stop: () => Promise<void>;
}

function trackAnalyses(analysingMealIds: Set<string>, changes: SyncedRecord[]): void {
  for (const { recordType, recordId, payload } of changes) {
    if (recordType !== 'mealAnalysis') continue;
    if (payload?.status === 'analysing') analysingMealIds.add(recordId);
    else analysingMealIds.delete(recordId);
  }
}

/** Records and photos have a loop each, so that a slow upload never delays a log. */
export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { database, photoFiles, postSync, onRecordsChanged, onStatusChanged } = dependencies;
  const analysingMealIds = new Set<string>();

  async function syncRecords(): Promise<number> {
    const { response, recordTypes, hasPendingMutations } = await exchangeChanges(
      database,
      postSync,
    );
    if (response.isResyncRequired) analysingMealIds.clear();
    trackAnalyses(analysingMealIds, response.changes);
    onRecordsChanged(recordTypes);
    onStatusChanged(response.hasMoreChanges ? 'downloading' : 'synced');
    if (recordTypes.has('meal')) photoLoop.requestRun();

    if (hasPendingMutations || response.hasMoreChanges) return 0;
    if (await finishResync(database, photoFiles)) photoLoop.requestRun();
    return analysingMealIds.size > 0 ? ANALYSIS_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  }

  async function uploadPhotos(): Promise<null> {
    for (const mealId of await database.read(listUploadableMealIds)) {
      await uploadQueuedPhoto(dependencies, mealId);
      onRecordsChanged(new Set(['mealAnalysis']));
      recordLoop.requestRun();
    }
    return null;
  }

  function handleSyncError(error: unknown): void {
    const status = getFailureStatus(error);
    onStatusChanged(status);
    if (status === 'session_expired' || status === 'account_deleted') void stopSync();
  }

  function handleUploadError(error: unknown): void {
    // Another phone deleted the meal: its tombstone takes the photo out of the queue.
    if (hasErrorCode(error, 'not_found')) recordLoop.requestRun();
    else handleSyncError(error);
  }

  const recordLoop = createRetryLoop(syncRecords, handleSyncError);
  const photoLoop = createRetryLoop(uploadPhotos, handleUploadError);

  async function stopSync(): Promise<void> {
    await Promise.all([recordLoop.stop(), photoLoop.stop()]);
  }

  function requestSync(): void {
    recordLoop.requestRun();
    photoLoop.requestRun();
  }

  return { requestSync, stop: stopSync };
}
