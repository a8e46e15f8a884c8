import type { Fact } from '@pcos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { RADII, SIZES, SPACING } from '../../../ui/tokens';
import { METRIC_LABELS } from '../metric-labels';
import { useUnitFormatter } from '../pattern-text';

const MARKER_SIZE = SPACING.lg;

/** The mean as a marker on a bar from the lowest day to the highest. */
export function AverageRange({ fact }: { fact: Fact & { kind: 'average' } }): ReactNode {
  const { metric, min, mean, max } = fact;
  const colors = useColors();
  const formatter = useUnitFormatter();
  const { tone, formatValue } = METRIC_LABELS[metric];
  if (min === max) return null;
  return (
    <Column gap="xs">
      <Row gap="none">
        <View style={[styles.track, { backgroundColor: colors[tone] }]} />
        <View style={{ flex: (mean - min) / (max - min) }} />
        <View
          style={[styles.marker, { backgroundColor: colors[tone], borderColor: colors.surface }]}
        />
        <View style={{ flex: (max - mean) / (max - min) }} />
      </Row>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption">{`Lowest ${formatValue(min, formatter)}`}</Text>
        <Text variant="caption" style={styles.highest}>
          {`Highest ${formatValue(max, formatter)}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (MARKER_SIZE - SPACING.sm) / 2,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    opacity: 0.25,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    borderWidth: SIZES.selection,
  },
  highest: { textAlign: 'right' },
});
