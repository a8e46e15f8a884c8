import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

const CHECK_SIZE = 14;

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Smaller than a Chip, inside the same touch target, so that it reads as secondary to one. */
export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <Row gap="xs" style={[styles.pill, isSelected && styles.selected]}>
        {isSelected && <Icon source={Check} color="primary" size={CHECK_SIZE} />}
        <Text variant="captionStrong" color={isSelected ? 'primary' : 'textMuted'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
