import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from './theme';
import { MOTION_DURATION_MS, RADII, SIZES } from './tokens';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.65;

/** The state of the control that contains it. A native Switch would be a second focus stop. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SIZES.selection,
    borderRadius: RADII.pill,
    borderWidth: SIZES.selection,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textMuted,
  },
  onThumb: { backgroundColor: colors.onPrimary },
}));
