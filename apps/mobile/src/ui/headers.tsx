import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { REDUCED_FONT_SCALE, SIZES, SPACING } from './tokens';
import { useHasLargeText } from './use-has-large-text';

/** With large text, a wide accessory wraps under the title and an icon stays beside it. */
const MIN_TAB_TITLE_WIDTH = 200;

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader(props: HeaderProps & { overline?: string }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row justify="space-between" isWrapping={hasLargeText} style={styles.tab}>
      <Column isFlexible gap="xxs" style={hasLargeText && { minWidth: MIN_TAB_TITLE_WIDTH }}>
        {props.overline !== undefined && <Overline>{props.overline}</Overline>}
        <Text variant="title" role="heading">
          {props.title}
        </Text>
      </Column>
      {props.trailing}
    </Row>
  );
}

interface NavigationHeaderProps extends HeaderProps {
  /** Shows Close instead of Back. */
  isModal?: boolean;
  onBack?: () => unknown;
}

export function NavigationHeader(props: NavigationHeaderProps): ReactNode {
  const { title, trailing, isModal = false, onBack = navigateBack } = props;
  return (
    <Row style={styles.navigation}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? X : ChevronLeft}
        onPress={onBack}
      />
      <Column isFlexible>
        {title !== '' && (
          <Text
            variant="headline"
            role="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={REDUCED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </Column>
      <Row gap="none" justify="flex-end" style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

/** The large title of a screen that asks one question. */
export function QuestionHeader({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column gap="md" style={styles.question}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{hint}</Text>
    </Column>
  );
}

export function SectionHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping={useHasLargeText()} style={styles.section}>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

export function Overline({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textMuted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tab: { paddingTop: SPACING.md },
  navigation: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.xs },
  question: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  trailing: { minWidth: SIZES.touchTarget },
  section: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.sm },
});
