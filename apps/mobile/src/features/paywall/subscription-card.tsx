import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useEntitlements } from '../../account/entitlements';
import { useFormatter } from '../../format/formatter';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import {
  describeEntitlement,
  getEntitlementTitle,
  selectListedEntitlements,
} from './describe-entitlement';
import { openPaywall } from './open-paywall';
import { isPlacementUnlocked } from './placements';
import { useSubscriptionManagement } from './use-subscription-management';

const STATUS_TILES = {
  trial: { tone: 'primary', icon: Sprout },
  active: { tone: 'primary', icon: Sprout },
  grace: { tone: 'meal', icon: CircleAlert },
  expired: { tone: 'meal', icon: Sprout },
} as const;

export function SubscriptionCard({ isUpgradeOffered }: { isUpgradeOffered: boolean }): ReactNode {
  const formatter = useFormatter();
  const entitlements = selectListedEntitlements(useEntitlements().entitlements);
  const { hasSubscription, openSubscriptionManagement } = useSubscriptionManagement();
  return (
    <ListCard>
      {entitlements.length === 0 && (
        <ListRow
          leading={<Tile {...STATUS_TILES.active} />}
          title="Free plan"
          subtitle="All logging, and 30 days of history"
        />
      )}
      {entitlements.map((entitlement) => (
        <ListRow
          key={getEntitlementTitle(entitlement)}
          leading={<Tile {...STATUS_TILES[entitlement.status]} />}
          title={getEntitlementTitle(entitlement)}
          subtitle={describeEntitlement(entitlement, formatter)}
        />
      ))}
      {isUpgradeOffered && (
        <ListRow
          leading={<Tile tone="luteal" icon={Sparkles} />}
          title="See Premium"
          subtitle="Plans, prices and Restore"
          onPress={() => openPaywall('profile')}
        />
      )}
      {hasSubscription && (
        <ListRow
          leading={<Tile tone="water" icon={CreditCard} />}
          title="Manage subscription"
          subtitle="Change or cancel in the App Store"
          trailing={<Icon source={ExternalLink} color="textMuted" />}
          onPress={openSubscriptionManagement}
        />
      )}
    </ListCard>
  );
}

/** The section of Profile. */
export function SubscriptionSection(): ReactNode {
  const { entitlements } = useEntitlements();
  return (
    <>
      <SectionHeader title="Membership" />
      <SubscriptionCard isUpgradeOffered={!isPlacementUnlocked('profile', entitlements)} />
    </>
  );
}
