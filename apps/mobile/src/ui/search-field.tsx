import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { ThemedTextInput, type ThemedTextInputProps } from './text-field';
import { createStylesHook } from './theme';
import { RADII, SPACING } from './tokens';

interface SearchFieldProps extends Pick<
  ThemedTextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength'
> {
  /** Names the field for screen readers. The icon and the placeholder name it on screen. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.pill}>
      <Icon source={Search} color="textMuted" />
      <ThemedTextInput
        aria-label={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear the search"
          icon={X}
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
