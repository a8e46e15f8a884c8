import { createTimeline, getTimelineSeconds, type Routine } from '@pcos/core';
import type { RoutineSource } from './source-schemas';

const SECONDS_PER_MINUTE = 60;

export function buildRoutine({ blocks, ...teaser }: RoutineSource): Routine {
  const minutes = Math.ceil(getTimelineSeconds(createTimeline(blocks)) / SECONDS_PER_MINUTE);
  return { ...teaser, kind: 'routine', minutes, body: { blocks } };
}
