import type { ReactNode } from 'react';
import { Chip, ChipScroller } from './chip';
import { Row } from './layout';
import type { Option } from './segmented-control';

interface RadioChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** No chip is selected when no option has this value. */
  value: Value | null;
  /** Keeps the chips on one line that scrolls, instead of wrapping them. */
  isScrolling?: boolean;
  onChange: (value: Value) => unknown;
}

/** Chips of which one can be chosen. */
export function RadioChips<Value>(props: RadioChipsProps<Value>): ReactNode {
  const { options, isScrolling = false, onChange } = props;
  const group = (
    <Row isWrapping={!isScrolling} role="radiogroup" aria-label={props.label}>
      {options.map(({ value, label }, index) => (
        <Chip
          key={index}
          role="radio"
          label={label}
          isSelected={value === props.value}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
  return isScrolling ? <ChipScroller>{group}</ChipScroller> : group;
}
