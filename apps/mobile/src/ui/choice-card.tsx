import type { ReactNode } from 'react';
import { CheckMark } from './check-mark';
import { ListRow } from './list-row';
import { createStylesHook } from './theme';
import { RADII, SIZES, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => unknown;
}

/** The outlined surface of one choice. */
export function ChoiceFrame(props: TouchableProps & { isSelected: boolean }): ReactNode {
  const { isSelected, ...touchableProps } = props;
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
    />
  );
}

export function ChoiceCard({ role, isSelected, onPress, ...row }: ChoiceCardProps): ReactNode {
  return (
    <ChoiceFrame
      label={row.title}
      accessibilityHint={row.subtitle}
      role={role}
      isSelected={isSelected}
      onPress={onPress}
    >
      <ListRow {...row} trailing={<CheckMark isChecked={isSelected} />} />
    </ChoiceFrame>
  );
}

const BORDER_GROWTH = SIZES.selection - SIZES.border;

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: SPACING.lg - BORDER_GROWTH,
    paddingVertical: SPACING.xs - BORDER_GROWTH,
    borderWidth: SIZES.selection,
    borderColor: colors.primary,
  },
}));
