import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster as SonnerToaster } from 'sonner-native';
import { Icon } from './icon';
import { useAppTheme } from './theme';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens';

/** Keeps a toast above the tab bar or a screen's main action, so that it never covers them. */
const BOTTOM_CLEARANCE = SIZES.button + 2 * SPACING.md;

const ICONS = {
  info: <Icon source={Info} color="textMuted" />,
  success: <Icon source={CircleCheck} color="primary" />,
  error: <Icon source={CircleAlert} color="error" />,
};

/** The default overlay on iOS is modal, which confines VoiceOver to the toast. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function Toaster(): ReactNode {
  const { colors, dark } = useAppTheme();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const insets = useSafeAreaInsets();
  return (
    <SonnerToaster
      position="bottom-center"
      offset={Math.max(keyboardHeight, insets.bottom) + BOTTOM_CLEARANCE}
      icons={ICONS}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      swipeToDismissDirection="left"
      theme={dark ? 'dark' : 'light'}
      visibleToasts={1}
      toastOptions={{
        style: {
          paddingVertical: SPACING.xs,
          borderRadius: RADII.card,
          borderWidth: SIZES.border,
          // In the dark theme no shadow separates a toast from the card under it.
          borderColor: dark ? colors.textMuted : colors.outline,
          backgroundColor: dark ? colors.surfaceMuted : colors.surface,
        },
        toastContentStyle: { alignItems: 'center', gap: SPACING.md, minHeight: SIZES.touchTarget },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        titleStyle: { ...TYPOGRAPHY.label, fontWeight: 'normal', flex: 1, color: colors.text },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: SIZES.touchTarget,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: colors.primaryContainer,
        },
        actionButtonTextStyle: {
          ...TYPOGRAPHY.bodyStrong,
          fontWeight: 'normal',
          color: colors.primary,
        },
      }}
    />
  );
}
