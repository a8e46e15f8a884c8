import {
  entitlementsResponseSchema,
  getEarliestVisibleDate,
  hasAccess,
  type CalendarDate,
  type EntitlementsResponse,
  type PaidFeature,
} from '@pcos/core';
import { Mutex } from 'es-toolkit';
import { fetchEntitlements } from '../api/entitlement-api';
import { useToday } from '../services/use-today';
import type { LocalValue } from '../storage/local-values';
import type { Account } from './open-account';
import { saveLocalValue, useLocalValue } from './use-local-value';

export const CACHED_ENTITLEMENTS: LocalValue<EntitlementsResponse> = {
  key: 'entitlements',
  schema: entitlementsResponseSchema,
  defaultValue: { entitlements: [], isTrialEligible: false },
};

/** Keeps a slow response from before a purchase from replacing the one that follows it. */
const refreshMutex = new Mutex();

/** Replaces the cached entitlements with the server's. A failure keeps the last known ones. */
export async function refreshEntitlements(account: Account): Promise<void> {
  await refreshMutex.acquire();
  try {
    await saveLocalValue(account, CACHED_ENTITLEMENTS, await fetchEntitlements(account.httpClient));
  } finally {
    refreshMutex.release();
  }
}

/** The account layout loads the cache before any screen mounts. */
export function useEntitlements(): EntitlementsResponse {
  return useLocalValue(CACHED_ENTITLEMENTS) ?? CACHED_ENTITLEMENTS.defaultValue;
}

export function useHasAccess(feature: PaidFeature): boolean {
  return hasAccess(useEntitlements().entitlements, feature);
}

export function useEarliestVisibleDate(): CalendarDate | null {
  return getEarliestVisibleDate(useEntitlements().entitlements, useToday());
}
