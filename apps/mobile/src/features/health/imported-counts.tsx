import { addDays, type HealthSampleKind } from '@pcos/core';
import { countBy } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { formatCount } from '../../format/format-count';
import { useToday } from '../../services/use-today';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import type { IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';
import { IMPORT_DAY_COUNT } from './import-health-data';

interface KindRow {
  kind: HealthSampleKind;
  title: string;
  /** What one sample is, in the singular. */
  unit: string;
  icon: IconSource;
  tone: Tone;
}

const KIND_ROWS: KindRow[] = [
  { kind: 'sleep_minutes', title: 'Sleep', unit: 'night', icon: Moon, tone: 'luteal' },
  { kind: 'steps', title: 'Steps', unit: 'day', icon: Footprints, tone: 'primary' },
  { kind: 'active_energy', title: 'Active energy', unit: 'day', icon: Flame, tone: 'meal' },
  { kind: 'workout', title: 'Workouts', unit: 'workout', icon: Dumbbell, tone: 'primary' },
  { kind: 'weight', title: 'Weight', unit: 'reading', icon: Weight, tone: 'water' },
];

/** Access is granted kind by kind, so an empty kind is the only sign of a partial refusal on iOS. */
export function ImportedCounts({ isImporting }: { isImporting: boolean }): ReactNode {
  const today = useToday();
  const dateRange = { startDate: addDays(today, 1 - IMPORT_DAY_COUNT), endDate: today };
  const samples = useRecords('healthSample', { dateRange });
  if (samples === undefined) return null;
  const counts: Partial<Record<HealthSampleKind, number>> = countBy(samples, ({ kind }) => kind);
  const emptyText = isImporting ? 'Looking…' : 'None found';
  return (
    <>
      <SectionHeader title={`In the last ${IMPORT_DAY_COUNT} days`} />
      <ListCard>
        {KIND_ROWS.map(({ kind, title, unit, icon, tone }) => {
          const count = counts[kind];
          return (
            <ListRow
              key={kind}
              leading={<Tile tone={tone} icon={icon} />}
              title={title}
              subtitle={count === undefined ? emptyText : formatCount(count, unit)}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        We only read, and never write anything back.
      </Text>
    </>
  );
}
