import type { ReactNode } from 'react';
import { ListRow } from './list-row';
import { SwitchMark } from './switch-mark';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchMark isOn={isOn} />}
    />
  );
}
