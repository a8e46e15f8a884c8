import type { ReactNode } from 'react';
import { DiscoveryCard } from './discovery-card';
import { DiscoveryPlaceholder } from './discovery-placeholder';
import { MoreDiscoveriesRow } from './more-discoveries-row';
import { useDiscoveries } from './use-discoveries';

/** The first discovery, and the way to the others. */
export function DiscoverySection(): ReactNode {
  const state = useDiscoveries();
  const [first, ...others] = state.status === 'ready' ? state.discoveries : [];
  if (state.status !== 'ready' || !first) return <DiscoveryPlaceholder state={state} />;
  return (
    <>
      <DiscoveryCard discovery={first} isFeatured />
      <MoreDiscoveriesRow
        count={others.length + state.lockedCount}
        isLocked={state.lockedCount > 0}
      />
    </>
  );
}
