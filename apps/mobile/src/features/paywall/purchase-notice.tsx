import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../ui/banner';
import type { PurchaseStatus } from './purchase-flow';

const PROBLEM = { icon: CircleAlert, tone: 'meal' } as const;
const WAITING = { icon: Clock, tone: 'water' } as const;

const NOTICES: Partial<Record<PurchaseStatus, ComponentProps<typeof Banner>>> = {
  cancelled: { icon: Info, message: "Cancelled. You haven't been charged." },
  nothing_to_restore: {
    icon: Info,
    message: 'Nothing to restore. Check that this phone uses the Apple Account you bought with.',
  },
  // A restore that unlocks the placement closes the Paywall before this is shown.
  restored: {
    icon: Info,
    message: "We found your earlier purchases, but they have ended or don't include this.",
  },
  pending: {
    ...WAITING,
    message: 'Waiting for approval. You can close this screen, and it will unlock once approved.',
  },
  unverified: {
    ...WAITING,
    message:
      "Your purchase went through, but we can't confirm it yet. We'll keep trying, so there's no need to buy again.",
  },
  other_account: {
    ...PROBLEM,
    message: 'That purchase belongs to another account. Sign in to that account to use it.',
  },
  invalid: {
    ...PROBLEM,
    message: "We couldn't confirm that purchase with Apple. Tap Restore to try again.",
  },
  server_unreachable: {
    ...PROBLEM,
    message: "Can't connect right now, and you haven't been charged. Please try again.",
  },
  store_failed: { ...PROBLEM, message: "The App Store couldn't finish that. Please try again." },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactNode {
  const notice = NOTICES[status];
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);
  return notice ? <Banner {...notice} /> : null;
}
