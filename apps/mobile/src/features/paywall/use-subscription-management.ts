import { useEntitlements } from '../../account/entitlements';
import { openLink } from '../../ui/open-link';

/** An iPhone opens this URL in the App Store, and an Android phone in the browser. */
const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

interface SubscriptionManagement {
  /** Includes an ended subscription, which the store may still be trying to bill. */
  hasSubscription: boolean;
  openSubscriptionManagement: () => void;
}

export function useSubscriptionManagement(): SubscriptionManagement {
  const { entitlements } = useEntitlements();
  return {
    hasSubscription: entitlements.some(
      ({ source, willRenew }) => source === 'subscription' || willRenew,
    ),
    openSubscriptionManagement: () => openLink(SUBSCRIPTIONS_URL),
  };
}
