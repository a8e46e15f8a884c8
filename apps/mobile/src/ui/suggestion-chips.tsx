import { useField } from 'formik';
import type { ReactNode } from 'react';
import { RadioChips } from './radio-chips';

interface SuggestionChipsProps {
  /** The string field that a chip fills. */
  name: string;
  label: string;
  suggestions: readonly string[];
  /** Follows each suggestion on its chip, and is not stored. */
  suffix?: string;
  isScrolling?: boolean;
  /** Replaces the default, which sets only the field `name`. */
  onChange?: (suggestion: string) => unknown;
}

/** Values for a text field of the surrounding form. Renders nothing without any. */
export function SuggestionChips(props: SuggestionChipsProps): ReactNode {
  const { name, label, suggestions, suffix = '', isScrolling, onChange } = props;
  const [field, , { setValue }] = useField<string>(name);
  if (suggestions.length === 0) return null;
  return (
    <RadioChips
      label={label}
      options={suggestions.map((value) => ({ value, label: `${value}${suffix}` }))}
      value={field.value}
      isScrolling={isScrolling}
      onChange={onChange ?? setValue}
    />
  );
}
