import {
  findLatestPlan,
  getPlanPosition,
  isWeightTopicAllowed,
  schedulePlan,
  type CalendarDate,
  type Catalogue,
  type PathPlan,
  type PlanContext,
  type PlanPosition,
  type ScheduledDay,
  type ScheduledWeek,
} from '@pcos/core';
import { useMemo } from 'react';
import { useHasAccess } from '../../account/entitlements';
import { useProfile } from '../../account/profile-context';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';
import { useContent } from '../library';

export interface ActivePath {
  plan: PathPlan;
  context: PlanContext;
  weeks: ScheduledWeek[];
  position: PlanPosition;
  currentWeek: ScheduledWeek;
  currentDay: ScheduledDay;
}

export type PathState =
  | { status: 'reading' }
  | { status: 'locked'; hasPlan: boolean }
  | { status: 'downloading' }
  | {
      status: 'ready';
      catalogue: Catalogue;
      /** Includes a stopped plan, whose answers a new one starts from. */
      latestPlan: PathPlan | null;
      path: ActivePath | null;
    };

/** Returns `undefined` until SQLite answers. `startDate` defaults to today. */
export function useIsWeightTopicAllowed(answers: {
  hasFoodConcern: boolean;
  startDate?: CalendarDate;
}): boolean | undefined {
  const { hideWeight } = useProfile();
  const pauses = useRecords('pause');
  const today = useToday();
  const { hasFoodConcern, startDate = today } = answers;
  const dateRange = { startDate, endDate: today };
  return pauses && isWeightTopicAllowed({ hideWeight, hasFoodConcern, pauses, dateRange });
}

/** Returns `undefined` until SQLite answers, and `null` without a plan or its content. */
function useActivePath(
  plan: PathPlan | null,
  catalogue: Catalogue | null,
): ActivePath | null | undefined {
  const profile = useProfile();
  const today = useToday();
  const isAllowed = useIsWeightTopicAllowed(plan ?? { hasFoodConcern: false });
  const tasks = useRecords('pathTask');
  return useMemo(() => {
    if (plan === null || plan.isStopped || catalogue === null) return null;
    if (tasks === undefined || isAllowed === undefined) return undefined;
    const context = { catalogue, profile, isWeightTopicAllowed: isAllowed };
    const weeks = schedulePlan(plan, tasks, context);
    const position = getPlanPosition(plan, today);
    const currentWeek = weeks[position.weekIndex];
    const currentDay = currentWeek?.days[position.dayIndex];
    return currentDay && { plan, context, weeks, position, currentWeek, currentDay };
  }, [plan, catalogue, tasks, isAllowed, profile, today]);
}

export function usePath(): PathState {
  const hasAccess = useHasAccess('path');
  const cachedCatalogue = useContent().catalogue;
  // A catalogue that was downloaded before the purchase has no phase templates.
  const catalogue = cachedCatalogue?.phases.length ? cachedCatalogue : null;
  const plans = useRecords('pathPlan');
  const latestPlan = findLatestPlan(plans ?? []);
  const path = useActivePath(latestPlan, catalogue);

  if (plans === undefined || path === undefined) return { status: 'reading' };
  if (!hasAccess) return { status: 'locked', hasPlan: latestPlan?.isStopped === false };
  if (catalogue === null) return { status: 'downloading' };
  return { status: 'ready', catalogue, latestPlan, path };
}
