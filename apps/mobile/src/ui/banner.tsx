import type { ReactNode } from 'react';
import { TextButton } from './button';
import type { Action } from './empty-state';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADII, SIZES, SPACING, type Tone } from './tokens';

interface BannerProps {
  icon: IconSource;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** One line of status, such as being offline, with an optional action. */
export function Banner({ icon, message, tone, action }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      gap="md"
      style={{
        minHeight: SIZES.touchTarget,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.card,
        backgroundColor: tone ? colors[`${tone}Container`] : colors.surfaceMuted,
      }}
    >
      <Icon source={icon} color={tone ?? 'textMuted'} size={18} />
      <Column isFlexible style={{ paddingVertical: SPACING.md }}>
        <Text variant="caption" color={tone ? 'text' : 'textMuted'}>
          {message}
        </Text>
      </Column>
      {action && <TextButton {...action} color={tone} />}
    </Row>
  );
}
