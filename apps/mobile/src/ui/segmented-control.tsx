import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const Track = isStacked ? Column : Row;
  return (
    <Track
      gap="none"
      align="stretch"
      role="radiogroup"
      aria-label={props.label}
      style={styles.track}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, !isStacked && { flex: 1 }, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Track>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
  segment: { paddingHorizontal: SPACING.sm, borderRadius: RADII.card },
  selected: { backgroundColor: colors.primary },
}));
