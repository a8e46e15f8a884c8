import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { ChoiceCard } from '../../ui/choice-card';
import { HEALTH_SOURCE_NAMES } from './health-connection';
import { HealthOverview } from './health-overview';
import { useConnectHealth, useDisconnectHealth } from './use-health-data';
import { useHealthStatus } from './use-health-status';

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
