import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import { FREE_PERIOD_COUNT } from '@pcos/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useHasAccess } from '../../account/entitlements';
import { formatCount } from '../../format/format-count';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyCard } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { openPaywall } from '../paywall';
import { CycleBar } from './cycle-bar';
import type { CycleOverview } from './cycle-overview';
import { openPeriodEditor } from './open-period-editor';

const PAGE_SIZE = 8;

export function CycleList({ records, cycles }: CycleOverview): ReactNode {
  const hasFullHistory = useHasAccess('full_history');
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  if (cycles.length === 0) {
    return (
      <EmptyCard
        illustration={calendar}
        title="No periods yet"
        message="Add any that you remember. Three start dates are enough for a prediction of your own."
      />
    );
  }

  const visibleCycles = cycles
    .slice(-(hasFullHistory ? requestedCount : FREE_PERIOD_COUNT))
    .reverse();
  const hiddenCount = cycles.length - visibleCycles.length;
  const maxDayCount = Math.max(
    records.profile.cycleLengthDays,
    ...visibleCycles.map((cycle) => cycle.elapsedDayCount),
  );
  return (
    <ListCard>
      {visibleCycles.map((cycle) => (
        <CycleBar
          key={cycle.period.id}
          cycle={cycle}
          maxDayCount={maxDayCount}
          onPress={() => openPeriodEditor(cycle.period.id)}
        />
      ))}
      {hiddenCount > 0 && hasFullHistory && (
        <TextButton
          label="Show earlier cycles"
          onPress={() => setRequestedCount(requestedCount * 2)}
        />
      )}
      {hiddenCount > 0 && !hasFullHistory && (
        <ListRow
          leading={<Tile tone="primary" icon={Lock} />}
          title={formatCount(hiddenCount, 'earlier cycle')}
          subtitle="Kept, and used for your prediction. See them with Premium."
          onPress={() => openPaywall('history_locked')}
        />
      )}
    </ListCard>
  );
}
