import { minBy, partition, range } from 'es-toolkit';
import type { Catalogue } from '../content/catalogue';
import { planPhaseSchema, type DailyAction, type Lesson } from '../content/path-content';
import type { Goal } from '../profile/profile';
import { PLAN_WEEK_DAY_COUNT, type PlanDay, type PlanPreferences } from './plan';
import { splitIntoPhases, type PhaseSpan } from './plan-phases';
import { planWorkouts } from './plan-workouts';
import { listSuitableRoutines, type PlanProfile } from './suitability';

/** The action with the lowest weighted sum is chosen. */
const COST_WEIGHTS = {
  earlierUse: 2,
  useInLastWeek: 3,
  sameTopicAsLast: 1.5,
  movementBesideWorkout: 3,
  notForMainGoal: 0.5,
  notForAnyGoal: 0.5,
};

export interface PlanInput {
  goal: Goal;
  weekCount: number;
  preferences: PlanPreferences;
  profile: PlanProfile;
  isWeightTopicAllowed: boolean;
}

function isRelevant(item: Lesson | DailyAction, input: PlanInput): boolean {
  if (item.mentionsWeight && !input.isWeightTopicAllowed) return false;
  const goals = [input.goal, ...input.profile.goals];
  return item.goals.length === 0 || item.goals.some((goal) => goals.includes(goal));
}

/** Keeps the editor's opening lesson first, and moves those for `goal` ahead of the others. */
function orderLessons(lessons: readonly Lesson[], goal: Goal): Lesson[] {
  const laterLessons = partition(lessons.slice(1), (lesson) => lesson.goals.includes(goal));
  return [...lessons.slice(0, 1), ...laterLessons.flat()];
}

/** Returns the lesson of each day of `span`, spread evenly from its first day. */
function spreadLessons(span: PhaseSpan, lessons: readonly Lesson[], goal: Goal): (Lesson | null)[] {
  const dayCount = span.weekCount * PLAN_WEEK_DAY_COUNT;
  const phaseLessons = lessons.filter((lesson) => lesson.phase === span.template.id);
  const lessonsByDay = new Map(
    orderLessons(phaseLessons, goal).map((lesson, index) => [
      Math.floor((index * dayCount) / phaseLessons.length),
      lesson,
    ]),
  );
  return range(dayCount).map((dayIndex) => lessonsByDay.get(dayIndex) ?? null);
}

function chooseAction(
  candidates: DailyAction[],
  earlierActions: readonly DailyAction[],
  goal: Goal,
  hasWorkout: boolean,
): DailyAction | undefined {
  const lastWeekActions = earlierActions.slice(-PLAN_WEEK_DAY_COUNT);
  return minBy(
    candidates,
    (action) =>
      COST_WEIGHTS.earlierUse * earlierActions.filter((other) => other === action).length +
      COST_WEIGHTS.useInLastWeek * Number(lastWeekActions.includes(action)) +
      COST_WEIGHTS.sameTopicAsLast * Number(earlierActions.at(-1)?.topic === action.topic) +
      COST_WEIGHTS.movementBesideWorkout * Number(hasWorkout && action.topic === 'movement') +
      COST_WEIGHTS.notForAnyGoal * Number(action.goals.length === 0) +
      COST_WEIGHTS.notForMainGoal * Number(!action.goals.includes(goal)),
  );
}

/** Returns the lesson, workout and action of each day of the plan, within `dailyMinutes`. */
export function planDays(input: PlanInput, catalogue: Catalogue): PlanDay[] {
  const { goal, preferences, profile } = input;
  const spans = splitIntoPhases(catalogue.phases, input.weekCount);
  const routines = listSuitableRoutines(catalogue.routines, preferences);
  const workouts = planWorkouts(spans, routines, profile.activityLevel);
  const lessons = catalogue.lessons.filter((lesson) => isRelevant(lesson, input));
  const earlierActions: DailyAction[] = [];

  return spans.flatMap((span) => {
    const phases = planPhaseSchema.options;
    const reachedPhases = phases.slice(0, phases.indexOf(span.template.id) + 1);
    const actions = catalogue.actions.filter(
      (action) => isRelevant(action, input) && reachedPhases.includes(action.phase),
    );
    return spreadLessons(span, lessons, goal).map((lesson, dayIndex) => {
      const workout = workouts[span.startWeekIndex * PLAN_WEEK_DAY_COUNT + dayIndex];
      const usedMinutes = (lesson?.minutes ?? 0) + (workout?.minutes ?? 0);
      const candidates = actions.filter(
        ({ minutes }) => usedMinutes + minutes <= preferences.dailyMinutes,
      );
      const action = chooseAction(candidates, earlierActions, goal, Boolean(workout));
      if (action) earlierActions.push(action);
      return {
        lessonId: lesson?.id ?? null,
        workoutId: workout?.id ?? null,
        actionId: action?.id ?? null,
      };
    });
  });
}
