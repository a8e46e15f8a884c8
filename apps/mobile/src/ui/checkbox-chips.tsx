import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from './chip';
import { Row } from './layout';

interface CheckboxChipsProps<Value extends string> {
  options: readonly Value[];
  labels: Record<Value, string>;
  /** May hold values that are not among `options`; a change keeps them. */
  selectedValues: readonly Value[];
  onChange: (selectedValues: Value[]) => unknown;
}

/** Wrapping chips, of which any number can be chosen. */
export function CheckboxChips<Value extends string>(props: CheckboxChipsProps<Value>): ReactNode {
  const { options, labels, selectedValues, onChange } = props;
  return (
    <Row isWrapping>
      {options.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={labels[value]}
          isSelected={selectedValues.includes(value)}
          onPress={() => onChange(xor(selectedValues, [value]))}
        />
      ))}
    </Row>
  );
}
