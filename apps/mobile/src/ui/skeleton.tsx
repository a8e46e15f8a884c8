import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useColors } from './theme';
import { RADII } from './tokens';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** The outline of content that is on its way from the network. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return <View aria-hidden style={{ height, width, backgroundColor, borderRadius: RADII.card }} />;
}
