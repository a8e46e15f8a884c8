import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { NetworkError } from '../../api/api-error';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { SPACING } from '../../ui/tokens';

interface QueryStateProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

export function LoadingCards(): ReactNode {
  return (
    <Column gap="md" accessible aria-label="Loading" aria-busy style={{ paddingTop: SPACING.md }}>
      <Skeleton height={48} width="60%" />
      <Skeleton height={136} />
      <Skeleton height={88} />
      <Skeleton height={88} />
    </Column>
  );
}

/** Replaces the content of a query that has no data: it is loading, or has failed. */
export function QueryFallback({ query }: QueryStateProps): ReactNode {
  if (query.error === null) return <LoadingCards />;
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      illustration={cloud}
      title={isOffline ? "You're offline" : "This didn't load"}
      message={
        isOffline
          ? 'Sharing needs a connection, so that it always follows the latest choices.'
          : 'Something went wrong on our side. Try again in a moment.'
      }
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

/** Shown above data whose latest refresh failed. */
export function StaleDataBanner({ query }: QueryStateProps): ReactNode {
  if (query.error === null) return null;
  return (
    <Banner
      icon={CloudOff}
      message="Couldn't refresh, so this may be out of date."
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
