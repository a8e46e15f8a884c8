import saladIllustration from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { EmptyCard } from '../../ui/empty-state';
import { Skeleton } from '../../ui/skeleton';
import { openNewEntry } from './open-new-entry';
import { RowCard } from './row-card';
import { useHistoryRows } from './use-history-rows';

const SKELETON_HEIGHT = 140;

interface DayEntriesProps {
  date: CalendarDate;
  /** While true, a date without rows may have some that are not on this phone yet. */
  isDownloading: boolean;
}

/** The meals, logs and period of one date, in one card. */
export function DayEntries({ date, isDownloading }: DayEntriesProps): ReactNode {
  const rows = useHistoryRows({ startDate: date, endDate: date });
  const latestMeals = useRecords('meal', { limit: 1 });
  if (!rows || !latestMeals) return null;
  if (rows.length > 0) return <RowCard rows={rows} />;
  if (isDownloading) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <EmptyCard
      illustration={saladIllustration}
      title="Nothing logged yet"
      action={{
        label: latestMeals.length === 0 ? 'Log your first meal' : 'Add a meal',
        onPress: () => openNewEntry('meal', date),
      }}
    />
  );
}
