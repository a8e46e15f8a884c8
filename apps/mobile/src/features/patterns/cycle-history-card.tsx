import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { FREE_PERIOD_COUNT, type CycleStatus } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { CycleBar, useCycleOverview } from '../cycle';
import { openLogSheet } from '../logs';
import { ChartCard } from './chart-card';

function describeLengths(status: CycleStatus): string {
  if (!('ownRange' in status) || status.ownRange === null) return 'From one period to the next';
  const { minDays, maxDays } = status.ownRange;
  return `Recently ${minDays === maxDays ? minDays : `${minDays} to ${maxDays}`} days long`;
}

function openCycleScreen(): void {
  router.push('/cycle');
}

/** Ignores the range of the charts, because one cycle is often longer than it. */
export function CycleHistoryCard(): ReactNode {
  const overview = useCycleOverview();
  if (overview === undefined) return null;
  const cycles = overview.cycles.slice(-FREE_PERIOD_COUNT).reverse();
  if (cycles.length === 0) {
    return (
      <EmptyCard
        illustration={calendar}
        title="Your cycles"
        message="Add the periods you remember to see your cycles side by side."
        action={{ label: 'Log a period', onPress: () => openLogSheet({ tab: 'period' }) }}
      />
    );
  }

  const dayCounts = cycles.map((cycle) => cycle.elapsedDayCount);
  const maxDayCount = Math.max(overview.records.profile.cycleLengthDays, ...dayCounts);
  return (
    <ChartCard
      title="Your cycles"
      subtitle={describeLengths(overview.status)}
      trailing={
        <TextButton label="See all" accessibilityLabel="See all cycles" onPress={openCycleScreen} />
      }
    >
      <Column>
        {cycles.map((cycle) => (
          <CycleBar
            key={cycle.period.id}
            cycle={cycle}
            maxDayCount={maxDayCount}
            onPress={openCycleScreen}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
