import { getCycleStatus, type CycleRecords } from '@pcos/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { PHASES } from './cycle-labels';
import { CycleRing } from './cycle-ring';
import { describeCycleStatus } from './describe-cycle-status';

export function CycleCard({ records }: { records: CycleRecords }): ReactNode {
  const status = useMemo(() => getCycleStatus(records), [records]);
  const { headline, details } = describeCycleStatus(status, useFormatter());
  const dayLabels =
    'cycleDay' in status ? [`Cycle day ${status.cycleDay}`, PHASES[status.phase].estimate] : [];
  return (
    <Touchable
      label={[...dayLabels, headline, ...details].join('. ')}
      accessibilityHint="Opens your cycles"
      onPress={() => router.push('/cycle')}
    >
      <Card gap="sm" style={{ alignItems: 'center' }}>
        <CycleRing status={status} />
        <Column gap="xxs">
          <Text variant="bodyStrong" isCentered>
            {headline}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted" isCentered>
              {detail}
            </Text>
          ))}
        </Column>
      </Card>
    </Touchable>
  );
}
