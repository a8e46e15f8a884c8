import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import type { ActiveCycleStatus, CycleStatus } from '@pcos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Illustration } from '../../ui/illustration';
import { getRingPoint, RingArc } from '../../ui/ring-arc';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useEntranceProgress } from '../../ui/use-entrance-progress';
import { PHASES } from './cycle-labels';

const SIZE = 200;
const RING = { center: SIZE / 2, radius: 88, strokeWidth: 13 };
/** Half of the gap between two arcs, as a fraction of the ring. It includes the round end. */
const ARC_INSET = 0.016;
// The text must stay inside the ring. The summary below it scales in full.
const MAX_FONT_SCALE = 1.2;

function PhaseArcs({ status }: { status: ActiveCycleStatus }): ReactNode {
  const colors = useColors();
  const { dayCount, segments, predictionWindow } = status.ring;
  const todayPosition = ((status.cycleDay - 0.5) / dayCount) * useEntranceProgress();
  const trackEnd = predictionWindow ? (predictionWindow.startDay - 1) / dayCount : 1;
  return (
    <>
      <RingArc
        ring={RING}
        start={ARC_INSET}
        end={trackEnd - ARC_INSET}
        color={colors.surfaceMuted}
      />
      {segments.map(({ phase, startDay, endDay }) => {
        const start = (startDay - 1) / dayCount + ARC_INSET;
        const end = Math.min(Math.max(endDay / dayCount - ARC_INSET, start), todayPosition);
        const color = colors[PHASES[phase].color];
        return (
          end >= start && <RingArc key={phase} ring={RING} start={start} end={end} color={color} />
        );
      })}
      {predictionWindow && (
        <RingArc
          ring={RING}
          start={Math.max(trackEnd, todayPosition) + ARC_INSET / 2}
          end={1 - ARC_INSET}
          color={colors.menstrual}
          isDotted
        />
      )}
      <Circle
        {...getRingPoint(RING, todayPosition)}
        r={9}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={3}
      />
    </>
  );
}

function RingLabel({ status }: { status: ActiveCycleStatus }): ReactNode {
  const { estimate, textColor } = PHASES[status.phase];
  return (
    <>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Cycle day
      </Text>
      <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {status.cycleDay}
      </Text>
      <Text variant="captionStrong" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {estimate}
      </Text>
    </>
  );
}

export function CycleRing({ status }: { status: CycleStatus }): ReactNode {
  const colors = useColors();
  const isActive = 'cycleDay' in status;
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        {isActive ? (
          <PhaseArcs status={status} />
        ) : (
          <RingArc ring={RING} start={0} end={1} color={colors.surfaceMuted} />
        )}
      </Svg>
      {isActive ? <RingLabel status={status} /> : <Illustration source={moon} size={72} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
