import type { ReactNode } from 'react';
import { DiscoveryCard } from './discovery-card';
import { DiscoveryPlaceholder } from './discovery-placeholder';
import { MoreDiscoveriesRow } from './more-discoveries-row';
import { useDiscoveries } from './use-discoveries';

/** The first discovery, and the way to the others. */
export function DiscoverySection(): ReactNode {
  const state = useDiscoveries();
  if (state.status !== 'ready') return <DiscoveryPlaceholder state={state} />;
  const [first, ...others] = state.discoveries;
  return (
    <>
      {first ? (
        <DiscoveryCard discovery={first} isFeatured />
      ) : (
        <DiscoveryPlaceholder state={state} />
      )}
      <MoreDiscoveriesRow
        count={others.length + state.lockedCount}
        isLocked={state.lockedCount > 0}
      />
    </>
  );
}
