import { range } from 'es-toolkit';
import type { RoutineBlock } from './routine';

/** One step or rest of a routine. Offsets are from the start of the routine. */
export interface TimelineInterval {
  isRest: boolean;
  /** For a rest, the step that follows it. */
  step: RoutineBlock['steps'][number];
  block: RoutineBlock;
  roundNumber: number;
  startSeconds: number;
  endSeconds: number;
}

/** Expands the rounds and rests of `blocks` into consecutive intervals. */
export function createTimeline(blocks: readonly RoutineBlock[]): TimelineInterval[] {
  const occurrences = blocks.flatMap((block) =>
    range(1, block.roundCount + 1).flatMap((roundNumber) =>
      block.steps.map((step) => ({ step, block, roundNumber })),
    ),
  );
  const timeline: TimelineInterval[] = [];
  for (const occurrence of occurrences) {
    const previousInterval = timeline.at(-1);
    const restStartSeconds = previousInterval?.endSeconds ?? 0;
    const startSeconds = restStartSeconds + (previousInterval?.block.restSeconds ?? 0);
    if (startSeconds > restStartSeconds) {
      const restOffsets = { startSeconds: restStartSeconds, endSeconds: startSeconds };
      timeline.push({ ...occurrence, isRest: true, ...restOffsets });
    }
    const endSeconds = startSeconds + occurrence.step.seconds;
    timeline.push({ ...occurrence, isRest: false, startSeconds, endSeconds });
  }
  return timeline;
}

export function getTimelineSeconds(timeline: readonly TimelineInterval[]): number {
  return timeline.at(-1)?.endSeconds ?? 0;
}
