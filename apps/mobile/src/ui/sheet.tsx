import { useEffect, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';
import { TextButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { Toaster } from './toaster';
import {
  MOTION_DURATION_MS,
  RADII,
  REDUCED_FONT_SCALE,
  SCREEN_MARGIN,
  SIZES,
  SPACING,
} from './tokens';
import { useDragToClose } from './use-drag-to-close';

interface SheetFrameProps {
  title: string;
  onClose: () => unknown;
  closeLabel?: string;
  /** Keeps the full height, so that the sheet does not jump when its content changes. */
  isTall?: boolean;
  /** Usually a SheetBody. */
  children: ReactNode;
}

/** A bottom sheet over a scrim: the content of a route with the `transparentModal` presentation. */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { title, onClose, closeLabel = 'Cancel', isTall = false, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToClose(onClose);
  // A toast from the screen below would cover the sheet's controls and intercept their taps.
  useEffect(() => void toast.dismiss(), []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.overlay}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => void onClose()}
      />
      <Animated.View
        aria-modal
        role="dialog"
        aria-label={title}
        entering={SlideInDown.duration(MOTION_DURATION_MS)}
        style={[styles.frame, { marginTop: insets.top + SPACING.xxl }, isTall && styles.tall]}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }, dragStyle]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row justify="space-between">
                <Text variant="section" role="heading" maxFontSizeMultiplier={REDUCED_FONT_SCALE}>
                  {title}
                </Text>
                <TextButton label={closeLabel} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content of a sheet, with its main action below. */
export function SheetBody(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {props.children}
      </ScrollView>
      {props.footer && <View style={styles.footer}>{props.footer}</View>}
    </>
  );
}

/** A bottom sheet over the current screen, open while it is mounted. */
export function Sheet(props: SheetFrameProps): ReactNode {
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => void props.onClose()}
    >
      <GestureHandlerRootView>
        <SheetFrame {...props} />
        {/* On Android a Modal is a window of its own, which covers the root Toaster. */}
        {Platform.OS === 'android' && <Toaster />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  frame: { flexShrink: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  handle: {
    alignSelf: 'center',
    width: SIZES.touchTarget,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
}));
