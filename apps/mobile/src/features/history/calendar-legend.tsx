import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { MARK_NAMES, type Band, type CalendarDay } from './calendar-day';
import { BandShape, MarkerShape } from './calendar-marks';
import { MARKERS } from './history-row';

const BANDS: Band[] = ['period', 'predicted'];

function LegendItem({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
    </Row>
  );
}

/** Explains the marks that `days` show. Screen readers hear them in each day's label instead. */
export function CalendarLegend({ days }: { days: CalendarDay[] }): ReactNode {
  const bands = BANDS.filter((band) => days.some((day) => day.band === band));
  const markers = MARKERS.filter((marker) => days.some((day) => day.markers.includes(marker)));
  if (bands.length + markers.length === 0) return null;
  return (
    <Row aria-hidden isWrapping justify="center" gap="md" style={styles.legend}>
      {bands.map((band) => (
        <LegendItem key={band} name={MARK_NAMES[band]}>
          <BandShape band={band} style={styles.band} />
        </LegendItem>
      ))}
      {markers.map((marker) => (
        <LegendItem key={marker} name={MARK_NAMES[marker]}>
          <MarkerShape marker={marker} />
        </LegendItem>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xxs, paddingTop: SPACING.xs },
  band: { width: SPACING.md, height: SPACING.md },
});
