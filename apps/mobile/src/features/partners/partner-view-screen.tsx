import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import type { Follow } from '@pcos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { ProfileContext } from '../../account/profile-context';
import { ListCard } from '../../ui/card';
import { Chip, ChipScroller } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/tokens';
import { AccountSection } from './account-section';
import { EnterCodeRow } from './enter-code-row';
import { FollowDetails } from './follow-details';
import { InvitePrompt } from './invite-prompt';
import { usePendingInviteCode } from './pending-invite';
import { QueryFallback } from './query-states';
import { RefreshableScreen } from './refreshable-screen';
import { refreshFollows, useFollows } from './use-follows';

function FollowSelector({ follows }: { follows: Follow[] }): ReactNode {
  const { followId } = useLocalSearchParams<{ followId?: string }>();
  const selectedFollow = follows.find((follow) => follow.id === followId) ?? follows[0];
  if (selectedFollow === undefined) {
    return (
      <EmptyState
        illustration={loveLetter}
        title="You're not following anyone"
        message="When someone invites you, open their link or enter their code to see what they share."
      />
    );
  }
  return (
    <>
      {follows.length > 1 && (
        <Column role="radiogroup" aria-label="People you follow" style={{ paddingTop: SPACING.sm }}>
          <ChipScroller>
            {follows.map(({ id, ownerName }) => (
              <Chip
                key={id}
                role="radio"
                label={ownerName ?? 'No longer shared'}
                isSelected={id === selectedFollow.id}
                onPress={() => router.setParams({ followId: id })}
              />
            ))}
          </ChipScroller>
        </Column>
      )}
      <FollowDetails key={selectedFollow.id} followId={selectedFollow.id} />
    </>
  );
}

function FollowsScreen(): ReactNode {
  const account = useAccount();
  const isTracker = use(ProfileContext) !== null;
  const query = useFollows();
  return (
    <RefreshableScreen
      header={isTracker && <NavigationHeader title="Partner view" />}
      onRefresh={() => refreshFollows(account)}
    >
      {query.data ? <FollowSelector follows={query.data} /> : <QueryFallback query={query} />}
      {isTracker ? (
        <ListCard>
          <EnterCodeRow />
        </ListCard>
      ) : (
        <AccountSection />
      )}
    </RefreshableScreen>
  );
}

export function PartnerViewScreen(): ReactNode {
  const pendingCode = usePendingInviteCode();
  if (pendingCode === undefined) return <Screen />;
  if (pendingCode === null) return <FollowsScreen />;
  return <InvitePrompt key={pendingCode} code={pendingCode} />;
}
