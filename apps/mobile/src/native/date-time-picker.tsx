import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services/services';
import { Dialog } from '../ui/dialog';
import { useAppTheme } from '../ui/theme';

function AndroidPicker({ onConfirm, onCancel, ...props }: DateTimePickerProps): ReactNode {
  // Android shows its own dialog, and reopens it whenever a prop changes identity.
  const [picker] = useState(() => (
    <NativeDateTimePicker
      {...props}
      onValueChange={(_event, value) => onConfirm(value)}
      onDismiss={onCancel}
    />
  ));
  return picker;
}

function IosPicker({ title, onConfirm, onCancel, ...props }: DateTimePickerProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Dialog
      title={title}
      confirmAction={{ label: 'Done', onPress: () => onConfirm(value) }}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        {...props}
        value={value}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
      />
    </Dialog>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
