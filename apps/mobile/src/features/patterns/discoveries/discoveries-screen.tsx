import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { DiscoveriesResponse } from '@pcos/core';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { EmptyCard } from '../../../ui/empty-state';
import { NavigationHeader, SectionHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/screen';
import { DiscoveryCard } from './discovery-card';
import { DiscoveryPlaceholder } from './discovery-placeholder';
import { MoreDiscoveriesRow } from './more-discoveries-row';
import { useDiscoveries } from './use-discoveries';

function DiscoveryList({ discoveries, lockedCount }: DiscoveriesResponse): ReactNode {
  const [associations, facts] = partition(discoveries, ({ kind }) => kind === 'association');
  return (
    <>
      <SectionHeader title="What goes together" />
      {associations.length === 0 && (
        <EmptyCard
          illustration={magnifier}
          title="No clear link so far"
          message="We compare your symptoms with your sleep, meals, movement and cycle. Most links take a few months of logging to stand out from chance, and finding none is an answer too."
        />
      )}
      {associations.map((discovery, index) => (
        <DiscoveryCard key={index} discovery={discovery} isFeatured={index === 0} />
      ))}
      {facts.length > 0 && <SectionHeader title="Lately" />}
      {facts.map((discovery, index) => (
        <DiscoveryCard key={index} discovery={discovery} />
      ))}
      <MoreDiscoveriesRow count={lockedCount} isLocked />
    </>
  );
}

export function DiscoveriesScreen(): ReactNode {
  const state = useDiscoveries();
  return (
    <Screen header={<NavigationHeader title="Discoveries" />}>
      {state.status === 'ready' && state.discoveries.length > 0 ? (
        <DiscoveryList discoveries={state.discoveries} lockedCount={state.lockedCount} />
      ) : (
        <DiscoveryPlaceholder state={state} isFullScreen />
      )}
    </Screen>
  );
}
