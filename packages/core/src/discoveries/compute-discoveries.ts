import type { DaySummary } from '../patterns';
import { findAssociations } from './associations';
import type { Discovery } from './discovery';
import { listFacts } from './facts';

/** Returns the discoveries of `days`, which are oldest first. Associations rank above facts. */
export function computeDiscoveries(days: readonly DaySummary[]): Discovery[] {
  return [...findAssociations(days), ...listFacts(days)];
}
