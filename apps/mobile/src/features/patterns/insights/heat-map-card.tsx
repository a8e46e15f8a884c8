import {
  addDays,
  countSymptomDays,
  filterObservedDays,
  getCycleDay,
  getSeverityName,
  getSymptomName,
  listSymptomFrequencies,
  MAX_SEVERITY,
  type CalendarDate,
  type Cycle,
  type DaySummary,
} from '@pcos/core';
import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../format/format-count';
import { useFormatter } from '../../../format/formatter';
import { useToday } from '../../../services/use-today';
import { IconButton, TextButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { ChartCard } from '../chart-card';
import { CHECK_IN_ACTION } from '../check-in-action';
import { useDaySummaries } from '../use-day-summaries';
import { formatDateRange } from '../pattern-text';
import { HeatCell, HeatMapGrid } from './heat-map-grid';

const PAGE_DAY_COUNT = 28;

const LEGEND = [
  { label: 'Not logged', severity: null },
  { label: 'None', severity: 0 },
  { label: getSeverityName(2), severity: 2 },
  { label: getSeverityName(MAX_SEVERITY), severity: MAX_SEVERITY },
];

function describeDay(day: DaySummary | undefined): string {
  if (!day?.severities) return 'Not logged';
  const symptoms = [...day.severities].map(
    ([key, severity]) => `${getSymptomName(key)} (${getSeverityName(severity).toLowerCase()})`,
  );
  return symptoms.length === 0 ? 'No symptoms' : symptoms.join(', ');
}

function describePage(days: DaySummary[]): string {
  const rate = countSymptomDays(filterObservedDays(days));
  if (rate.observedDayCount === 0) return 'No check-ins in these four weeks.';
  const checkIns = `You checked in on ${formatCount(rate.observedDayCount, 'day')}`;
  if (rate.symptomDayCount === 0) return `${checkIns}, with no symptoms.`;
  return `${checkIns}, and had a symptom on ${rate.symptomDayCount}.`;
}

function Legend(): ReactNode {
  return (
    <Row isWrapping gap="md" aria-hidden>
      {LEGEND.map(({ label, severity }) => (
        <Row key={label} gap="xs">
          <View style={{ width: SPACING.sm }}>
            <HeatCell severity={severity} />
          </View>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Shows four weeks at a time, whatever the range of the trends. */
export function HeatMapCard({ cycles }: { cycles: readonly Cycle[] }): ReactNode {
  const formatter = useFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const endDate = addDays(useToday(), -pageIndex * PAGE_DAY_COUNT);
  const startDate = addDays(endDate, 1 - PAGE_DAY_COUNT);
  const { days, isChangingRange } = useDaySummaries({ startDate, endDate });
  if (days === undefined) return null;

  const dates = range(PAGE_DAY_COUNT).map((index) => addDays(startDate, index));
  const observedDays = filterObservedDays(days);
  const symptomKeys = listSymptomFrequencies(observedDays).map((frequency) => frequency.symptomKey);
  const changePage = (offset: number): void => {
    setPageIndex(pageIndex + offset);
    setSelectedDate(undefined);
  };
  return (
    <ChartCard
      title="Day by day"
      subtitle={formatDateRange({ startDate, endDate }, formatter)}
      finding={isChangingRange ? '' : describePage(days)}
      footnote={symptomKeys.length > 0 && !selectedDate ? 'Tap a day to read it.' : undefined}
      trailing={
        <Row gap="none" style={{ marginRight: -SPACING.sm }}>
          <IconButton label="Earlier weeks" icon={ChevronLeft} onPress={() => changePage(1)} />
          <IconButton
            label="Later weeks"
            icon={ChevronRight}
            isDisabled={pageIndex === 0}
            onPress={() => changePage(-1)}
          />
        </Row>
      }
    >
      {pageIndex === 0 && observedDays.length === 0 && <TextButton {...CHECK_IN_ACTION} />}
      {symptomKeys.length > 0 && (
        <>
          <HeatMapGrid
            dates={dates}
            days={days}
            periodDates={dates.filter((date) => getCycleDay(cycles, date)?.isBleeding)}
            symptomKeys={symptomKeys}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
          <Row justify="space-between" aria-hidden>
            {[startDate, endDate].map((date) => (
              <Text key={date} variant="caption" color="textMuted">
                {formatter.formatDate(date, 'short')}
              </Text>
            ))}
          </Row>
          {selectedDate === undefined ? (
            <Legend />
          ) : (
            <Column role="status">
              <Text variant="bodyStrong">{formatter.formatDate(selectedDate, 'withWeekday')}</Text>
              <Text>{describeDay(days.find((day) => day.date === selectedDate))}</Text>
            </Column>
          )}
        </>
      )}
    </ChartCard>
  );
}
