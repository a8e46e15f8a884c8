import { countDaysBetween, type CalendarDate } from '../time/calendar-date';
import { buildCycleHistory, describeCycleDay, type Cycle, type CycleDay } from './cycle-history';
import { listRepresentativeLengths, type LengthRange } from './cycle-length';
import type { CycleRecords } from './cycle-records';
import { findActivePause, findPauseAwaitingPeriod, type EndedPause } from './pause';
import type { Pause, Period } from './period';
import type { CycleDayRange, PhaseSegment } from './phase';
import { listAveragedLengths, type PeriodPrediction } from './prediction';

const OWN_RANGE_CYCLE_COUNT = 6;
/** Keeps today's marker away from day 1 on a ring that has no known end. */
const RING_OVERSCAN_RATIO = 1.1;

export interface CycleRing {
  /** The days that a full turn stands for; never less than today's cycle day. */
  dayCount: number;
  /** From day 1 to today. */
  segments: PhaseSegment[];
  /** `null` in the states that show no date. */
  predictionWindow: CycleDayRange | null;
}

export interface CurrentCycle extends CycleDay {
  /** The period that started this cycle. */
  period: Period;
  ring: CycleRing;
  /** The shortest and longest of the last six cycles; `null` before one has finished. */
  ownRange: LengthRange | null;
  /** The lengths behind the predicted date; empty while it uses the Onboarding length. */
  averagedLengthsDays: number[];
}

type CycleOutlook =
  /** The predicted date is today or later. */
  | { kind: 'expected'; prediction: PeriodPrediction; daysUntilStart: number }
  /** The date has passed and the window has not: the period could start any day. */
  | { kind: 'due'; prediction: PeriodPrediction }
  /** The window has passed. */
  | { kind: 'longer_than_usual'; ownRange: LengthRange }
  /** Two of the last three cycles were over 90 days, so no date is given. */
  | { kind: 'own_range'; ownRange: LengthRange }
  /** A window around the Onboarding length has passed, which is no evidence of lateness. */
  | { kind: 'insufficient_history' };

/** The states that have a cycle day. `'cycleDay' in status` narrows to them. */
export type ActiveCycleStatus = CurrentCycle & CycleOutlook;

export type CycleStatus =
  | { kind: 'no_data' }
  | { kind: 'paused'; pause: Pause }
  /** A pause has ended and no period has started since, so there is no day to count from. */
  | { kind: 'awaiting_period'; pause: EndedPause }
  | ActiveCycleStatus;

function getOwnRange(cycles: readonly Cycle[]): LengthRange | null {
  const lengthsDays = listRepresentativeLengths(cycles).slice(-OWN_RANGE_CYCLE_COUNT);
  if (lengthsDays.length === 0) return null;
  return { minDays: Math.min(...lengthsDays), maxDays: Math.max(...lengthsDays) };
}

function getOutlook(
  { ownRange, averagedLengthsDays }: Pick<CurrentCycle, 'ownRange' | 'averagedLengthsDays'>,
  prediction: PeriodPrediction | null,
  today: CalendarDate,
): CycleOutlook {
  if (!prediction) {
    if (!ownRange) throw new Error('Expected ownRange for an unpaused cycle with no prediction');
    return { kind: 'own_range', ownRange };
  }
  const daysUntilStart = countDaysBetween(today, prediction.startDate);
  if (daysUntilStart >= 0) return { kind: 'expected', prediction, daysUntilStart };
  if (today <= prediction.windowEndDate) return { kind: 'due', prediction };
  if (!ownRange || averagedLengthsDays.length === 0) return { kind: 'insufficient_history' };
  return { kind: 'longer_than_usual', ownRange };
}

function buildRing(cycle: Cycle, outlook: CycleOutlook): CycleRing {
  const segments = cycle.phases;
  if ('prediction' in outlook) {
    const startDay = countDaysBetween(cycle.startDate, outlook.prediction.windowStartDate) + 1;
    const endDay = countDaysBetween(cycle.startDate, outlook.prediction.windowEndDate) + 1;
    return { dayCount: endDay, segments, predictionWindow: { startDay, endDay } };
  }
  const longestDays = outlook.kind === 'own_range' ? outlook.ownRange.maxDays : 0;
  const dayCount = Math.max(longestDays, Math.ceil(cycle.elapsedDayCount * RING_OVERSCAN_RATIO));
  return { dayCount, segments, predictionWindow: null };
}

/** Returns the state of the cycle card on `records.today`. */
export function getCycleStatus(records: CycleRecords): CycleStatus {
  const { pauses, today } = records;
  const activePause = findActivePause(pauses, today);
  if (activePause) return { kind: 'paused', pause: activePause };

  const { cycles, prediction } = buildCycleHistory(records);
  const cycle = cycles.at(-1);
  const endedPause = findPauseAwaitingPeriod(pauses, cycle?.startDate, today);
  if (endedPause) return { kind: 'awaiting_period', pause: endedPause };
  if (!cycle) return { kind: 'no_data' };

  const lengths = {
    ownRange: getOwnRange(cycles),
    averagedLengthsDays: listAveragedLengths(cycles),
  };
  const outlook = getOutlook(lengths, prediction, today);
  return {
    ...describeCycleDay(cycle, cycle.elapsedDayCount),
    ...lengths,
    period: cycle.period,
    ring: buildRing(cycle, outlook),
    ...outlook,
  };
}
