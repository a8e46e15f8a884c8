import type { DateTimePickerProps } from '@pcos/mobile/src/services/services';
import { Dialog } from '@pcos/mobile/src/ui/dialog';
import { useAppTheme } from '@pcos/mobile/src/ui/theme';
import { RADII, SPACING, TYPOGRAPHY } from '@pcos/mobile/src/ui/tokens';
import { format, parse } from 'date-fns';
import { useRef, type ReactNode } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors, dark } = useAppTheme();
  const input = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[mode];

  function confirmValue(): void {
    if (input.current?.reportValidity()) onConfirm(parse(input.current.value, inputFormat, value));
  }

  return (
    <Dialog
      title={title}
      confirmAction={{ label: 'Done', onPress: confirmValue }}
      onCancel={onCancel}
    >
      <input
        ref={input}
        required
        type={mode}
        aria-label={`Pick a ${mode}`}
        defaultValue={format(value, inputFormat)}
        min={minimumDate && format(minimumDate, inputFormat)}
        max={maximumDate && format(maximumDate, inputFormat)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADII.field,
          fontFamily: TYPOGRAPHY.body.fontFamily,
          fontSize: TYPOGRAPHY.headline.fontSize,
          color: colors.text,
          background: colors.surface,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </Dialog>
  );
}
