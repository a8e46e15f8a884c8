import {
  followSchema,
  followsResponseSchema,
  partnerLinkSchema,
  partnerLinksResponseSchema,
  partnerViewSchema,
  type Follow,
  type LinkSettings,
  type PartnerLink,
  type PartnerView,
} from '@pcos/core';
import { hasErrorCode } from './api-error';
import type { HttpClient } from './http-client';

const LINKS_PATH = '/v1/partner-links';
const FOLLOWS_PATH = '/v1/follows';

export async function fetchLinks(client: HttpClient): Promise<PartnerLink[]> {
  const request = { method: 'GET', path: LINKS_PATH } as const;
  return (await client.fetchJson(request, partnerLinksResponseSchema)).links;
}

export function createInvite(client: HttpClient, json: LinkSettings): Promise<PartnerLink> {
  return client.fetchJson({ method: 'POST', path: LINKS_PATH, json }, partnerLinkSchema);
}

export function updateLink(client: HttpClient, linkId: string, json: LinkSettings): Promise<void> {
  return client.sendRequest({ method: 'PUT', path: `${LINKS_PATH}/${linkId}`, json });
}

export function revokeLink(client: HttpClient, linkId: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', path: `${LINKS_PATH}/${linkId}` });
}

export async function fetchFollows(client: HttpClient): Promise<Follow[]> {
  const request = { method: 'GET', path: FOLLOWS_PATH } as const;
  return (await client.fetchJson(request, followsResponseSchema)).follows;
}

export function redeemInvite(client: HttpClient, code: string): Promise<Follow> {
  return client.fetchJson({ method: 'POST', path: FOLLOWS_PATH, json: { code } }, followSchema);
}

/** Resolves with `null` when access has ended. */
export async function fetchPartnerView(
  client: HttpClient,
  followId: string,
): Promise<PartnerView | null> {
  const request = { method: 'GET', path: `${FOLLOWS_PATH}/${followId}/view` } as const;
  try {
    return await client.fetchJson(request, partnerViewSchema);
  } catch (error) {
    if (hasErrorCode(error, 'access_ended')) return null;
    throw error;
  }
}

export function deleteFollow(client: HttpClient, followId: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', path: `${FOLLOWS_PATH}/${followId}` });
}
