import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { Column } from '../../../ui/layout';
import { RingArc } from '../../../ui/ring-arc';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { REDUCED_FONT_SCALE, type Tone } from '../../../ui/tokens';
import { formatSeconds } from './format-seconds';

const MAX_DIAMETER = 240;
const MAX_SHARE_OF_SCREEN_HEIGHT = 0.26;
const STROKE_WIDTH = 12;
// The ring does not grow with the text size, and the countdown is already the largest text.
const MAX_COUNTDOWN_FONT_SCALE = 1.1;

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
  caption: string;
  tone: Tone;
}

export function CountdownRing(props: CountdownRingProps): ReactNode {
  const { remainingSeconds, totalSeconds, caption, tone } = props;
  const colors = useColors();
  const size = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_SHARE_OF_SCREEN_HEIGHT);
  const ring = { center: size / 2, radius: (size - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH };
  const countdown = formatSeconds(remainingSeconds);
  return (
    <Column
      accessible
      role="timer"
      aria-label={`${countdown} left. ${caption}`}
      align="center"
      justify="center"
      style={{ width: size, height: size, alignSelf: 'center' }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <RingArc ring={ring} start={0} end={1} color={colors[`${tone}Container`]} />
        <RingArc
          ring={ring}
          start={1 - remainingSeconds / totalSeconds}
          end={1}
          color={colors[tone]}
        />
      </Svg>
      <Text
        variant="display"
        maxFontSizeMultiplier={MAX_COUNTDOWN_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {countdown}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={REDUCED_FONT_SCALE}>
        {caption}
      </Text>
    </Column>
  );
}
