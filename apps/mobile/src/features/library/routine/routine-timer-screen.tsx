import { createTimeline, type RoutineBlock } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { formatCount } from '../../../format/format-count';
import { Dialog } from '../../../ui/dialog';
import { useLeaveGuard } from '../../../ui/use-leave-guard';
import { useLogMovement } from '../../logs';
import { useContent } from '../use-content';
import { useOpenedItem } from '../use-opened-item';
import { FinishedRoutine } from './finished-routine';
import { RoutineScreen } from './routine-screen';
import { RunningRoutine } from './running-routine';
import { useRoutineTimer } from './use-routine-timer';

interface RoutinePlayerProps {
  title: string;
  blocks: RoutineBlock[];
  /** Runs when the routine ends with at least one active minute. */
  onFinish: () => void;
}

function RoutinePlayer({ title, blocks, onFinish }: RoutinePlayerProps): ReactNode {
  // Held in state, so that a content refresh cannot change a routine that has started.
  const [timeline] = useState(() => createTimeline(blocks));
  const timer = useRoutineTimer(timeline);
  const { interval, activeMinutes } = timer;
  const isFinished = interval === undefined;
  const { request } = useLeaveGuard(!isFinished && activeMinutes > 0);
  const { mutate: logMovement, data: isSaved } = useMutation({ mutationFn: useLogMovement() });

  function logActiveMinutes(): void {
    if (activeMinutes > 0) logMovement({ name: title, durationMinutes: activeMinutes });
  }

  const finishRoutine = useEffectEvent(() => {
    logActiveMinutes();
    if (activeMinutes > 0) onFinish();
  });
  useEffect(() => {
    if (isFinished) finishRoutine();
  }, [isFinished]);

  if (isFinished) {
    return (
      <FinishedRoutine
        title={title}
        activeMinutes={activeMinutes}
        hasSaveFailed={isSaved === false}
        onRetry={logActiveMinutes}
      />
    );
  }
  return (
    <>
      <RunningRoutine title={title} timeline={timeline} interval={interval} timer={timer} />
      {request && (
        <Dialog
          title="Finish here?"
          message="Part of a routine counts too."
          confirmAction={{
            label: `Finish and log ${formatCount(activeMinutes, 'minute')}`,
            onPress: () => timer.seekTo(timer.durationSeconds),
          }}
          secondaryAction={{ label: 'Leave without logging', onPress: request.confirm }}
          cancelLabel="Keep going"
          onCancel={request.cancel}
        />
      )}
    </>
  );
}

export function RoutineTimerScreen(props: { onFinish: (routineId: string) => void }): ReactNode {
  const { item: routine, isLocked } = useOpenedItem(useContent().catalogue?.routines);
  // The routine's own screen shows why it cannot start.
  if (!routine?.body || isLocked) return <RoutineScreen />;
  const onFinish = (): void => props.onFinish(routine.id);
  return <RoutinePlayer title={routine.title} blocks={routine.body.blocks} onFinish={onFinish} />;
}
