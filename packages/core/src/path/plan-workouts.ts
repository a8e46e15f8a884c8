import { minBy, sumBy } from 'es-toolkit';
import type { PhaseTemplate } from '../content/path-content';
import type { Routine } from '../content/routine';
import type { ActivityLevel } from '../profile/profile';
import { listWeekIndexes, type PhaseSpan } from './plan-phases';

interface Intensity {
  level: number;
  minutes: number;
}

/** The intensity of the first week, and the most that the last week reaches. */
const PROGRESSIONS: Record<ActivityLevel, { start: Intensity; end: Intensity }> = {
  low: { start: { level: 1, minutes: 8 }, end: { level: 2, minutes: 24 } },
  light: { start: { level: 1, minutes: 15 }, end: { level: 3, minutes: 32 } },
  moderate: { start: { level: 2, minutes: 20 }, end: { level: 3, minutes: 36 } },
  high: { start: { level: 2, minutes: 30 }, end: { level: 3, minutes: 40 } },
};

/** The routine with the lowest weighted sum is chosen. Weights are in minutes. */
const COST_WEIGHTS = {
  levelBelowTarget: 7,
  repeatInWeek: 4,
  useInLastWeek: 1.5,
  firstUseOfEquipment: -6,
};

interface WeekTarget {
  categories: PhaseTemplate['workoutWeek'];
  minutes: number;
  level: number;
  /** The share of the week's sessions at `level`. The others are at `previousLevel`. */
  levelShare: number;
  previousLevel: number;
}

function listWeekTargets(spans: readonly PhaseSpan[], activityLevel: ActivityLevel): WeekTarget[] {
  const { start, end } = PROGRESSIONS[activityLevel];
  const lastWeekIndex = sumBy(spans, (span) => span.weekCount) - 1;
  const getLevel = (span: PhaseSpan | undefined): number =>
    Math.min(start.level + (span?.template.levelIncrease ?? 0), end.level);
  return spans.flatMap((span, spanIndex) =>
    listWeekIndexes(span).map((weekIndex) => ({
      categories: span.template.workoutWeek,
      minutes: start.minutes + ((end.minutes - start.minutes) * weekIndex) / lastWeekIndex,
      level: getLevel(span),
      levelShare: (weekIndex - span.startWeekIndex + 1) / span.weekCount,
      previousLevel: getLevel(spans[spanIndex - 1]),
    })),
  );
}

function planWeek(
  target: WeekTarget,
  routines: readonly Routine[],
  lastWeek: readonly (Routine | null)[],
): (Routine | null)[] {
  const sessionCount = target.categories.filter((category) => category !== 'rest').length;
  const week: (Routine | null)[] = [];
  for (const category of target.categories) {
    const sessionIndex = week.filter((routine) => routine !== null).length;
    const isRaised = sessionIndex < sessionCount * target.levelShare;
    const level = isRaised ? target.level : target.previousLevel;
    const candidates = routines.filter(
      (routine) =>
        routine.category === category &&
        routine.level <= level &&
        routine.minutes <= target.minutes,
    );
    const getCost = (routine: Routine): number =>
      COST_WEIGHTS.levelBelowTarget * (level - routine.level) +
      COST_WEIGHTS.repeatInWeek * week.filter((other) => other === routine).length +
      COST_WEIGHTS.useInLastWeek * Number(lastWeek.includes(routine)) +
      COST_WEIGHTS.firstUseOfEquipment *
        Number(routine.equipment.length > 0 && !week.includes(routine)) -
      routine.minutes;
    week.push(minBy(candidates, getCost) ?? null);
  }
  return week;
}

/** Returns the routine of each day of the plan, and `null` for a rest day. */
export function planWorkouts(
  spans: readonly PhaseSpan[],
  suitableRoutines: readonly Routine[],
  activityLevel: ActivityLevel,
): (Routine | null)[] {
  const weeks: (Routine | null)[][] = [];
  for (const target of listWeekTargets(spans, activityLevel)) {
    weeks.push(planWeek(target, suitableRoutines, weeks.at(-1) ?? []));
  }
  return weeks.flat();
}
