import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import type { Follow } from '@pcos/core';
import { router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Sprout from 'lucide-react-native/icons/sprout';
import { use, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { ProfileContext } from '../../account/profile-context';
import { useSession } from '../../account/session-context';
import { ListCard } from '../../ui/card';
import { Chip, ChipScroller } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Tile } from '../../ui/tile';
import { SPACING } from '../../ui/tokens';
import { DeleteAccountRow } from '../account-deletion';
import { EnterCodeRow } from './enter-code-row';
import { FollowDetails } from './follow-details';
import { InvitePrompt } from './invite-prompt';
import { startOnboarding } from './onboarding-gate';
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

/** A user who does not track has no Profile, so their account's actions are here. */
function AccountActions(): ReactNode {
  const { endSession } = useSession();
  return (
    <ListCard>
      <EnterCodeRow />
      <ListRow
        leading={<Tile tone="primary" icon={Sprout} />}
        title="Track my own health"
        onPress={startOnboarding}
      />
      <ListRow
        leading={<Tile tone="water" icon={LogOut} />}
        title="Sign out"
        trailing={null}
        onPress={endSession}
      />
      <DeleteAccountRow />
    </ListCard>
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
        <AccountActions />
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
