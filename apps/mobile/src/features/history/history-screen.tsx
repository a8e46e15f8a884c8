import type { CalendarDate } from '@pcos/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../services/use-today';
import { TextButton } from '../../ui/button';
import { TabHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { RadioChips } from '../../ui/radio-chips';
import { Screen } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { getMonth } from './calendar-month';
import { DaySection } from './day-section';
import { ALL_ENTRIES, FILTER_OPTIONS } from './history-filters';
import { MonthCalendar } from './month-calendar';
import { MonthFooter } from './month-footer';
import { useCycleCalendar } from './use-cycle-calendar';
import { useHistoryView } from './use-history-view';

const FILTER_CHIPS = FILTER_OPTIONS.map((option) => ({ value: option, label: option.name }));

/** `onShowToday` is `null` while the current month is shown. */
function HistoryHeader({ onShowToday }: { onShowToday: (() => void) | null }): ReactNode {
  return (
    <TabHeader
      title="History"
      trailing={
        onShowToday ? (
          <TextButton label="Back to today" onPress={onShowToday} />
        ) : (
          <TextButton label="Edit periods" onPress={() => router.push('/cycle')} />
        )
      }
    />
  );
}

function HistoryContent(): ReactNode {
  const [filterOption, setFilterOption] = useState(ALL_ENTRIES);
  const view = useHistoryView(filterOption);
  const cycleCalendar = useCycleCalendar();
  const list = useRef<FlashListRef<CalendarDate>>(null);
  if (!cycleCalendar) return <Screen />;

  const { today, month, earliestDate, rowsByDate } = view;
  const showToday = month === getMonth(today) ? null : () => view.selectDate(today);
  return (
    <Screen isScrollable={false}>
      <FlashList
        ref={list}
        data={view.listedDates}
        keyExtractor={(date) => date}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item: date }) => (
          <DaySection
            date={date}
            cycleDay={cycleCalendar.getDayNumber(date)}
            rows={rowsByDate[date] ?? []}
            filterOption={filterOption}
            hasDoseList={date === view.doseListDate}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <HistoryHeader onShowToday={showToday} />
            <MonthCalendar
              month={month}
              source={{ ...cycleCalendar, today, earliestDate, rowsByDate }}
              selectedDate={view.selectedDate}
              onMonthChange={view.selectMonth}
              onDateChange={view.selectDate}
            />
            {view.hasUnlockedPastDays && (
              <RadioChips
                label="Show"
                options={FILTER_CHIPS}
                value={filterOption}
                isScrolling
                onChange={setFilterOption}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <MonthFooter
            month={month}
            earliestDate={earliestDate}
            missingNoun={view.isEmpty ? filterOption.noun : null}
            onMonthChange={(previousMonth) => {
              view.selectMonth(previousMonth);
              list.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        }
      />
    </Screen>
  );
}

/** The tab stays mounted for days, so each new date resets its selection, filter and scrolling. */
export function HistoryScreen(): ReactNode {
  const today = useToday();
  return <HistoryContent key={today} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
