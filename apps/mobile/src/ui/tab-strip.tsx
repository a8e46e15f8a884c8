import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from './segmented-control';
import { Text } from './text';
import { createStylesHook } from './theme';
import { SCREEN_MARGIN, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

/** Leaves the neighbour of the selected tab in view, which shows that the strip scrolls. */
const SCROLL_LEAD = 110;

interface TabStripProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Underlined tabs in one scrolling line. It keeps the selected tab in view. */
export function TabStrip<Value>({ options, value, onChange }: TabStripProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  const scrollToTab = useCallback((tab: Value, animated: boolean): void => {
    const x = Math.max((offsets.current.get(tab) ?? 0) - SCROLL_LEAD, 0);
    scrollView.current?.scrollTo({ x, animated });
  }, []);

  // Follows `value` and not the press, because the parent may refuse a change.
  useEffect(() => scrollToTab(value, true), [scrollToTab, value]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToTab(value, false)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="tab"
            aria-selected={isSelected}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(option.value, nativeEvent.layout.x);
              if (isSelected) scrollToTab(value, false);
            }}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textMuted'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: SIZES.border,
    borderColor: colors.outline,
  },
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN },
  tab: { borderBottomWidth: SIZES.selection, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
}));
