import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII, SIZES, SPACING } from '../../../ui/tokens';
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
  return (
    <Row gap="xs" role="radiogroup" aria-label="Day">
      {dates.map((date, dayIndex) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDate(date, 'withWeekday')}
            aria-checked={isSelected}
            hitSlop={SPACING.xxs}
            onPress={() => onSelect(dayIndex)}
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
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    flex: 1,
    minWidth: 0,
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
