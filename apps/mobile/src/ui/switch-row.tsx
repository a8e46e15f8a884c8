import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={row.title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}
