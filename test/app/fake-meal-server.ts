import {
  syncRequestSchema,
  type MealAnalysis,
  type SyncedRecord,
  type SyncResponse,
} from '@pcos/core';
import type { Services } from '@pcos/mobile/src/services/services';
import { buildMealAnalysis } from '../factories';
import { createFakeFetch } from './fake-fetch';

const PHOTO_PATH_PATTERN = /^\/v1\/meals\/([^/]+)\/photo$/;

export interface FakeMealServer {
  fetch: Services['fetch'];
  uploadedMealIds: string[];
  /** Sends an analysis with the next sync response. */
  publishAnalysis: (analysis: MealAnalysis) => void;
}

/** Applies every mutation, and answers each uploaded photo with the default analysis. */
export function createFakeMealServer(
  handlers: Parameters<typeof createFakeFetch>[0] = {},
): FakeMealServer {
  const uploadedMealIds: string[] = [];
  const changes: SyncedRecord[] = [];
  let version = 1;

  function publishAnalysis(payload: MealAnalysis): void {
    version += 1;
    changes.push({
      recordType: 'mealAnalysis',
      recordId: payload.id,
      payload,
      editedAt: 0,
      version,
    });
  }

  function handleSync(body: unknown): SyncResponse {
    version += 1;
    const outcomes = syncRequestSchema.parse(body).mutations.map(({ mutationId, ...record }) => ({
      mutationId,
      status: 'applied' as const,
      rejectionReason: null,
      record: { ...record, version },
    }));
    return { outcomes, changes: changes.splice(0), cursor: version, hasMoreChanges: false };
  }

  const fetchRoute = createFakeFetch({ 'POST /v1/sync': handleSync, ...handlers });
  const fetch: Services['fetch'] = (url, init) => {
    const mealId = PHOTO_PATH_PATTERN.exec(new URL(url).pathname)?.[1];
    if (mealId === undefined || init.method !== 'PUT') return fetchRoute(url, init);
    uploadedMealIds.push(mealId);
    publishAnalysis(buildMealAnalysis({ id: mealId }));
    return Promise.resolve(new Response(null, { status: 204 }));
  };
  return { fetch, uploadedMealIds, publishAnalysis };
}
