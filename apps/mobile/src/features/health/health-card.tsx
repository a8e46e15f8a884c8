import type { HealthSample, HealthSampleKind } from '@pcos/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useRecords } from '../../account/use-records';
import { formatDuration } from '../../format/format-duration';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { HealthStatusRow } from './health-status-row';
import { useHealthStatus } from './use-health-status';

function useFigures(samples: HealthSample[]): { name: string; text: string }[] {
  const { formatNumber } = useFormatter();
  const { hideCalories } = useSettings();
  const findValue = (kind: HealthSampleKind): number | undefined =>
    samples.find((sample) => sample.kind === kind)?.value;
  const steps = findValue('steps');
  const sleepMinutes = findValue('sleep_minutes');
  const calories = findValue('active_energy');
  return compact([
    steps !== undefined && { name: 'Steps', text: formatNumber(steps) },
    sleepMinutes !== undefined && { name: 'Sleep', text: formatDuration(sleepMinutes) },
    calories !== undefined &&
      !hideCalories && { name: 'Active', text: `${formatNumber(calories)} kcal` },
  ]);
}

export function HealthCard(): ReactNode {
  const today = useToday();
  const samples = useRecords('healthSample', { dateRange: { startDate: today, endDate: today } });
  const figures = useFigures(samples ?? []);
  const status = useHealthStatus();
  return (
    <ListCard>
      <Column>
        <HealthStatusRow />
        {status?.kind === 'importing' && (
          <Column style={{ paddingBottom: SPACING.md }}>
            <ProgressBar label="Import progress" progress={status.progress} />
          </Column>
        )}
      </Column>
      {figures.length > 0 && (
        <Row gap="xxl" isWrapping style={{ paddingVertical: SPACING.md, rowGap: SPACING.sm }}>
          {figures.map(({ name, text }) => (
            <Column key={name} accessible>
              <Text variant="headline">{text}</Text>
              <Text variant="caption" color="textMuted">
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </ListCard>
  );
}
