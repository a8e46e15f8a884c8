import type { DateTimePickerProps } from '@pcos/mobile/src/services/services';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

const PICKER_LABEL = 'Fake date and time picker';

export function FakeDateTimePicker({ mode, onConfirm }: DateTimePickerProps): ReactNode {
  const parseValue = (text: string): Date =>
    new Date(mode === 'date' ? `${text}T12:00` : `2000-01-15T${text}`);
  return (
    <TextInput aria-label={PICKER_LABEL} onChangeText={(text) => onConfirm(parseValue(text))} />
  );
}

/** Answers the open picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(PICKER_LABEL), text);
}
