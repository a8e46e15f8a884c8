import { entitlementsResponseSchema, type EntitlementsResponse } from '@pcos/core';
import type { HttpClient } from './http-client';

export function fetchEntitlements(client: HttpClient): Promise<EntitlementsResponse> {
  return client.fetchJson({ method: 'GET', path: '/v1/entitlements' }, entitlementsResponseSchema);
}
