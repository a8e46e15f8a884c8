import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII, SIZES, SPACING } from '../../../ui/tokens';

export function GoalLegend({ actualLabel }: { actualLabel: string }): ReactNode {
  const styles = useStyles();
  const entries = [
    { label: actualLabel, style: styles.line },
    { label: 'Milestones', style: styles.ring },
  ];
  return (
    <Row gap="lg" isWrapping aria-hidden>
      {entries.map(({ label, style }) => (
        <Row key={label}>
          <View style={style} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { width: SPACING.lg, height: 3, borderRadius: RADII.pill, backgroundColor: colors.primary },
  ring: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: SIZES.selection,
    borderColor: colors.primary,
  },
}));
