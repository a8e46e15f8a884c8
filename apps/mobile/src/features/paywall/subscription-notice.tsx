import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useEntitlements } from '../../account/entitlements';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { Banner } from '../../ui/banner';
import { describeSubscriptionNotice } from './describe-subscription-notice';
import { openPaywall } from './open-paywall';
import { useSubscriptionManagement } from './use-subscription-management';

/** For the Today tab. Renders nothing unless the subscription is about to change or just has. */
export function SubscriptionNotice(): ReactNode {
  const { entitlements } = useEntitlements();
  const { openSubscriptionManagement } = useSubscriptionManagement();
  const notice = describeSubscriptionNotice(entitlements, useToday(), useFormatter());
  if (notice === undefined) return null;

  const isPaymentDue = notice.status === 'grace';
  return (
    <Banner
      icon={isPaymentDue ? CircleAlert : Info}
      tone={isPaymentDue ? 'meal' : 'primary'}
      message={notice.message}
      action={
        notice.status === 'expired'
          ? { label: 'See plans', onPress: () => openPaywall('profile') }
          : { label: 'Manage', onPress: openSubscriptionManagement }
      }
    />
  );
}
