import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../format/formatter';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADII, SIZES, type ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MARK_NAMES, type CalendarDay } from './calendar-day';
import { BAND_HEIGHT, BandShape, MarkerShape } from './calendar-marks';

const LOCK_SIZE = 10;
// Seven columns cannot grow with the text size; the label and the list carry the same facts.
const MAX_FONT_SCALE = 1.3;

const STATE_NAMES: Partial<Record<CalendarDay['state'], string>> = {
  locked: 'Locked',
  today: 'Today',
};

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

function getTextColor({ band, state }: CalendarDay, isSelected: boolean): ColorName {
  if (isSelected) return 'onPrimary';
  if (band === 'period') return 'menstrual';
  return state === 'locked' || state === 'future' ? 'textMuted' : 'text';
}

function listLabelDetails({ state, band, markers }: CalendarDay): string[] {
  const marks = band === null ? markers : [band, ...markers];
  return [STATE_NAMES[state] ?? [], marks.map((mark) => MARK_NAMES[mark])].flat();
}

export function DayCell({ day, isSelected, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatter();
  const { date, state, band } = day;
  const label = [formatDate(date, 'withWeekday'), ...listLabelDetails(day)].join(', ');
  const content = (
    <>
      {band === 'period' && (
        <BandShape
          band={band}
          isRoundedStart={day.isBandStart}
          isRoundedEnd={day.isBandEnd}
          style={styles.band}
        />
      )}
      <View style={[styles.disc, state === 'today' && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || band === 'period' ? 'bodyStrong' : 'label'}
          color={getTextColor(day, isSelected)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatNumber(Number(date.slice(-2)))}
        </Text>
      </View>
      <Row justify="center" style={styles.markers}>
        {state === 'locked' && <Icon source={Lock} color="textMuted" size={LOCK_SIZE} />}
        {day.markers.map((marker) => (
          <MarkerShape key={marker} marker={marker} />
        ))}
      </Row>
    </>
  );
  if (state === 'future') {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  band: { position: 'absolute', top: 0, start: 0, end: 0, height: BAND_HEIGHT },
  disc: {
    width: BAND_HEIGHT,
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: { borderWidth: SIZES.selection, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  markers: { gap: 3, height: LOCK_SIZE },
}));
