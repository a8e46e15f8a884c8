import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import { createEntryTime, type PartnerView } from '@pcos/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TabHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LeaveButton } from './leave-button';
import { QueryFallback, StaleDataBanner } from './query-states';
import { SharedDataCards } from './shared-data-cards';
import { refreshFollows, usePartnerView } from './use-follows';

function ViewHeader(props: { view: PartnerView; isRefreshing: boolean }): ReactNode {
  const account = useAccount();
  const { formatRelativeDate, formatTime } = useFormatter();
  const updateTime = createEntryTime(props.view.updatedAt);
  const dateText = formatRelativeDate(updateTime.localDate, useToday());
  return (
    <Column gap="xxs">
      <TabHeader
        overline="Shared with you by"
        title={props.view.ownerName}
        trailing={
          <IconButton
            label="Refresh"
            icon={RefreshCw}
            color="primary"
            backgroundColor="primaryContainer"
            isDisabled={props.isRefreshing}
            onPress={() => refreshFollows(account)}
          />
        }
      />
      <Text variant="caption" color="textMuted">
        Last updated: {dateText}, {formatTime(updateTime)}
      </Text>
    </Column>
  );
}

export function FollowDetails({ followId }: { followId: string }): ReactNode {
  const query = usePartnerView(followId);
  const view = query.data;
  if (view === undefined) return <QueryFallback query={query} />;
  if (view === null) {
    return (
      <>
        <EmptyState
          illustration={chainLink}
          title="Access ended"
          message="This is no longer shared with you, and none of it is kept on this phone. If sharing resumes, it will appear here."
        />
        <LeaveButton followId={followId} ownerName={null} />
      </>
    );
  }
  return (
    <>
      <ViewHeader view={view} isRefreshing={query.isFetching} />
      <StaleDataBanner query={query} />
      <SharedDataCards sharedData={view.sharedData} />
      <LeaveButton followId={followId} ownerName={view.ownerName} />
    </>
  );
}
