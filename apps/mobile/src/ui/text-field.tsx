import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook, useAppTheme } from './theme';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens';

export type ThemedTextInputProps = Omit<TextInputProps, 'style'>;

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  /** A unit, shown after the text. */
  suffix?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <Text variant="caption" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** The bare input, which fills the row of its field. */
export function ThemedTextInput(props: ThemedTextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, props.multiline && styles.multiline]}
    />
  );
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, suffix, error, ...inputProps } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      <Row style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2 * SIZES.border,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.headline.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
