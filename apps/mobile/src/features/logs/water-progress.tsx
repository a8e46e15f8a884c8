import { convertVolumeToMl, formatTotalVolume, WATER_STEPS } from '@pcos/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { LOG_TABS } from './log-labels';

const STEPS_PER_FULL_BAR = 8;

interface WaterTotal {
  totalText: string;
  fullBarText: string;
  progress: number;
}

export function useWaterTotal(totalMl: number): WaterTotal {
  const { volumeUnit } = useSettings();
  const { formatNumber } = useFormatter();
  const fullBarMl = convertVolumeToMl(STEPS_PER_FULL_BAR * WATER_STEPS[volumeUnit], volumeUnit);
  return {
    totalText: formatTotalVolume(totalMl, volumeUnit, formatNumber),
    fullBarText: formatTotalVolume(fullBarMl, volumeUnit, formatNumber),
    progress: totalMl / fullBarMl,
  };
}

export function WaterProgress({ totalText, fullBarText, progress }: WaterTotal): ReactNode {
  return (
    <Row gap="md">
      <Tile tone="water" icon={LOG_TABS.water.icon} />
      <Column isFlexible gap="sm">
        <Row gap="xs" align="baseline" isWrapping style={{ rowGap: 0 }}>
          <Text variant="bodyStrong">{totalText}</Text>
          <Text variant="caption" color="textMuted">
            of {fullBarText}
          </Text>
        </Row>
        <ProgressBar label="Water" progress={progress} color="water" />
      </Column>
    </Row>
  );
}
