import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII } from './tokens';

interface StepperProps {
  /** Names the value in the buttons' labels: "Increase <label>". */
  label: string;
  valueText: string;
  /** `null` disables the button. */
  onDecrease: (() => unknown) | null;
  onIncrease: (() => unknown) | null;
}

export function Stepper({ label, valueText, onDecrease, onIncrease }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" justify="space-between" style={styles.track}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        isDisabled={onDecrease === null}
        onPress={() => onDecrease?.()}
      />
      <Text variant="bodyStrong" isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        isDisabled={onIncrease === null}
        onPress={() => onIncrease?.()}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  value: { minWidth: 40 },
}));
