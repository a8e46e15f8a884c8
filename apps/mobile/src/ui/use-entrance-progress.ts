import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 500;

/** Rises from 0 to 1 once after mounting, rendering on each frame. Always 1 with Reduce Motion. */
export function useEntranceProgress(): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const animatedProgress = new Animated.Value(0);
    animatedProgress.addListener(({ value }) => setProgress(value));
    const animation = Animated.timing(animatedProgress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced]);

  return isMotionReduced ? 1 : progress;
}
