import { getContentAccess, restrictCatalogue, type Catalogue } from '@pcos/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useSyncStatus } from '../../account/account-context';
import { useEntitlements } from '../../account/entitlements';
import { useLocalValue } from '../../account/use-local-value';
import { NetworkError } from '../../api/api-error';
import { isDisconnected } from '../../sync/sync-status';
import { CACHED_CONTENT, refreshContent } from './content-cache';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

export interface ContentState {
  /**
   * The cached content, restricted to the current entitlements; `null` before the first download.
   * After a purchase, locked parts stay missing until the next download ends.
   */
  catalogue: Catalogue | null;
  /** Why the last download failed; `null` while one runs and after a success. */
  failure: 'offline' | 'server_error' | null;
  retry: () => void;
}

function classifyFailure(error: Error | null): ContentState['failure'] {
  if (error === null) return null;
  return error instanceof NetworkError ? 'offline' : 'server_error';
}

/** Reads the cache, and refreshes it when it is stale or the access or connection changes. */
export function useContent(): ContentState {
  const account = useAccount();
  const cachedContent = useLocalValue(CACHED_CONTENT);
  const access = getContentAccess(useEntitlements().entitlements);
  const isConnected = !isDisconnected(useSyncStatus());
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['contentRefresh', access, isConnected],
    queryFn: ({ signal }) => refreshContent(account, cachedContent?.version ?? '', signal),
    enabled: cachedContent !== undefined,
    staleTime: REFRESH_INTERVAL_MS,
    // Returning to an earlier key must refresh again.
    gcTime: 0,
  });

  const storedCatalogue = cachedContent?.catalogue ?? null;
  const catalogue = useMemo(
    () => storedCatalogue && restrictCatalogue(storedCatalogue, access),
    [storedCatalogue, access],
  );
  const failure = isFetching ? null : classifyFailure(error);
  return { catalogue, failure, retry: () => void refetch() };
}
