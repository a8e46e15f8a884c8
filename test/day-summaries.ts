import { addDays, type DaySummary } from '@pcos/core';
import { range } from 'es-toolkit';

/** Builds consecutive days from 1 January 2026, by default observed and without a symptom. */
export function buildDays(
  dayCount: number,
  getOverrides: (index: number) => Partial<DaySummary>,
): DaySummary[] {
  return range(dayCount).map((index) => ({
    date: addDays('2026-01-01', index),
    phase: 'unknown',
    severities: new Map(),
    metrics: {},
    supplementNames: [],
    ...getOverrides(index),
  }));
}

/** Returns the severities of a day that has fatigue or no symptom. */
export function buildFatigue(isPresent: boolean): DaySummary['severities'] {
  return new Map(isPresent ? [['fatigue', 3]] : []);
}
