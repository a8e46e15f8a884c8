import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { createStylesHook, useAppTheme } from '../../ui/theme';
import { SIZES, SPACING, TYPOGRAPHY } from '../../ui/tokens';

const MAX_INPUT_WIDTH = 200;

interface AmountCardProps extends Pick<
  TextInputProps,
  'value' | 'placeholder' | 'onChangeText' | 'autoFocus'
> {
  /** Names the amount and its unit. */
  label: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A decimal field in large figures, for a form that asks for one number. */
export function AmountCard(props: AmountCardProps): ReactNode {
  const { label, error, hint, leading, trailing, ...inputProps } = props;
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <Card gap="sm">
      <Text variant="overline" color="textMuted" isCentered aria-hidden>
        {label}
      </Text>
      <Row gap="md" justify="center">
        {leading}
        <TextInput
          aria-label={label}
          inputMode="decimal"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          allowFontScaling={false}
          {...inputProps}
          style={[styles.input, error !== undefined && styles.invalid]}
        />
        {trailing}
      </Row>
      <Column align="center">
        <FieldError message={error} />
        {error === undefined && hint !== undefined && (
          <Text variant="caption" color="textMuted" isCentered aria-live="polite">
            {hint}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    maxWidth: MAX_INPUT_WIDTH,
    paddingHorizontal: SPACING.none,
    paddingVertical: SPACING.xs,
    borderBottomWidth: SIZES.selection,
    borderColor: colors.primary,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    color: colors.text,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.error },
}));
