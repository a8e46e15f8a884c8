import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Column } from '../../ui/layout';
import { RingArc, type Ring } from '../../ui/ring-arc';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useEntranceProgress } from '../../ui/use-entrance-progress';

const MAX_SCORE = 100;
const SIZE = 88;
const RING: Ring = { center: SIZE / 2, radius: 39, strokeWidth: 9 };

export function ScoreRing({ score }: { score: number }): ReactNode {
  const colors = useColors();
  const end = (score / MAX_SCORE) * useEntranceProgress();
  return (
    <Column
      accessible
      role="img"
      aria-label={`Meal score ${score} out of ${MAX_SCORE}`}
      align="center"
      justify="center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <RingArc ring={RING} start={0} end={1} color={colors.surfaceMuted} />
        <RingArc ring={RING} start={0} end={end} color={colors.primary} />
      </Svg>
      <Text variant="title">{score}</Text>
    </Column>
  );
}
