import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { FREE_PERIOD_COUNT, getCycleStatus, listCycles, type CycleRecords } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { CycleBar, useCycleRecords } from '../cycle';
import { openLogSheet } from '../logs';
import { ChartCard } from './chart-card';

function describeLengths(records: CycleRecords): string | undefined {
  const status = getCycleStatus(records);
  if (!('ownRange' in status) || status.ownRange === null) return undefined;
  const { minDays, maxDays } = status.ownRange;
  return minDays === maxDays ? `Lately ${minDays} days` : `Lately ${minDays} to ${maxDays} days`;
}

function openCycleScreen(): void {
  router.push('/cycle');
}

/** Ignores the range of the charts, because one cycle is often longer than it. */
export function CycleHistoryCard(): ReactNode {
  const records = useCycleRecords();
  if (records === undefined) return null;
  const cycles = listCycles(records).slice(-FREE_PERIOD_COUNT).reverse();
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
  const maxDayCount = Math.max(records.profile.cycleLengthDays, ...dayCounts);
  return (
    <ChartCard
      title="Your cycles"
      subtitle={describeLengths(records)}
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
