import Check from 'lucide-react-native/icons/check';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

const CHIP_ICON_SIZE = 16;
/** Leaves part of the chip after the selected one in view, which shows that the line scrolls. */
const SCROLL_LEAD = 64;

/** Reports the right edge of the selected radio chip to the enclosing `ChipScroller`. */
const SelectedEdgeContext = createContext<((x: number) => void) | null>(null);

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
  const reportSelectedEdge = use(SelectedEdgeContext);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isSelected) reportSelectedEdge?.(layout.x + layout.width);
  }

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onLayout={role === 'radio' ? handleLayout : undefined}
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

/** One line of chips that scrolls to the edges of the screen. It opens on its selected radio chip. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(Infinity);
  const [selectedEdge, setSelectedEdge] = useState(0);

  useEffect(() => {
    const isClipped = selectedEdge + SCREEN_MARGIN > width;
    const x = selectedEdge + SCROLL_LEAD - width;
    if (isClipped) scrollView.current?.scrollTo({ x, animated: false });
  }, [selectedEdge, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <SelectedEdgeContext value={setSelectedEdge}>{children}</SelectedEdgeContext>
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
