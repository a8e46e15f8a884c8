import { expect, it } from 'vitest';
import { buildDays, buildFatigue } from '../../../../test/day-summaries';
import {
  averageMealScore,
  comparePhaseRates,
  listPhaseRates,
  listWeekRates,
} from './symptom-breakdowns';

it('leaves unobserved days out of the rate of a phase', () => {
  const days = buildDays(10, (index) => ({
    phase: 'luteal',
    severities: index < 4 ? buildFatigue(index < 3) : null,
  }));

  expect(listPhaseRates(days, 'fatigue')).toEqual([
    { phase: 'luteal', symptomDayCount: 3, observedDayCount: 4 },
  ]);
});

it.each([
  { symptomDayCount: 8, observedDayCount: 10, kind: 'highest' },
  { symptomDayCount: 3, observedDayCount: 10, kind: 'similar' },
  { symptomDayCount: 4, observedDayCount: 9, kind: 'similar' },
  { symptomDayCount: 4, observedDayCount: 4, kind: 'too_few_days' },
  { symptomDayCount: 2, observedDayCount: 5, kind: 'too_few_days' },
])('compares $symptomDayCount of $observedDayCount with 4 of 20 as $kind', ({ kind, ...rate }) => {
  const comparison = comparePhaseRates([
    { phase: 'menstrual', ...rate },
    { phase: 'luteal', symptomDayCount: 4, observedDayCount: 20 },
  ]);

  expect(comparison.kind).toBe(kind);
});

it('never names the days of unknown phase as the highest', () => {
  const comparison = comparePhaseRates([
    { phase: 'menstrual', symptomDayCount: 0, observedDayCount: 10 },
    { phase: 'unknown', symptomDayCount: 18, observedDayCount: 20 },
  ]);

  expect(comparison.kind).toBe('similar');
});

it('counts weeks back from the last observed day', () => {
  const days = buildDays(12, (index) => ({
    severities: index < 9 ? buildFatigue(index < 3) : null,
  }));

  expect(listWeekRates(days, 'fatigue', 2)).toEqual([
    { startDate: '2025-12-27', endDate: '2026-01-02', symptomDayCount: 2, observedDayCount: 2 },
    { startDate: '2026-01-03', endDate: '2026-01-09', symptomDayCount: 1, observedDayCount: 7 },
  ]);
});

it('averages the meal score of symptom-free days without the unobserved ones', () => {
  const days = buildDays(3, (index) => ({
    severities: index < 2 ? buildFatigue(false) : null,
    metrics: { mealScore: 60 + 10 * index },
  }));

  const group = averageMealScore(days, 'fatigue', { minSeverity: 0, maxSeverity: 0 });

  expect(group).toEqual({ dayCount: 2, meanScore: 65 });
});
