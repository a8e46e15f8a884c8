import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import mobilePhone from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEntitlements } from '../../account/entitlements';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { EmptyCard, EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { placementSchema, type PaywallPlacement } from './open-paywall';
import { PaywallFrame } from './paywall-frame';
import { isPlacementUnlocked } from './placements';
import { StoreOffer } from './store-offer';
import { SubscriptionCard } from './subscription-card';
import { useCloseOnSuccess } from './use-close-on-success';

function AlreadySubscribed(): ReactNode {
  return (
    <Screen
      header={<NavigationHeader title="" isModal />}
      footer={<Button label="Continue" onPress={navigateBack} />}
    >
      <EmptyState
        illustration={partyPopper}
        title="You already have this"
        message="It's part of your membership, so there's nothing to buy."
      />
      <SubscriptionCard isUpgradeOffered={false} />
    </Screen>
  );
}

function AppStoreOnly({ placement }: { placement: PaywallPlacement }): ReactNode {
  useCloseOnSuccess(isPlacementUnlocked(placement, useEntitlements().entitlements));
  return (
    <PaywallFrame
      placement={placement}
      footer={<Button label="Not now" variant="tonal" onPress={navigateBack} />}
    >
      <EmptyCard
        illustration={mobilePhone}
        title="Premium is sold on iPhone only"
        message="Subscribe on an iPhone with this same account, and everything unlocks here too."
      />
    </PaywallFrame>
  );
}

export function PaywallScreen(): ReactNode {
  const placement = placementSchema.catch('profile').parse(useLocalSearchParams().placement);
  const { billing } = useServices();
  const { entitlements } = useEntitlements();
  const [wasUnlockedOnOpen] = useState(isPlacementUnlocked(placement, entitlements));

  if (wasUnlockedOnOpen) return <AlreadySubscribed />;
  if (billing === null) return <AppStoreOnly placement={placement} />;
  return <StoreOffer placement={placement} billing={billing} />;
}
