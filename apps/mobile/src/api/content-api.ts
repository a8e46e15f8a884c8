import { contentResponseSchema, type ContentResponse } from '@pcos/core';
import type { HttpClient } from './http-client';

export function fetchContent(client: HttpClient, storedVersion: string): Promise<ContentResponse> {
  const path = `/v1/content?version=${encodeURIComponent(storedVersion)}`;
  return client.fetchJson({ method: 'GET', path }, contentResponseSchema);
}
