import type { HealthSample } from '@pcos/core';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { NavigationHeader } from '../../ui/headers';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { HealthOverview } from './health-overview';
import { HealthStatusRow } from './health-status-row';
import { ImportedCounts } from './imported-counts';
import { useConnectHealth, useDisconnectHealth, useImportHealthData } from './use-health-data';
import { useHealthStatus } from './use-health-status';

const ACCESS_HINTS: Record<HealthSample['source'], string> = {
  apple_health:
    'To allow access, open the Health app, tap your picture, then Apps, then PCOS Tracker. Then resync here.',
  health_connect:
    'To allow access, open Health Connect, then App permissions, then PCOS Tracker. Then resync here.',
};

function ConnectedActions({ isImporting }: { isImporting: boolean }): ReactNode {
  const importData = useImportHealthData();
  const disconnectHealth = useDisconnectHealth();
  const [isAsking, setIsAsking] = useState(false);

  function confirmDisconnection(shouldRemoveData: boolean): void {
    setIsAsking(false);
    disconnectHealth({ shouldRemoveData });
  }

  return (
    <>
      <Button
        label="Resync"
        icon={RefreshCw}
        isLoading={isImporting}
        onPress={() => importData({ isFull: true })}
      />
      <TextButton label="Disconnect" color="error" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title="Keep what was imported?"
          message="Nothing new will be read. Removing it here leaves the original on your phone untouched."
          confirmAction={{
            label: 'Disconnect and keep it',
            onPress: () => confirmDisconnection(false),
          }}
          secondaryAction={{
            label: 'Disconnect and remove it',
            onPress: () => confirmDisconnection(true),
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function HealthScreen(): ReactNode {
  const { source } = useServices().healthStore;
  const connectHealth = useConnectHealth();
  const status = useHealthStatus();
  if (status === undefined) return <Screen />;

  const { kind, progress } = status;
  return (
    <Screen
      header={<NavigationHeader title="Health data" />}
      footer={
        kind === 'not_connected' ? (
          <Button label="Connect" onPress={connectHealth} />
        ) : (
          <ConnectedActions isImporting={kind === 'importing'} />
        )
      }
    >
      <ListCard>
        <HealthStatusRow isLink={false} />
      </ListCard>
      {kind === 'importing' && <ProgressBar label="Import progress" progress={progress} />}
      {(kind === 'no_data' || kind === 'failed') && (
        <Banner icon={Info} tone="meal" message={ACCESS_HINTS[source]} />
      )}
      {kind === 'connected' || kind === 'importing' ? (
        <ImportedCounts isImporting={kind === 'importing'} />
      ) : (
        <HealthOverview />
      )}
    </Screen>
  );
}
