import type { ReactNode } from 'react';
import { CheckMark } from './check-mark';
import { ListRow } from './list-row';
import { createStylesHook } from './theme';
import { RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => unknown;
}

export function ChoiceCard({ role, isSelected, onPress, ...row }: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={row.title}
      accessibilityHint={row.subtitle}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ListRow {...row} trailing={<CheckMark isChecked={isSelected} />} />
    </Touchable>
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
