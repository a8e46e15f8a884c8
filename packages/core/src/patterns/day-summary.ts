import { groupBy, maxBy, mean, sum, uniq } from 'es-toolkit';
import { getCycleDay, type Cycle, type CyclePhase } from '../cycle';
import type { HealthSample, HealthSampleKind } from '../health';
import { filterLogEntries, type LogEntry } from '../logs';
import { mapNutrientKeys, scoreMealItems, sumNutrients, type Meal } from '../meals';
import type { CalendarDate } from '../time/calendar-date';
import type { Metric } from './metric';
import { listObservedDays, type ObservedDay } from './observed-days';

export interface PatternRecords {
  logEntries: readonly LogEntry[];
  meals: readonly Meal[];
  healthSamples: readonly HealthSample[];
}

type Metrics = Partial<Record<Metric, number>>;

/** Everything that is known of one day. What was not logged is absent, and never 0. */
export interface DaySummary {
  date: CalendarDate;
  phase: CyclePhase;
  /** `null` unless the day is observed. */
  severities: ObservedDay['severities'] | null;
  metrics: Metrics;
  supplementNames: string[];
}

function aggregateValues(
  values: number[],
  aggregate: (values: number[]) => number,
): number | undefined {
  return values.length === 0 ? undefined : aggregate(values);
}

/** A meal in which a nutrient is unknown is left out of that nutrient's mean. */
function summariseMeals(meals: readonly Meal[]): Metrics {
  if (meals.length === 0) return {};
  const totals = meals.map((meal) => sumNutrients(meal.items));
  const nutrientMeans = mapNutrientKeys((key) => {
    const completeTotals = totals.filter((total) => !total.incompleteKeys.includes(key));
    const amounts = completeTotals.map((total) => total.amounts[key]);
    return aggregateValues(amounts, mean);
  });
  const scores = meals.map((meal) => scoreMealItems(meal.items).score);
  return { ...nutrientMeans, mealScore: mean(scores) };
}

function summariseBody({ logEntries, healthSamples }: PatternRecords): Metrics {
  const listSamples = (kind: HealthSampleKind): HealthSample[] =>
    healthSamples.filter((sample) => sample.kind === kind);
  const getLatestValue = (samples: { loggedAt: number; value: number }[]): number | undefined =>
    maxBy(samples, (sample) => sample.loggedAt)?.value;

  const loggedWeights = filterLogEntries(logEntries, 'weight').map(({ loggedAt, weightKg }) => ({
    loggedAt,
    value: weightKg,
  }));
  const waterVolumesMl = filterLogEntries(logEntries, 'water').map((entry) => entry.volumeMl);
  // A workout may be both logged and imported, so the two totals are not added.
  const movementMinutes = Math.max(
    sum(filterLogEntries(logEntries, 'movement').map((entry) => entry.durationMinutes)),
    sum(listSamples('workout').map((sample) => sample.value)),
  );
  return {
    sleepMinutes: getLatestValue(listSamples('sleep_minutes')),
    steps: getLatestValue(listSamples('steps')),
    activeCalories: getLatestValue(listSamples('active_energy')),
    weightKg: getLatestValue([...loggedWeights, ...listSamples('weight')]),
    waterMl: aggregateValues(waterVolumesMl, sum),
    movementMinutes: movementMinutes > 0 ? movementMinutes : undefined,
  };
}

/** Returns one summary for each date that has a record, oldest first. Ignores unconfirmed meals. */
export function summariseDays(records: PatternRecords, cycles: readonly Cycle[]): DaySummary[] {
  const confirmedMeals = records.meals.filter((meal) => meal.isConfirmed);
  const mealsByDate = groupBy(confirmedMeals, (meal) => meal.localDate);
  const entriesByDate = groupBy(records.logEntries, (entry) => entry.localDate);
  const samplesByDate = groupBy(records.healthSamples, (sample) => sample.localDate);
  const dates = Object.keys({ ...mealsByDate, ...entriesByDate, ...samplesByDate }).sort();

  return dates.map((date) => {
    const logEntries = entriesByDate[date] ?? [];
    const meals = mealsByDate[date] ?? [];
    const healthSamples = samplesByDate[date] ?? [];
    return {
      date,
      phase: getCycleDay(cycles, date)?.phase ?? 'unknown',
      severities: listObservedDays(logEntries)[0]?.severities ?? null,
      metrics: { ...summariseBody({ logEntries, meals, healthSamples }), ...summariseMeals(meals) },
      supplementNames: uniq(filterLogEntries(logEntries, 'supplement').map((entry) => entry.name)),
    };
  });
}

export function filterObservedDays(days: readonly DaySummary[]): (DaySummary & ObservedDay)[] {
  return days.filter((day): day is DaySummary & ObservedDay => day.severities !== null);
}
