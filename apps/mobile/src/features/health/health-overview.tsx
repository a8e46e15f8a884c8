import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { ChoiceCard } from '../../ui/choice-card';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { HEALTH_SOURCE_NAMES } from './health-connection';
import { IMPORT_DAY_COUNT } from './import-health-data';
import { useConnectHealth, useDisconnectHealth } from './use-health-data';
import { useHealthStatus } from './use-health-status';

export function HealthOverview(): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="luteal" icon={Moon} />}
        title="Sleep"
        subtitle="See how your nights go with how you feel"
      />
      <ListRow
        leading={<Tile tone="primary" icon={Footprints} />}
        title="Activity and weight"
        subtitle="Steps, active energy, workouts, weight"
      />
      <ListRow
        leading={<Tile tone="water" icon={ShieldCheck} />}
        title="Read only"
        subtitle={`We copy the last ${IMPORT_DAY_COUNT} days to your account, keep it up to date, and never write anything back.`}
      />
    </ListCard>
  );
}

/** The Onboarding step. The import starts once Onboarding has finished. */
export function HealthPrompt(): ReactNode {
  const { source } = useServices().healthStore;
  const connectHealth = useConnectHealth();
  const disconnectHealth = useDisconnectHealth();
  const status = useHealthStatus();
  const isConnected = status !== undefined && status.kind !== 'not_connected';
  return (
    <>
      <HealthOverview />
      <ChoiceCard
        role="checkbox"
        title={`Connect ${HEALTH_SOURCE_NAMES[source]}`}
        isSelected={isConnected}
        onPress={isConnected ? () => disconnectHealth({ shouldRemoveData: false }) : connectHealth}
      />
    </>
  );
}
