import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, useColors } from '../../ui/theme';
import { RADII, SIZES } from '../../ui/tokens';
import type { Band } from './calendar-day';
import type { Marker } from './history-row';

const MARKER_SIZE = 5;
/** The height of a band, and the diameter of the disc behind a day's number. */
export const BAND_HEIGHT = 30;

/** Each marker has its own shape, so that colour never carries the meaning alone. */
export function MarkerShape({ marker }: { marker: Marker }): ReactNode {
  return <View style={useStyles()[marker]} />;
}

interface BandShapeProps {
  band: Band;
  isRoundedStart?: boolean;
  isRoundedEnd?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A period is filled, and the predicted window is a dashed outline. */
export function BandShape(props: BandShapeProps): ReactNode {
  const { band, isRoundedStart = true, isRoundedEnd = true, style } = props;
  const colors = useColors();
  const styles = useStyles();
  if (band === 'predicted') return <View style={[style, styles.predicted]} />;
  return (
    <View
      style={[
        style,
        { backgroundColor: colors.menstrualContainer },
        isRoundedStart && styles.roundedStart,
        isRoundedEnd && styles.roundedEnd,
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  meal: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.meal,
  },
  symptom: {
    width: MARKER_SIZE - 0.5,
    height: MARKER_SIZE - 0.5,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.luteal,
  },
  other: {
    width: MARKER_SIZE + 1,
    height: MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.water,
  },
  predicted: {
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
    borderColor: colors.menstrual,
  },
  roundedStart: { borderTopStartRadius: RADII.card, borderBottomStartRadius: RADII.card },
  roundedEnd: { borderTopEndRadius: RADII.card, borderBottomEndRadius: RADII.card },
}));
