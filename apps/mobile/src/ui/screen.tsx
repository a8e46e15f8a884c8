import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from './theme';
import { SCREEN_MARGIN, SPACING } from './tokens';
import { useHasLargeText } from './use-has-large-text';

/** With large text, a footer that is taller than this share of the window scrolls. */
const MAX_FIXED_FOOTER_SHARE = 1 / 3;

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The main action. Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the children scroll themselves, as a virtualised list does. They get no margins. */
  isScrollable?: boolean;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string | number;
  children?: ReactNode;
}

function useIsFooterTooTall(footerHeight: number): boolean {
  const { height } = useWindowDimensions();
  return useHasLargeText() && footerHeight > height * MAX_FIXED_FOOTER_SHARE;
}

export function Screen(props: ScreenProps): ReactNode {
  const { header, footer, isScrollable = true, refreshControl, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterScrolling = useIsFooterTooTall(footerHeight) && isScrollable;
  const isFooterFixed = Boolean(footer) && !isFooterScrolling;
  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {footer}
    </View>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={props.scrollKey}
          tabIndex={0}
          bottomOffset={(isFooterFixed ? footerHeight : 0) + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SCREEN_MARGIN + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
          {isFooterScrolling && <View style={styles.scrollingFooter}>{footerView}</View>}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {isFooterFixed && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  scrollingFooter: { marginHorizontal: -SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
}));
