import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './touchable';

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
  return (
    <Row gap="none" align="stretch" role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.card },
  selected: { backgroundColor: colors.primary },
}));
