import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useSession } from '../../account/session-context';
import { hasErrorCode, NetworkError } from '../../api/api-error';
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
  const { suspendSession } = useSession();
  if (query.error === null) return <LoadingCards />;
  if (hasErrorCode(query.error, 'unauthorized')) {
    return (
      <EmptyState
        illustration={key}
        title="Your sign-in has expired"
        message="Sign in again to carry on."
        action={{ label: 'Sign in again', onPress: suspendSession }}
      />
    );
  }
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      illustration={cloud}
      title={isOffline ? "You're offline" : "This didn't load"}
      message={
        isOffline
          ? 'Sharing needs a connection, so that it always shows the latest.'
          : 'Something went wrong on our side. Try again in a moment.'
      }
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

/** Shown above data whose latest refresh failed. */
export function StaleDataBanner({ query }: QueryStateProps): ReactNode {
  const { suspendSession } = useSession();
  if (query.error === null) return null;
  const action = hasErrorCode(query.error, 'unauthorized')
    ? { label: 'Sign in', onPress: suspendSession }
    : { label: 'Retry', onPress: () => query.refetch() };
  return (
    <Banner icon={CloudOff} message="Couldn't refresh. This may be out of date." action={action} />
  );
}
