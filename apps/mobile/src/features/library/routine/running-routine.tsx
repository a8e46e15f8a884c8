import type { TimelineInterval } from '@pcos/core';
import Feather from 'lucide-react-native/icons/feather';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { NavigationHeader } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SIZES } from '../../../ui/tokens';
import { NoteCard } from '../note-card';
import { CountdownRing } from './countdown-ring';
import { formatSeconds } from './format-seconds';
import type { RoutineTimerControls } from './use-routine-timer';

interface RunningRoutineProps {
  title: string;
  timeline: readonly TimelineInterval[];
  interval: TimelineInterval;
  timer: RoutineTimerControls;
}

function describeBlock({ block, roundNumber }: TimelineInterval): string {
  return block.roundCount > 1 ? `Round ${roundNumber} of ${block.roundCount}` : block.title;
}

function TimerButtons({ timeline, interval, timer }: RunningRoutineProps): ReactNode {
  const steps = timeline.filter(({ isRest }) => !isRest);
  const previousStep = steps.filter(({ endSeconds }) => endSeconds <= interval.startSeconds).at(-1);
  const nextStep = steps.find(({ startSeconds }) => startSeconds >= interval.endSeconds);
  const nextStepText = nextStep ? `Next: ${nextStep.step.name}` : 'Last step';
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {interval.isRest ? 'Get into position' : nextStepText}
      </Text>
      <Row gap="md">
        <IconButton
          label="Previous step"
          icon={SkipBack}
          backgroundColor="surfaceMuted"
          style={styles.skipButton}
          onPress={() => timer.seekTo(previousStep?.startSeconds ?? 0)}
        />
        <Button
          label={timer.isRunning ? 'Pause' : 'Resume'}
          icon={timer.isRunning ? Pause : Play}
          style={styles.pauseButton}
          onPress={timer.togglePause}
        />
        <IconButton
          label={nextStep ? 'Next step' : 'Finish'}
          icon={SkipForward}
          backgroundColor="surfaceMuted"
          style={styles.skipButton}
          onPress={() => timer.seekTo(nextStep?.startSeconds ?? timer.durationSeconds)}
        />
      </Row>
    </>
  );
}

export function RunningRoutine(props: RunningRoutineProps): ReactNode {
  const { title, timeline, interval, timer } = props;
  const { isRest, step, startSeconds, endSeconds } = interval;
  const { positionSeconds, durationSeconds } = timer;
  const steps = timeline.filter((candidate) => !candidate.isRest);
  const stepNumber = steps.findIndex((candidate) => candidate.endSeconds >= endSeconds) + 1;
  const heading = isRest ? `Next: ${step.name}` : step.name;
  const runningCaption = isRest ? 'Rest' : describeBlock(interval);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(isRest ? `Rest. ${heading}` : heading);
  }, [isRest, heading]);

  return (
    <Screen
      header={<NavigationHeader title={title} isModal />}
      footer={<TimerButtons {...props} />}
    >
      <Column gap="sm">
        <ProgressBar label="Routine progress" progress={positionSeconds / durationSeconds} />
        <Row justify="space-between">
          <Text variant="caption" color="textMuted">
            Step {stepNumber} of {steps.length}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatSeconds(durationSeconds - positionSeconds)} to go
          </Text>
        </Row>
      </Column>
      <Column gap="md" justify="center" style={styles.step}>
        <CountdownRing
          remainingSeconds={endSeconds - positionSeconds}
          totalSeconds={endSeconds - startSeconds}
          caption={timer.isRunning ? runningCaption : 'Paused'}
          tone={isRest ? 'water' : 'primary'}
        />
        <Text variant="title" role="heading" isCentered>
          {heading}
        </Text>
        <Text isCentered>{step.instruction}</Text>
      </Column>
      <NoteCard icon={Feather} title="Easier option" tone="luteal" text={step.easierOption} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  skipButton: { width: SIZES.button, height: SIZES.button },
  pauseButton: { flex: 1 },
});
