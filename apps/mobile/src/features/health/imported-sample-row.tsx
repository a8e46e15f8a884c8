import { formatWeight, type HealthSample } from '@pcos/core';
import { compact } from 'es-toolkit';
import Footprints from 'lucide-react-native/icons/footprints';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { HEALTH_SOURCE_NAMES } from './health-connection';

/** An imported weight or workout. It can be changed only in the health store. */
export function ImportedSampleRow({ sample }: { sample: HealthSample }): ReactNode {
  const { formatTime, formatNumber } = useFormatter();
  const { hideWeight, weightUnit } = useSettings();
  const isWeight = sample.kind === 'weight';
  const weightText = !hideWeight && formatWeight(sample.value, weightUnit, formatNumber);
  const valueText = isWeight ? weightText : `${formatNumber(sample.value)} min`;
  return (
    <ListRow
      leading={
        isWeight ? <Tile tone="water" icon={Weight} /> : <Tile tone="primary" icon={Footprints} />
      }
      title={isWeight ? 'Weight' : sample.name}
      subtitle={compact([
        formatTime(sample),
        valueText,
        `from ${HEALTH_SOURCE_NAMES[sample.source]}`,
      ]).join(' · ')}
    />
  );
}
