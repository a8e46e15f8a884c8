import { clamp } from 'es-toolkit';
import { z } from 'zod';

const LUTEAL_DAY_COUNT = 13;
const OVULATORY_DAY_COUNT = 4;

export const cyclePhaseSchema = z.enum([
  'menstrual',
  'follicular',
  'ovulatory',
  'luteal',
  'unknown',
]);
export type CyclePhase = z.infer<typeof cyclePhaseSchema>;

/** Cycle days, counted from 1. Both ends are inclusive. */
export interface CycleDayRange {
  startDay: number;
  endDay: number;
}

export interface PhaseSegment extends CycleDayRange {
  phase: CyclePhase;
}

interface PhaseInput {
  elapsedDayCount: number;
  menstrualDayCount: number;
  /** The actual or predicted length to count back from; `null` makes the later days unknown. */
  lengthDays: number | null;
}

function listPhaseEnds(input: PhaseInput): Omit<PhaseSegment, 'startDay'>[] {
  const menstrual = { phase: 'menstrual', endDay: input.menstrualDayCount } as const;
  if (input.lengthDays === null) return [menstrual, { phase: 'unknown', endDay: Infinity }];
  const ovulatoryEndDay = input.lengthDays - LUTEAL_DAY_COUNT;
  return [
    menstrual,
    { phase: 'follicular', endDay: ovulatoryEndDay - OVULATORY_DAY_COUNT },
    { phase: 'ovulatory', endDay: ovulatoryEndDay },
    // The luteal phase continues when the predicted date passes.
    { phase: 'luteal', endDay: Infinity },
  ];
}

/** Returns consecutive, non-empty segments from day 1 to `elapsedDayCount`. */
export function buildPhaseSegments(input: PhaseInput): PhaseSegment[] {
  const segments: PhaseSegment[] = [];
  for (const { phase, endDay } of listPhaseEnds(input)) {
    const previousEndDay = segments.at(-1)?.endDay ?? 0;
    const elapsedEndDay = clamp(endDay, previousEndDay, input.elapsedDayCount);
    if (elapsedEndDay > previousEndDay) {
      segments.push({ phase, startDay: previousEndDay + 1, endDay: elapsedEndDay });
    }
  }
  return segments;
}

export function getPhaseOfDay(segments: readonly PhaseSegment[], cycleDay: number): CyclePhase {
  return segments.find((segment) => cycleDay <= segment.endDay)?.phase ?? 'unknown';
}
