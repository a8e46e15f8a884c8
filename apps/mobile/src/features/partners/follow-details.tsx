import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import { createEntryTime, type PartnerView } from '@pcos/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { IconButton, TextButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { TabHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { QueryFallback, StaleDataBanner } from './query-states';
import { SharedDataCards } from './shared-data-cards';
import { refreshFollows, useDeleteFollow, usePartnerView } from './use-follows';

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
  const deleteFollow = useDeleteFollow(followId);
  const [isConfirming, setIsConfirming] = useState(false);
  const view = query.data;

  function stopFollowing(): void {
    setIsConfirming(false);
    deleteFollow.mutate();
  }

  if (view === undefined) return <QueryFallback query={query} />;
  if (view === null) {
    return (
      <EmptyState
        illustration={chainLink}
        title="Access ended"
        message="This is no longer shared with you, and nothing from it is kept on this phone."
        action={{ label: 'Remove from list', onPress: stopFollowing }}
      />
    );
  }
  return (
    <>
      <ViewHeader view={view} isRefreshing={query.isFetching} />
      <StaleDataBanner query={query} />
      <SharedDataCards sharedData={view.sharedData} />
      <TextButton
        label="Stop following"
        color="menstrual"
        isDisabled={deleteFollow.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Stop following ${view.ownerName}?`}
          message="They'll see that your access has ended. To follow again, you'd need a new invite."
          confirmAction={{ label: 'Yes, stop following', onPress: stopFollowing }}
          isDestructive
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
