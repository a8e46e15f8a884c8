import calendarIllustration from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import type { CalendarDate } from '@pcos/core';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { IconButton } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-state';
import { Overline } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { DoseList, useSavedSupplements } from '../logs';
import type { FilterOption } from './history-filters';
import type { HistoryRow } from './history-row';
import { openNewEntry } from './open-new-entry';
import { RowCard } from './row-card';

interface DaySectionProps {
  date: CalendarDate;
  cycleDay: number | null;
  rows: HistoryRow[];
  filterOption: FilterOption;
  /** Offers the saved supplements, so that the doses of a skipped day take one tap each. */
  hasDoseList: boolean;
}

/** Renders nothing while the saved list is empty. */
function PastDoseList({ date }: { date: CalendarDate }): ReactNode {
  const supplements = useSavedSupplements();
  if (!supplements?.length) return null;
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.lg }}>
      <Overline>Tick off what you took</Overline>
      <DoseList supplements={supplements} date={date} />
    </Column>
  );
}

export function DaySection(props: DaySectionProps): ReactNode {
  const { date, cycleDay, rows, filterOption, hasDoseList } = props;
  const { filter, noun } = filterOption;
  const { formatDate } = useFormatter();
  const dateText = formatDate(date, 'withWeekday');
  const shortDateText = formatDate(date, 'withShortWeekday');
  const addEntry = (): void => openNewEntry(filter === 'all' ? 'symptom' : filter, date);
  return (
    <Column style={{ paddingTop: SPACING.xs }}>
      <Row gap="none">
        <Text
          variant="overline"
          color="textMuted"
          role="heading"
          style={{ flex: 1, paddingVertical: SPACING.sm }}
        >
          {cycleDay === null ? dateText : `${shortDateText} · Cycle day ${cycleDay}`}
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
      {hasDoseList && <PastDoseList date={date} />}
    </Column>
  );
}
