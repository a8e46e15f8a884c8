import type { CalendarDate } from '@pcos/core';
import { clamp } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { REDUCED_FONT_SCALE, SCREEN_MARGIN, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { openPaywall } from '../paywall';
import { describeCalendarDay, type CalendarDay, type CalendarSource } from './calendar-day';
import { CalendarLegend } from './calendar-legend';
import { BAND_HEIGHT, BandShape } from './calendar-marks';
import { addMonths, getMonth, listWeeks, type Month } from './calendar-month';
import { DayCell } from './day-cell';
import { MonthPicker } from './month-picker';

const MIN_CARD_WIDTH = 7 * SIZES.touchTarget + 2 * SIZES.border;

interface MonthCalendarProps {
  month: Month;
  source: CalendarSource;
  selectedDate: CalendarDate | null;
  onMonthChange: (month: Month) => void;
  onDateChange: (date: CalendarDate) => void;
}

function MonthHeader({ month, source, onMonthChange }: MonthCalendarProps): ReactNode {
  const monthName = useFormatter().formatDate(`${month}-01`, 'month');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lastMonth = getMonth(source.predictedWindow?.endDate ?? source.today);
  return (
    <Row gap="none">
      <IconButton
        label="Previous month"
        icon={ChevronLeft}
        onPress={() => onMonthChange(addMonths(month, -1))}
      />
      <Touchable
        label={`${monthName}. Choose a month`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.column}
      >
        <Row gap="xs" justify="center">
          <Text variant="headline" isCentered maxFontSizeMultiplier={REDUCED_FONT_SCALE}>
            {monthName}
          </Text>
          <Icon source={ChevronDown} color="textMuted" size={16} />
        </Row>
      </Touchable>
      <IconButton
        label="Next month"
        icon={ChevronRight}
        isDisabled={month >= lastMonth}
        onPress={() => onMonthChange(addMonths(month, 1))}
      />
      {isPickerOpen && (
        <MonthPicker
          month={month}
          lastMonth={lastMonth}
          onChange={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

/** Outlines the predicted days of one week, which are consecutive. */
function PredictedOutline({ days }: { days: (CalendarDay | null)[] }): ReactNode {
  const startIndex = days.findIndex((day) => day?.band === 'predicted');
  if (startIndex === -1) return null;
  const dayCount = days.filter((day) => day?.band === 'predicted').length;
  const start = `${(100 * startIndex) / days.length}%` as const;
  const width = `${(100 * dayCount) / days.length}%` as const;
  return <BandShape band="predicted" style={[styles.outline, { start, width }]} />;
}

/** Reduces the padding, then the screen margin, so that each day stays a full touch target. */
function getCardInsets(windowWidth: number): ViewStyle {
  const spareWidth = (windowWidth - MIN_CARD_WIDTH) / 2 - SCREEN_MARGIN;
  return {
    marginHorizontal: clamp(spareWidth, -SCREEN_MARGIN, 0),
    paddingHorizontal: clamp(spareWidth, 0, SPACING.sm),
  };
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { width } = useWindowDimensions();
  const { month, source, selectedDate, onDateChange } = props;
  const { formatDate } = useFormatter();
  const weeks = listWeeks(month, useServices().locale.firstWeekday);
  const dayRows = weeks.map((week) =>
    week.map((date) => (getMonth(date) === month ? describeCalendarDay(date, source) : null)),
  );
  return (
    <Card gap="xs" style={[styles.card, getCardInsets(width)]}>
      <MonthHeader {...props} />
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      {dayRows.map((days, weekIndex) => (
        <Row key={weekIndex} gap="none" align="stretch">
          <PredictedOutline days={days} />
          {days.map((day, dayIndex) =>
            day === null ? (
              <View key={dayIndex} style={styles.column} />
            ) : (
              <DayCell
                key={dayIndex}
                day={day}
                isSelected={day.date === selectedDate}
                onPress={() =>
                  day.state === 'locked' ? openPaywall('history_locked') : onDateChange(day.date)
                }
              />
            ),
          )}
        </Row>
      ))}
      <CalendarLegend days={dayRows.flat().filter((day) => day !== null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  column: { flex: 1 },
  outline: { position: 'absolute', top: 0, height: BAND_HEIGHT },
});
