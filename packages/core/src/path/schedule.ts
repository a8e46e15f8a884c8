import { keyBy, once } from 'es-toolkit';
import type { DailyAction, Lesson, PlanPhase } from '../content/path-content';
import type { Routine } from '../content/routine';
import type { CalendarDate } from '../time/calendar-date';
import { fillMenus } from './fill-menus';
import { getPlanInput, type PlanContext } from './generate-plan';
import { PLAN_WEEK_DAY_COUNT, type PathPlan, type PlanDay } from './plan';
import { getPlanDate } from './plan-calendar';
import { planDays } from './plan-days';
import { scheduleMeals, type ScheduledMeal } from './schedule-meals';
import { listSuitableRecipes, listSuitableRoutines } from './suitability';
import type { ActivitySlot, PathTask } from './task';

type ActivityItem = Lesson | Routine | DailyAction;

export interface ScheduledActivity {
  date: CalendarDate;
  slot: ActivitySlot;
  item: ActivityItem;
  isDone: boolean;
}

export interface ScheduledDay {
  date: CalendarDate;
  activities: ScheduledActivity[];
  meals: ScheduledMeal[];
}

export interface ScheduledWeek {
  phase: PlanPhase;
  startDate: CalendarDate;
  days: ScheduledDay[];
}

type TaskFinder = (date: CalendarDate, slot: PathTask['slot']) => PathTask | undefined;

function createFinder<Item extends { id: string }>(
  items: readonly Item[],
): (id: string | null | undefined) => Item | null {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => itemsById.get(id ?? '') ?? null;
}

/** Returns a function that gives the activities of one stored day. */
function createActivityScheduler(
  plan: PathPlan,
  context: PlanContext,
  findTask: TaskFinder,
): (day: PlanDay, planDayIndex: number) => ScheduledActivity[] {
  const { catalogue, isWeightTopicAllowed } = context;
  const texts = [...catalogue.lessons, ...catalogue.actions].filter(
    (item) => isWeightTopicAllowed || !item.mentionsWeight,
  );
  const routines = listSuitableRoutines(catalogue.routines, plan.preferences);
  const findSuitableItem = createFinder<ActivityItem>([...texts, ...routines]);
  // A finished workout stays in the plan after the time or equipment changes.
  const findDoneItem = createFinder<ActivityItem>([...texts, ...catalogue.routines]);
  const getReplacementDays = once(() => planDays(getPlanInput(plan, context), catalogue));

  return (day, planDayIndex) => {
    const date = getPlanDate(plan, 0, planDayIndex);
    const findPlannedItem = (slot: ActivitySlot): ActivityItem | null => {
      const storedId = day[`${slot}Id`];
      const storedItem = findSuitableItem(storedId);
      // Another day has every other lesson already, so a lesson is not replaced.
      if (storedItem !== null || storedId === null || slot === 'lesson') return storedItem;
      return findSuitableItem(getReplacementDays()[planDayIndex]?.[`${slot}Id`]);
    };
    return (['lesson', 'workout', 'action'] as const).flatMap((slot) => {
      const task = findTask(date, slot);
      const isDone = task?.isDone ?? false;
      const taskItem = (isDone ? findDoneItem : findSuitableItem)(task?.contentId);
      const item = taskItem ?? findPlannedItem(slot);
      return item === null ? [] : { date, slot, item, isDone };
    });
  };
}

/**
 * Returns the plan as the user sees it: the stored content with their swaps and ticks, and a
 * replacement for whatever was removed from the catalogue or no longer suits.
 */
export function schedulePlan(
  plan: PathPlan,
  tasks: readonly PathTask[],
  context: PlanContext,
): ScheduledWeek[] {
  const planTasks = tasks.filter((task) => task.planId === plan.id);
  const tasksByKey = keyBy(planTasks, (task) => `${task.localDate}/${task.slot}`);
  const findTask: TaskFinder = (date, slot) => tasksByKey[`${date}/${slot}`];
  const scheduleActivities = createActivityScheduler(plan, context, findTask);
  const recipes = listSuitableRecipes(context.catalogue.recipes, context.profile, plan.preferences);
  const findRecipe = createFinder(recipes);

  return fillMenus(plan.weeks, recipes).map(({ phase, menu, days }, weekIndex) => {
    const datedDays = days.map((day, dayIndex) => ({
      date: getPlanDate(plan, weekIndex, dayIndex),
      activities: scheduleActivities(day, weekIndex * PLAN_WEEK_DAY_COUNT + dayIndex),
    }));
    const mealsByDay = scheduleMeals({
      menu,
      findRecipe,
      findSwappedRecipe: (dayIndex, slot) =>
        findRecipe(findTask(datedDays[dayIndex]?.date ?? '', slot)?.contentId),
    });
    return {
      phase,
      startDate: getPlanDate(plan, weekIndex),
      days: datedDays.map((day, dayIndex) => ({ ...day, meals: mealsByDay[dayIndex] ?? [] })),
    };
  });
}

export function listActivities(
  weeks: readonly ScheduledWeek[],
  slot: ActivitySlot,
): ScheduledActivity[] {
  const activities = weeks.flatMap((week) => week.days).flatMap((day) => day.activities);
  return activities.filter((activity) => activity.slot === slot);
}
