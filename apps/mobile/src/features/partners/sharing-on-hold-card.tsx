import type { ReactNode } from 'react';
import { LockedCard } from '../paywall';

/** For an owner who has links and no entitlement. */
export function SharingOnHoldCard(): ReactNode {
  return (
    <LockedCard
      placement="partner_invite"
      title="Sharing is on hold"
      message="Your partners see nothing for now. With Partner Pass or Premium, sharing carries on for anyone you haven't revoked."
    />
  );
}
