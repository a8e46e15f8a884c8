import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { RADII, SPACING, type Tone } from './tokens';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View
      style={{
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.pill,
        backgroundColor: useColors()[`${tone}Container`],
      }}
    >
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}
