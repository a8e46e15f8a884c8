import leaves from '@lobehub/fluent-emoji-3d/assets/1f343.webp';
import type { CycleStatus } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Card, ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';
import { PHASES } from './cycle-labels';
import { CycleRing } from './cycle-ring';
import { describeCycleStatus, type CycleSummary } from './describe-cycle-status';

const DOWNLOADING_SUMMARY: CycleSummary = {
  headline: 'Fetching your cycles',
  details: ['You can start logging in the meantime.'],
};

function openCycleScreen(): void {
  router.push('/cycle');
}

function RingCard({ status, summary }: { status: CycleStatus; summary: CycleSummary }): ReactNode {
  const { headline, details } = summary;
  const dayLabels =
    'cycleDay' in status ? [`Cycle day ${status.cycleDay}`, PHASES[status.phase].estimate] : [];
  return (
    <Touchable
      label={[...dayLabels, headline, ...details].join('. ')}
      accessibilityHint="Opens your cycles"
      onPress={openCycleScreen}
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

/** A pause can last for years, so it takes one row instead of an empty ring. */
function PauseCard({ summary }: { summary: CycleSummary }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="primary" illustration={leaves} />}
        title={summary.headline}
        subtitle={summary.details.join(' ')}
        accessibilityHint="Opens your cycles"
        onPress={openCycleScreen}
      />
    </ListCard>
  );
}

interface CycleCardProps {
  status: CycleStatus;
  /** While true, a status without a current prediction may only reflect missing periods. */
  isDownloading: boolean;
}

export function CycleCard({ status, isDownloading }: CycleCardProps): ReactNode {
  const summary = describeCycleStatus(status, useFormatter());
  if (isDownloading && !('prediction' in status)) {
    return <RingCard status={{ kind: 'no_data' }} summary={DOWNLOADING_SUMMARY} />;
  }
  if ('pause' in status) return <PauseCard summary={summary} />;
  return <RingCard status={status} summary={summary} />;
}
