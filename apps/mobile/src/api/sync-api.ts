import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@pcos/core';
import type { HttpClient } from './http-client';

export function postSync(client: HttpClient, json: SyncRequest): Promise<SyncResponse> {
  return client.fetchJson({ method: 'POST', path: '/v1/sync', json }, syncResponseSchema);
}
