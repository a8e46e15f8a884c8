import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed; `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, trailing, onPress, accessibilityLabel, ...roleProps } = props;
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasChevron ? <Icon source={ChevronRight} color="textMuted" /> : trailing}
    </Row>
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
