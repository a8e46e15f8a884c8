import { mean } from 'es-toolkit';
import {
  countSymptomDays,
  filterObservedDays,
  isRunningTotal,
  listMetricValues,
  listSymptomFrequencies,
  type DaySummary,
  type Metric,
} from '../patterns';
import { addDays, type CalendarDate, type DateRange } from '../time/calendar-date';
import type { Fact } from './discovery';

const MIN_FACT_DAY_COUNT = 3;
const RECENT_DAY_COUNT = 30;
const MAX_RUNNER_UP_COUNT = 4;
const AVERAGED_METRICS: Metric[] = [
  'sleepMinutes',
  'mealScore',
  'steps',
  'fibreG',
  'waterMl',
  'movementMinutes',
];

/** Returns the range of `days`, or `null` when they are too few for a fact. */
function getFactRange(days: readonly { date: CalendarDate }[]): DateRange | null {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || days.length < MIN_FACT_DAY_COUNT) return null;
  return { startDate: first.date, endDate: last.date };
}

function listSymptomFacts(days: readonly DaySummary[]): Fact[] {
  const observedDays = filterObservedDays(days);
  const range = getFactRange(observedDays);
  if (range === null) return [];

  const facts: Fact[] = [];
  const [top, ...runnersUp] = listSymptomFrequencies(observedDays)
    .slice(0, 1 + MAX_RUNNER_UP_COUNT)
    .map(({ symptomKey }) => ({ symptomKey, ...countSymptomDays(observedDays, symptomKey) }));
  if (top && top.symptomDayCount > 1) {
    const { symptomKey, ...rate } = top;
    facts.push({ kind: 'top_symptom', ...range, symptomKey, rate, runnersUp });
  }
  const rate = countSymptomDays(observedDays);
  if (rate.symptomDayCount < rate.observedDayCount) {
    facts.push({ kind: 'symptom_free_days', ...range, rate });
  }
  return facts;
}

/** The last day may be unfinished, so it is left out of a running total. */
function listAverageFacts(days: readonly DaySummary[]): Fact[] {
  return AVERAGED_METRICS.flatMap((metric): Fact[] => {
    const points = listMetricValues(isRunningTotal(metric) ? days.slice(0, -1) : days, metric);
    const range = getFactRange(points);
    if (range === null) return [];
    const values = points.map(({ value }) => value);
    const statistics = { mean: mean(values), min: Math.min(...values), max: Math.max(...values) };
    return [{ kind: 'average', ...range, metric, dayCount: values.length, ...statistics }];
  });
}

/** Returns plain counts and means of the 30 days that end with the last of `days`. */
export function listFacts(days: readonly DaySummary[]): Fact[] {
  const lastDate = days.at(-1)?.date;
  if (lastDate === undefined) return [];
  const startDate = addDays(lastDate, 1 - RECENT_DAY_COUNT);
  const recentDays = days.filter((day) => day.date >= startDate);
  return [...listSymptomFacts(recentDays), ...listAverageFacts(recentDays)];
}
