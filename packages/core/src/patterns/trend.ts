import { groupBy, meanBy } from 'es-toolkit';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendar-date';
import type { DaySummary } from './day-summary';
import type { Metric } from './metric';

const DAYS_PER_WEEK = 7;

export interface DatedValue {
  date: CalendarDate;
  value: number;
}

export function listMetricValues(days: readonly DaySummary[], metric: Metric): DatedValue[] {
  return days
    .map(({ date, metrics }) => ({ date, value: metrics[metric] }))
    .filter((point): point is DatedValue => point.value !== undefined);
}

/** Returns `null` when no day has the metric. */
export function getMetricMean(days: readonly DaySummary[], metric: Metric): number | null {
  const values = listMetricValues(days, metric);
  return values.length === 0 ? null : meanBy(values, ({ value }) => value);
}

/** Returns, for each point, the decayed sums of the points that precede it in `points`. */
function accumulateDecayed(
  points: readonly DatedValue[],
  decayDays: number,
): { total: number; weight: number }[] {
  let sums = { total: 0, weight: 0 };
  return points.map(({ date }, index) => {
    const previous = points[index - 1];
    if (previous === undefined) return sums;
    const decay = Math.exp(-Math.abs(countDaysBetween(previous.date, date)) / decayDays);
    sums = { total: (sums.total + previous.value) * decay, weight: (sums.weight + 1) * decay };
    return sums;
  });
}

/**
 * Replaces each value with the mean of all values, weighted by `exp(-distance / decayDays)`. The
 * distance is in days, so uneven logging does not distort the line, and the line does not lag.
 */
export function smoothValues(points: readonly DatedValue[], decayDays: number): DatedValue[] {
  const earlierSums = accumulateDecayed(points, decayDays);
  const laterSums = accumulateDecayed([...points].reverse(), decayDays).reverse();
  return points.map(({ date, value }, index) => {
    const [earlier, later] = [earlierSums[index], laterSums[index]];
    const total = value + (earlier?.total ?? 0) + (later?.total ?? 0);
    return { date, value: total / (1 + (earlier?.weight ?? 0) + (later?.weight ?? 0)) };
  });
}

/** Returns the mean of each 7 days from the first point on, dated with the first of the 7. */
export function averageByWeek(points: readonly DatedValue[]): DatedValue[] {
  const startDate = points[0]?.date;
  if (startDate === undefined) return [];
  const pointsByWeek = groupBy(points, ({ date }) =>
    Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK),
  );
  return Object.entries(pointsByWeek).map(([weekIndex, weekPoints]) => ({
    date: addDays(startDate, Number(weekIndex) * DAYS_PER_WEEK),
    value: meanBy(weekPoints, ({ value }) => value),
  }));
}
