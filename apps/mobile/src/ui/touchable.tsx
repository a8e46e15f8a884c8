import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY, SIZES } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  /** What a screen reader announces. */
  label: string;
  /** May be asynchronous, and then handles its own errors. */
  onPress: () => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a 44 pt target and a pressed state. */
export function Touchable(props: TouchableProps): ReactNode {
  const { label, onPress, isDisabled = false, style, ...pressableProps } = props;
  // The label of a busy control reports its progress, so it keeps its contrast.
  const isDimmed = isDisabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      {...pressableProps}
      style={({ pressed }) => [
        { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
        style,
        pressed && { opacity: OPACITY.pressed },
        isDimmed && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
