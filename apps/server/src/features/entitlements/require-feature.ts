import { hasAccess, type PaidFeature } from '@pcos/core';
import { ApiError } from '../../http/api-error';
import type { UserScope } from '../records';
import { readEntitlements } from './read-entitlements';

/** Throws `entitlement_required` unless the user has access to `feature` at `now`. */
export async function requireFeature(
  scope: UserScope,
  now: number,
  feature: PaidFeature,
): Promise<void> {
  const { entitlements } = await readEntitlements(scope, now);
  if (!hasAccess(entitlements, feature)) {
    throw new ApiError('entitlement_required', `No entitlement gives access to ${feature}`);
  }
}
