import { expect, it } from 'vitest';
import { buildDays, buildFatigue } from '../../../../test/day-summaries';
import { computeDiscoveries } from './compute-discoveries';

it.each([0, 2])('finds nothing in %i days', (dayCount) => {
  const days = buildDays(dayCount, () => ({ severities: buildFatigue(true) }));

  expect(computeDiscoveries(days)).toEqual([]);
});

it('states facts after three days', () => {
  const days = buildDays(3, (index) => ({
    severities: buildFatigue(index > 0),
    metrics: { sleepMinutes: 400 + 20 * index },
  }));

  expect(computeDiscoveries(days)).toMatchObject([
    { kind: 'top_symptom', symptomKey: 'fatigue', rate: { symptomDayCount: 2 } },
    { kind: 'symptom_free_days', rate: { symptomDayCount: 2, observedDayCount: 3 } },
    { kind: 'average', metric: 'sleepMinutes', mean: 420, min: 400, max: 440 },
  ]);
});

it('states facts about the last 30 days', () => {
  const days = buildDays(40, () => ({}));

  expect(computeDiscoveries(days)).toMatchObject([
    { startDate: '2026-01-11', endDate: '2026-02-09' },
  ]);
});

it("leaves the last day's unfinished steps out of their average", () => {
  const days = buildDays(4, (index) => ({
    severities: null,
    metrics: { steps: index < 3 ? 8000 : 200 },
  }));

  expect(computeDiscoveries(days)).toMatchObject([{ metric: 'steps', mean: 8000, dayCount: 3 }]);
});
