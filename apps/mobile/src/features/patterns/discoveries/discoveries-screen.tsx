import type { DiscoveriesResponse } from '@pcos/core';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { NavigationHeader, SectionHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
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
        <Text color="textMuted">
          No link stands out from chance so far. Most take a few months of logging to show, and
          finding none is an answer too.
        </Text>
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
        <DiscoveryPlaceholder state={state} />
      )}
    </Screen>
  );
}
