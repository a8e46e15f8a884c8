import type { ReactNode } from 'react';
import { Toaster as SonnerToaster } from 'sonner-native';
import { useAppTheme } from './theme';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens';

export function Toaster(): ReactNode {
  const { colors, dark } = useAppTheme();
  return (
    <SonnerToaster
      position="top-center"
      theme={dark ? 'dark' : 'light'}
      visibleToasts={1}
      toastOptions={{
        style: {
          paddingVertical: SPACING.xs,
          borderRadius: RADII.card,
          borderWidth: SIZES.border,
          borderColor: colors.outline,
          backgroundColor: colors.surface,
        },
        toastContentStyle: { alignItems: 'center', gap: SPACING.md, minHeight: SIZES.touchTarget },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        titleStyle: { ...TYPOGRAPHY.label, flex: 1, color: colors.text },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: SIZES.touchTarget,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: colors.primaryContainer,
        },
        actionButtonTextStyle: { ...TYPOGRAPHY.bodyStrong, color: colors.primary },
      }}
    />
  );
}
