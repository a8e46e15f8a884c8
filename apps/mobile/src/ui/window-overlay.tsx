import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Names the window for screen readers. */
  label: string;
  /** Handles the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window, open sheets included. It is no Modal on iOS, where two sibling Modals
 * cannot be open at once, and two nested ones can stay presented after they unmount together.
 */
export function WindowOverlay({ label, onRequestClose, children }: WindowOverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  if (Platform.OS !== 'ios') {
    return (
      <Modal
        aria-label={label}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={onRequestClose}
      >
        {children}
      </Modal>
    );
  }
  return (
    <FullWindowOverlay>
      <View aria-modal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
