import type { Cycle, UnusableReason } from '@pcos/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format/format-count';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const UNUSABLE_NOTES: Record<UnusableReason, string> = {
  excluded: 'Left out of predictions',
  paused: 'Includes a pause, so not in your average',
  too_short: 'Too short to count as a cycle',
  too_long:
    'Over 90 days, so not in your average. You can add a period or a pause if one is missing.',
};

function describeLength({ lengthDays, elapsedDayCount, unusableReason }: Cycle): string {
  if (lengthDays !== null) return formatCount(lengthDays, 'day');
  return unusableReason === 'paused' ? 'Paused' : `Day ${elapsedDayCount}`;
}

interface CycleBarProps {
  cycle: Cycle;
  /** The days that the full width stands for. */
  maxDayCount: number;
  onPress: () => void;
}

export function CycleBar({ cycle, maxDayCount, onPress }: CycleBarProps): ReactNode {
  const styles = useStyles();
  const { elapsedDayCount, lengthDays, bleeding, unusableReason } = cycle;
  const dateText = useFormatter().formatRelativeDate(cycle.startDate, useToday());
  const lengthText = describeLength(cycle);
  const note = unusableReason && UNUSABLE_NOTES[unusableReason];
  const bleedingText =
    bleeding.isEndRecorded && `${formatCount(bleeding.dayCount, 'day')} of bleeding`;
  const captions = [
    dateText,
    lengthDays === null && 'current',
    lengthDays !== null && bleeding.isEndRecorded && `${bleeding.dayCount}-day period`,
  ];
  const bleedingShare = Math.min(bleeding.dayCount / elapsedDayCount, 1);
  return (
    <Touchable
      label={[`Cycle from ${dateText}`, lengthText, bleedingText, note].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Column gap="sm" style={styles.row}>
        <Row justify="space-between" isWrapping style={styles.heading}>
          <Text variant="label" color="textMuted">
            {captions.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="bodyStrong">{lengthText}</Text>
        </Row>
        <View style={[styles.bar, { width: `${(100 * elapsedDayCount) / maxDayCount}%` }]}>
          <View style={[styles.bleeding, { width: `${100 * bleedingShare}%` }]} />
        </View>
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const BAR_HEIGHT = 12;

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.md },
  heading: { rowGap: SPACING.none },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  bleeding: { height: BAR_HEIGHT, backgroundColor: colors.menstrual },
}));
