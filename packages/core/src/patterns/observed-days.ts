import { mean, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { LogEntry } from '../logs/log-entry';
import type { CalendarDate } from '../time/calendar-date';

/** A day with a symptom entry or "No symptoms today". Any other day says nothing of symptoms. */
export interface ObservedDay {
  date: CalendarDate;
  /** The day's highest severity by symptom key. Empty on a day without symptoms. */
  severities: ReadonlyMap<string, number>;
}

export interface SymptomFrequency {
  symptomKey: string;
  dayCount: number;
  /** The mean of the daily highest severities. */
  meanSeverity: number;
  maxSeverity: number;
}

/** `symptomDayCount` out of `observedDayCount`. */
export const symptomRateSchema = z.object({ symptomDayCount: z.int(), observedDayCount: z.int() });
export type SymptomRate = z.infer<typeof symptomRateSchema>;

/** Returns the observed days among `entries`, oldest first. */
export function listObservedDays(entries: readonly LogEntry[]): ObservedDay[] {
  const severitiesByDate = new Map<CalendarDate, Map<string, number>>();
  for (const entry of entries) {
    if (entry.type !== 'symptom' && entry.type !== 'no_symptoms') continue;
    const severities = severitiesByDate.get(entry.localDate) ?? new Map<string, number>();
    severitiesByDate.set(entry.localDate, severities);
    if (entry.type === 'no_symptoms') continue;
    const { symptomKey, severity } = entry;
    severities.set(symptomKey, Math.max(severity, severities.get(symptomKey) ?? 0));
  }
  const days = [...severitiesByDate].map(([date, severities]) => ({ date, severities }));
  return sortBy(days, ['date']);
}

/** Returns each symptom of `days`, the most frequent first. */
export function listSymptomFrequencies(days: readonly ObservedDay[]): SymptomFrequency[] {
  const severitiesByKey = new Map<string, number[]>();
  for (const [symptomKey, severity] of days.flatMap((day) => [...day.severities])) {
    const severities = severitiesByKey.get(symptomKey) ?? [];
    severities.push(severity);
    severitiesByKey.set(symptomKey, severities);
  }
  const frequencies = [...severitiesByKey].map(([symptomKey, severities]) => ({
    symptomKey,
    dayCount: severities.length,
    meanSeverity: mean(severities),
    maxSeverity: Math.max(...severities),
  }));
  return sortBy(frequencies, [(frequency) => -frequency.dayCount, 'symptomKey']);
}

/** Without `symptomKey`, counts the days with any symptom. */
export function countSymptomDays(days: readonly ObservedDay[], symptomKey?: string): SymptomRate {
  const symptomDays = days.filter(({ severities }) =>
    symptomKey === undefined ? severities.size > 0 : severities.has(symptomKey),
  );
  return { symptomDayCount: symptomDays.length, observedDayCount: days.length };
}

/** Returns the rate from 0 to 1, and 0 without an observed day. */
export function getSymptomShare({ symptomDayCount, observedDayCount }: SymptomRate): number {
  return observedDayCount === 0 ? 0 : symptomDayCount / observedDayCount;
}

export function sumSymptomRates(rates: readonly SymptomRate[]): SymptomRate {
  return {
    symptomDayCount: sumBy(rates, (rate) => rate.symptomDayCount),
    observedDayCount: sumBy(rates, (rate) => rate.observedDayCount),
  };
}
