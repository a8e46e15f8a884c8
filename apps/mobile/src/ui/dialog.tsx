import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, TextButton } from './button';
import type { Action } from './empty-state';
import { Column } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from './tokens';
import { WindowOverlay } from './window-overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmAction: Action;
  /** Tints the confirming action as one that loses something. */
  isDestructive?: boolean;
  secondaryAction?: Action;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question over the current screen, open while it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, message, confirmAction, secondaryAction, cancelLabel = 'Cancel' } = props;
  const styles = useStyles();
  return (
    <WindowOverlay label={title} onRequestClose={props.onCancel}>
      <ScrollView style={styles.overlay} contentContainerStyle={styles.overlayContent}>
        <View aria-modal role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          {props.children}
          <Column gap="sm" style={styles.actions}>
            <Button {...confirmAction} tone={props.isDestructive ? 'menstrual' : 'primary'} />
            {secondaryAction && <Button {...secondaryAction} variant="outlined" />}
            <TextButton label={cancelLabel} onPress={props.onCancel} />
          </Column>
        </View>
      </ScrollView>
    </WindowOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { backgroundColor: colors.scrim },
  overlayContent: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
  dialog: {
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  actions: { marginTop: SPACING.xs },
}));
