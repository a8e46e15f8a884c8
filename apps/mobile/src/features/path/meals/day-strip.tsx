import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../../format/formatter';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

// Seven days share the width of the screen, so their text cannot grow much.
const MAX_FONT_SCALE = 1.3;

interface DayStripProps {
  dates: CalendarDate[];
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (dayIndex: number) => void;
}

export function DayStrip({ dates, selectedDate, today, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatter();
  // On a narrow screen the strip reaches into the margins, so that each day is a full touch target.
  const spareWidth = useWindowDimensions().width - dates.length * SIZES.touchTarget;
  const marginHorizontal = Math.min(spareWidth / 2 - SCREEN_MARGIN, -SPACING.xxs);
  return (
    <Row gap="none" role="radiogroup" aria-label="Day" style={{ marginHorizontal }}>
      {dates.map((date, dayIndex) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDate(date, 'withWeekday')}
            aria-checked={isSelected}
            onPress={() => onSelect(dayIndex)}
            style={styles.column}
          >
            <View
              style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={1}
              >
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatNumber(new Date(date).getUTCDate())}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, paddingHorizontal: SPACING.xxs },
  day: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
