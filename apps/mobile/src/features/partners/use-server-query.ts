import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';

/**
 * Fetches again when the screen gains focus, the app returns to the foreground or the network
 * changes. The result is held in memory, and only while a screen uses it.
 */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const { subscribeToNetworkChanges } = useServices();
  const query = useQuery({ queryKey, queryFn, gcTime: 0 });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      const refreshQuery = (): void => void refetch();
      const unsubscribeFromNetwork = subscribeToNetworkChanges(refreshQuery);
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') refreshQuery();
      });
      refreshQuery();
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    }, [refetch, subscribeToNetworkChanges]),
  );
  return query;
}
