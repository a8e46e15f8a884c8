import { regionResponseSchema, type DetectedItem, type PhotoPoint } from '@pcos/core';
import type { PhotoBytes } from '../services/photo-files';
import type { HttpClient } from './http-client';

export function uploadPhoto(client: HttpClient, mealId: string, jpeg: PhotoBytes): Promise<void> {
  return client.sendRequest({ method: 'PUT', path: `/v1/meals/${mealId}/photo`, jpeg });
}

export function downloadPhoto(client: HttpClient, mealId: string): Promise<PhotoBytes> {
  return client.fetchBytes({ method: 'GET', path: `/v1/meals/${mealId}/photo` });
}

export function retryAnalysis(client: HttpClient, mealId: string): Promise<void> {
  return client.sendRequest({ method: 'POST', path: `/v1/meals/${mealId}/analysis` });
}

export async function identifyRegion(
  client: HttpClient,
  mealId: string,
  point: PhotoPoint,
): Promise<DetectedItem | null> {
  const request = { method: 'POST', path: `/v1/meals/${mealId}/regions`, json: point } as const;
  return (await client.fetchJson(request, regionResponseSchema)).item;
}
