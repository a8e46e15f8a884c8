import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

const CHIP_ICON_SIZE = 16;

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A `checkbox` is one of several choices, a `radio` the only one, a `button` an action. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconSource;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, role = 'button', isSelected = false, accessibilityLabel } = props;
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const icon = isSelected && role === 'checkbox' ? Check : props.icon;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Row justify="center" style={styles.content}>
        {icon && <Icon source={icon} color={color} size={CHIP_ICON_SIZE} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: { gap: 6 },
  scroller: { marginHorizontal: -SCREEN_MARGIN, flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));
