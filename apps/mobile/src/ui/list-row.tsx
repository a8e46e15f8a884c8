import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useHasLargeText } from './use-has-large-text';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'accessibilityHint'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed; `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

/** With large text, the words get the full width, under a line with both accessories. */
function RowContent({ title, subtitle, leading, trailing }: ListRowProps): ReactNode {
  const isStacked = useHasLargeText() && Boolean(leading);
  const text = (
    <Column isFlexible={!isStacked}>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md" justify="space-between">
        {leading}
        {!isStacked && text}
        {trailing}
      </Row>
      {isStacked && text}
    </Column>
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, trailing, onPress, accessibilityLabel, ...roleProps } = props;
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <RowContent
      {...{ title, subtitle, leading }}
      trailing={hasChevron ? <Icon source={ChevronRight} color="textMuted" /> : trailing}
    />
  );
  if (onPress === undefined) return content;

  const label = accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} {...roleProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
