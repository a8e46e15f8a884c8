import calendarIllustration from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import type { CalendarDate } from '@pcos/core';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { IconButton } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import type { FilterOption } from './history-filters';
import type { HistoryRow } from './history-row';
import { openNewEntry } from './open-new-entry';
import { RowCard } from './row-card';

interface DaySectionProps {
  date: CalendarDate;
  cycleDay: number | null;
  rows: HistoryRow[];
  filterOption: FilterOption;
}

export function DaySection({ date, cycleDay, rows, filterOption }: DaySectionProps): ReactNode {
  const { filter, noun } = filterOption;
  const dateText = useFormatter().formatDate(date, 'withWeekday');
  const addEntry = (): void => openNewEntry(filter === 'all' ? 'symptom' : filter, date);
  return (
    <Column style={{ paddingTop: SPACING.xs }}>
      <Row gap="none">
        <Text variant="overline" color="textMuted" role="heading" style={{ flex: 1 }}>
          {cycleDay === null ? dateText : `${dateText} · Cycle day ${cycleDay}`}
        </Text>
        {filter === 'all' && (
          <IconButton
            label={`Add a meal to ${dateText}`}
            icon={Camera}
            color="primary"
            onPress={() => openNewEntry('meal', date)}
          />
        )}
        <IconButton label={`Add to ${dateText}`} icon={Plus} color="primary" onPress={addEntry} />
      </Row>
      {rows.length > 0 ? (
        <RowCard rows={rows} />
      ) : (
        <EmptyCard
          illustration={calendarIllustration}
          title={`No ${noun} on this day`}
          action={{ label: 'Add an entry', onPress: addEntry }}
        />
      )}
    </Column>
  );
}
