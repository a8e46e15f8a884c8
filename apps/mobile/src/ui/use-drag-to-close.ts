import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './tokens';

const ACTIVATION_DISTANCE = 10;
const MIN_CLOSING_DISTANCE = 100;
/** In points per second. */
const MIN_CLOSING_VELOCITY = 800;

interface DragToClose {
  gesture: PanGesture;
  /** Moves a view with the gesture. */
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Calls `onClose` after a long or fast downward drag. */
export function useDragToClose(onClose: () => unknown): DragToClose {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('drag-to-close')
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isClosing = translationY >= MIN_CLOSING_DISTANCE || velocityY >= MIN_CLOSING_VELOCITY;
      if (isCompleted && isClosing) onClose();
    })
    // The offset always returns to 0, because `onClose` may keep the view open to ask a question.
    .onFinalize(() => offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS })));
  return { gesture, dragStyle };
}
