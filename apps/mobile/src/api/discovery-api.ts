import { discoveriesResponseSchema, type DiscoveriesResponse } from '@pcos/core';
import type { HttpClient } from './http-client';

export function fetchDiscoveries(client: HttpClient): Promise<DiscoveriesResponse> {
  return client.fetchJson({ method: 'GET', path: '/v1/discoveries' }, discoveriesResponseSchema);
}
