import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import plant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Illustration } from '../../ui/illustration';
import { RingArc } from '../../ui/ring-arc';
import { useColors } from '../../ui/theme';
import { Tile } from '../../ui/tile';

const SIZE = 240;
const MIN_SIZE = 96;
const RING = { center: SIZE / 2, radius: 100, strokeWidth: 12 };

/** Shrinks to `maxSize`, and renders nothing when that is too small to read. */
export function WelcomeArtwork({ maxSize }: { maxSize: number }): ReactNode {
  const colors = useColors();
  if (maxSize < MIN_SIZE) return null;

  const size = Math.min(maxSize, SIZE);
  // A transform does not change the layout, so a negative margin returns the freed height.
  const scaleStyle = { marginVertical: (size - SIZE) / 2, transform: [{ scale: size / SIZE }] };
  return (
    <View aria-hidden style={[styles.artwork, scaleStyle]}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={RING.center} cy={RING.center} r={78} fill={colors.primaryContainer} />
        <RingArc ring={RING} start={0} end={0.14} color={colors.menstrual} />
        <RingArc ring={RING} start={0.17} end={0.5} color={colors.follicular} />
        <RingArc ring={RING} start={0.53} end={0.72} color={colors.luteal} />
        <RingArc ring={RING} start={0.76} end={0.97} color={colors.menstrual} isDotted />
      </Svg>
      <View>
        <Illustration source={plant} size={96} />
      </View>
      <View style={styles.topLeft}>
        <Tile tone="luteal" illustration={moon} size={52} />
      </View>
      <View style={styles.right}>
        <Tile tone="meal" illustration={salad} size={60} />
      </View>
      <View style={styles.bottomLeft}>
        <Tile tone="water" illustration={sparkles} size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  topLeft: { position: 'absolute', top: -8, left: -14, transform: [{ rotate: '-8deg' }] },
  right: { position: 'absolute', top: 104, right: -16, transform: [{ rotate: '7deg' }] },
  bottomLeft: { position: 'absolute', bottom: 2, left: 22, transform: [{ rotate: '-5deg' }] },
});
