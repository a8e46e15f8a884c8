import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from './icon';
import { createStylesHook } from './theme';
import { MOTION_DURATION_MS, RADII, SIZES } from './tokens';

const MARK_SIZE = 26;

/** The state of the control that contains it. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.5, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={styles.outline}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon source={Check} color="onPrimary" size={16} />
      </Animated.View>
    </View>
  );
}

const circle = {
  width: MARK_SIZE,
  height: MARK_SIZE,
  borderRadius: RADII.pill,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useStyles = createStylesHook((colors) => ({
  outline: { ...circle, borderWidth: SIZES.selection, borderColor: colors.textMuted },
  fill: { ...circle, backgroundColor: colors.primary },
}));
