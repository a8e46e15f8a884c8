import {
  countSymptomDays,
  filterObservedDays,
  getSymptomName,
  MAX_SEVERITY,
  type CalendarDate,
  type DaySummary,
} from '@pcos/core';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatCount } from '../../../format/format-count';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { SIZES, SPACING } from '../../../ui/tokens';
import { formatRate } from '../pattern-text';

const CELL_HEIGHT = 20;
const CELL_RADIUS = 3;
const MIN_OPACITY = 0.15;

/** `severity` is 0 on an observed day without the symptom, and `null` on any other day. */
export function HeatCell({ severity }: { severity: number | null }): ReactNode {
  const styles = useStyles();
  if (severity === null) return <View style={[styles.cell, styles.unobserved]} />;
  if (severity === 0) return <View style={[styles.cell, styles.absent]} />;
  const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * severity) / MAX_SEVERITY;
  return <View style={[styles.cell, styles.present, { opacity }]} />;
}

function RowLabel({ name, count }: { name: string; count: string }): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
      <Text variant="captionStrong">{name}</Text>
      <Text variant="caption" color="textMuted">
        {count}
      </Text>
    </Row>
  );
}

interface HeatMapGridProps {
  dates: CalendarDate[];
  days: DaySummary[];
  periodDates: CalendarDate[];
  symptomKeys: string[];
  selectedDate: CalendarDate | undefined;
  onSelectDate: (date: CalendarDate | undefined) => void;
}

/** A row for each symptom and a column for each date. The whole grid is one touch target. */
export function HeatMapGrid(props: HeatMapGridProps): ReactNode {
  const { dates, days, periodDates, symptomKeys, selectedDate, onSelectDate } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const observedDays = filterObservedDays(days);
  const severitiesByDate = new Map(observedDays.map((day) => [day.date, day.severities]));

  function selectTappedDate({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((dates.length * nativeEvent.locationX) / width);
    const date = dates[clamp(index, 0, dates.length - 1)];
    onSelectDate(date === selectedDate ? undefined : date);
  }

  const renderRow = (renderCell: (date: CalendarDate) => ReactNode): ReactNode => (
    <Row gap="none" style={styles.cells}>
      {dates.map((date) => (
        <View key={date} style={[styles.column, date === selectedDate && styles.selected]}>
          {renderCell(date)}
        </View>
      ))}
    </Row>
  );

  return (
    <Column
      gap="sm"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTappedDate}
    >
      {periodDates.length > 0 && (
        <Column gap="xxs" accessible>
          <RowLabel name="Period" count={formatCount(periodDates.length, 'day')} />
          {renderRow((date) => (
            <View style={[styles.strip, periodDates.includes(date) && styles.period]} />
          ))}
        </Column>
      )}
      {symptomKeys.map((symptomKey) => (
        <Column key={symptomKey} gap="xxs" accessible>
          <RowLabel
            name={getSymptomName(symptomKey)}
            count={formatRate(countSymptomDays(observedDays, symptomKey))}
          />
          {renderRow((date) => {
            const severities = severitiesByDate.get(date);
            return <HeatCell severity={severities ? (severities.get(symptomKey) ?? 0) : null} />;
          })}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { pointerEvents: 'box-only' },
  cells: { marginHorizontal: -SIZES.border },
  column: {
    flex: 1,
    borderWidth: SIZES.border,
    borderColor: 'transparent',
    borderRadius: CELL_RADIUS + SIZES.border,
  },
  selected: { borderColor: colors.text },
  cell: { height: CELL_HEIGHT, borderRadius: CELL_RADIUS },
  unobserved: { borderWidth: SIZES.border, borderColor: colors.outline },
  absent: { backgroundColor: colors.outline },
  present: { backgroundColor: colors.luteal },
  strip: { height: SPACING.sm, borderRadius: CELL_RADIUS, backgroundColor: colors.surfaceMuted },
  period: { backgroundColor: colors.menstrual },
}));
