import { chunk } from 'es-toolkit';
import type { Catalogue } from '../content/catalogue';
import type { CalendarDate } from '../time/calendar-date';
import { createEmptyMenu, fillMenus } from './fill-menus';
import { PLAN_WEEK_DAY_COUNT, type PathPlan, type PlanPreferences, type PlanWeek } from './plan';
import { getPlanDate } from './plan-calendar';
import { planDays, type PlanInput } from './plan-days';
import { listWeekIndexes, splitIntoPhases } from './plan-phases';
import { listSuitableRecipes, type PlanProfile } from './suitability';

/** What a stored plan is read against. Each part can change while the plan runs. */
export interface PlanContext {
  catalogue: Catalogue;
  profile: PlanProfile;
  isWeightTopicAllowed: boolean;
}

/** Pure and deterministic. The goal has no effect on the menus. */
export function generatePlanWeeks(input: PlanInput, catalogue: Catalogue): PlanWeek[] {
  const daysByWeek = chunk(planDays(input, catalogue), PLAN_WEEK_DAY_COUNT);
  const weeks = splitIntoPhases(catalogue.phases, input.weekCount).flatMap((span) =>
    listWeekIndexes(span).map((weekIndex) => ({
      phase: span.template.id,
      menu: createEmptyMenu(),
      days: daysByWeek[weekIndex] ?? [],
    })),
  );
  return fillMenus(weeks, listSuitableRecipes(catalogue.recipes, input.profile, input.preferences));
}

export function getPlanInput(plan: PathPlan, context: PlanContext): PlanInput {
  const { goal, preferences, weeks } = plan;
  const { profile, isWeightTopicAllowed } = context;
  return { goal, preferences, weekCount: weeks.length, profile, isWeightTopicAllowed };
}

/**
 * Plans again from `today`. A week that has started keeps its menu, because its food may be bought;
 * reading the plan replaces the recipes that no longer suit.
 */
export function adjustPlan(
  plan: PathPlan,
  preferences: PlanPreferences,
  context: PlanContext,
  today: CalendarDate,
): PathPlan {
  const input = getPlanInput({ ...plan, preferences }, context);
  const weeks = generatePlanWeeks(input, context.catalogue).map((week, weekIndex) => {
    const storedWeek = plan.weeks[weekIndex];
    if (storedWeek === undefined || getPlanDate(plan, weekIndex) >= today) return week;
    const days = storedWeek.days.map((day, dayIndex) =>
      getPlanDate(plan, weekIndex, dayIndex) < today ? day : (week.days[dayIndex] ?? day),
    );
    return { ...storedWeek, days };
  });
  return { ...plan, preferences, weeks };
}
