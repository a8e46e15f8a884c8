import { hasAccess } from '@pcos/core';
import { readEntitlements } from '../entitlements';
import type { UserScope } from '../records';

/** Returns whether the owner in `scope` is entitled to share at `now`. */
export async function hasSharingAccess(scope: UserScope, now: number): Promise<boolean> {
  const { entitlements } = await readEntitlements(scope, now);
  return hasAccess(entitlements, 'partner_sharing');
}
