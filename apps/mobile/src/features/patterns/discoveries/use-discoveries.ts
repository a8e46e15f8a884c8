import {
  discoveriesResponseSchema,
  selectDiscoveries,
  type DiscoveriesResponse,
  type RecordType,
} from '@pcos/core';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount, useSyncStatus } from '../../../account/account-context';
import { useHasAccess } from '../../../account/entitlements';
import { createRecordQueryKey } from '../../../account/query-keys';
import { useSettings } from '../../../account/settings-context';
import { saveLocalValue, useLocalValue } from '../../../account/use-local-value';
import { NetworkError } from '../../../api/api-error';
import { fetchDiscoveries } from '../../../api/discovery-api';
import { readLocalValue, type LocalValue } from '../../../storage/local-values';
import { SYNC_CURSOR } from '../../../sync/exchange-changes';
import { isDisconnected } from '../../../sync/sync-status';

export const CACHED_DISCOVERIES: LocalValue<DiscoveriesResponse | null> = {
  key: 'discoveries',
  schema: discoveriesResponseSchema,
  defaultValue: null,
};

const SOURCE_RECORD_TYPES: RecordType[] = [
  'logEntry',
  'meal',
  'healthSample',
  'period',
  'pause',
  'profile',
];

export type DiscoveryState =
  | ({ status: 'ready' } & DiscoveriesResponse)
  /** These three mean that nothing is cached yet. */
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'failed'; retry: () => void };

/** Returns the sync cursor after the latest change to a record that discoveries depend on. */
function useSourceCursor(): number | undefined {
  const { database } = useAccount();
  const cursors = useQueries({
    queries: SOURCE_RECORD_TYPES.map((recordType) => ({
      queryKey: createRecordQueryKey(recordType, SYNC_CURSOR.key),
      queryFn: () => database.read((queryable) => readLocalValue(queryable, SYNC_CURSOR)),
    })),
  }).map((query) => query.data);
  return cursors.every((cursor) => cursor !== undefined) ? Math.max(...cursors) : undefined;
}

/** Reads the cache, and refreshes it on the focused screen after new data or a new entitlement. */
export function useDiscoveries(): DiscoveryState {
  const account = useAccount();
  const settings = useSettings();
  const cached = useLocalValue(CACHED_DISCOVERIES);
  const hasAllDiscoveries = useHasAccess('all_discoveries');
  const syncStatus = useSyncStatus();
  const cursor = useSourceCursor();
  const isFocused = useIsFocused();
  // A first sync moves the cursor with every page, while the server's data stays the same.
  const dataVersion = syncStatus === 'downloading' ? syncStatus : cursor;
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['discoveryRefresh', dataVersion, hasAllDiscoveries, isDisconnected(syncStatus)],
    queryFn: async ({ signal }) => {
      const response = await fetchDiscoveries(account.httpClient);
      // An aborted request is older than the one that replaced it.
      if (!signal.aborted) await saveLocalValue(account, CACHED_DISCOVERIES, response);
      return null;
    },
    enabled: isFocused && cursor !== undefined,
    gcTime: 0,
  });

  if (cached) {
    // The cache may be from before an entitlement expired or a number was hidden.
    const selection = selectDiscoveries(cached.discoveries, settings, hasAllDiscoveries);
    const lockedCount = hasAllDiscoveries ? 0 : selection.lockedCount + cached.lockedCount;
    return { status: 'ready', discoveries: selection.discoveries, lockedCount };
  }
  if (error === null || isFetching) return { status: 'loading' };
  if (error instanceof NetworkError) return { status: 'offline' };
  return { status: 'failed', retry: () => void refetch() };
}
