import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADII, SIZES, SPACING, type ColorName, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled' | 'style'> {
  icon?: IconSource;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
}

interface PillButtonProps extends ButtonProps {
  variant?: 'filled' | 'tonal' | 'outlined';
  tone?: Tone;
  leading?: ReactNode;
  isCompact?: boolean;
  isLoading?: boolean;
}

function getButtonColors(
  variant: PillButtonProps['variant'],
  tone: Tone,
): Record<'fill' | 'border' | 'content', ColorName> {
  if (variant === 'outlined') return { fill: 'surface', border: 'outline', content: 'text' };
  if (variant === 'tonal') {
    return { fill: `${tone}Container`, border: `${tone}Container`, content: tone };
  }
  return { fill: tone, border: tone, content: 'onPrimary' };
}

export function Button(props: PillButtonProps): ReactNode {
  const { label, icon, variant, tone = 'primary', isCompact, isLoading = false } = props;
  const colors = useColors();
  const { fill, border, content } = getButtonColors(variant, tone);
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={props.onPress}
      isDisabled={isLoading || props.isDisabled}
      aria-busy={isLoading}
      style={[
        {
          minHeight: isCompact ? SIZES.touchTarget : SIZES.button,
          paddingHorizontal: isCompact ? SPACING.lg : SPACING.xl,
          paddingVertical: SPACING.xs,
          borderRadius: RADII.pill,
          borderWidth: SIZES.border,
          borderColor: colors[border],
          backgroundColor: colors[fill],
        },
        props.style,
      ]}
    >
      <Row justify="center">
        {props.leading}
        {isLoading && <ActivityIndicator size={SIZES.icon} color={colors[content]} aria-hidden />}
        {icon && !isLoading && <Icon source={icon} color={content} />}
        <Text variant={isCompact ? 'label' : 'headline'} color={content} isCentered>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function TextButton(props: ButtonProps & { color?: ColorName }): ReactNode {
  const { label, accessibilityLabel, icon, color = 'primary', ...touchableProps } = props;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      {...touchableProps}
      style={[{ maxWidth: '100%' }, props.style]}
    >
      <Row justify="center">
        {icon && <Icon source={icon} color={color} />}
        <Text variant="bodyStrong" color={color} isCentered>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'accessibilityLabel'> {
  icon: IconSource;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, color, backgroundColor, style, ...touchableProps } = props;
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[
        { alignItems: 'center', borderRadius: RADII.pill },
        backgroundColor && { backgroundColor: colors[backgroundColor] },
        style,
      ]}
    >
      <Icon source={icon} color={color} size={22} />
    </Touchable>
  );
}
