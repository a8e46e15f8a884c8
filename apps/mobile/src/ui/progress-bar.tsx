import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook, useColors } from './theme';
import { MOTION_DURATION_MS, RADII, type ColorName } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: useColors()[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
