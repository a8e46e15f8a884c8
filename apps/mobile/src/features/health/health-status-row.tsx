import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { HEALTH_SOURCE_NAMES } from './health-connection';
import { useHealthStatus } from './use-health-status';

export function HealthStatusRow({ isLink = true }: { isLink?: boolean }): ReactNode {
  const { source } = useServices().healthStore;
  return (
    <ListRow
      leading={<Tile tone="menstrual" icon={HeartPulse} />}
      title={HEALTH_SOURCE_NAMES[source]}
      subtitle={useHealthStatus()?.text}
      onPress={isLink ? () => router.push('/health-data') : undefined}
    />
  );
}
