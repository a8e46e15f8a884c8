import { expect, it } from 'vitest';
import {
  buildHealthSample,
  buildMeal,
  buildMealItem,
  buildMovementEntry,
  buildPeriod,
  buildProfile,
  buildWaterEntry,
  buildWeightEntry,
  DEFAULT_TIME,
} from '../../../../test/factories';
import { listCycles } from '../cycle';
import { summariseDays, type PatternRecords } from './day-summary';

const NO_RECORDS = { logEntries: [], meals: [], healthSamples: [] };

function getMetrics(records: Partial<PatternRecords>) {
  return summariseDays({ ...NO_RECORDS, ...records }, [])[0]?.metrics;
}

it('leaves what was not logged absent instead of 0', () => {
  const logEntries = [buildWaterEntry({ volumeMl: 250 }), buildWaterEntry({ volumeMl: 500 })];

  expect(summariseDays({ ...NO_RECORDS, logEntries }, [])).toEqual([
    {
      date: '2026-06-15',
      phase: 'unknown',
      severities: null,
      metrics: { waterMl: 750 },
      supplementNames: [],
    },
  ]);
});

it('ignores an unconfirmed meal', () => {
  const meals = [buildMeal({ isConfirmed: false })];

  expect(summariseDays({ ...NO_RECORDS, meals }, [])).toEqual([]);
});

it('averages a nutrient over the meals in which it is known', () => {
  const meals = [4, 8, null].map((fibreG) => buildMeal({ items: [buildMealItem({ fibreG })] }));

  expect(getMetrics({ meals })?.fibreG).toBe(6);
});

it('counts a workout that is both logged and imported once', () => {
  const metrics = getMetrics({
    logEntries: [buildMovementEntry({ durationMinutes: 30 })],
    healthSamples: [buildHealthSample({ kind: 'workout', value: 32 })],
  });

  expect(metrics?.movementMinutes).toBe(32);
});

it("takes the day's latest weight from either source", () => {
  const metrics = getMetrics({
    logEntries: [buildWeightEntry({ weightKg: 70 })],
    healthSamples: [buildHealthSample({ kind: 'weight', value: 71, loggedAt: DEFAULT_TIME + 1 })],
  });

  expect(metrics?.weightKg).toBe(71);
});

it('gives each day its cycle phase', () => {
  const periods = ['2026-05-01', '2026-06-01'].map((startDate) => buildPeriod({ startDate }));
  const cycles = listCycles({ periods, pauses: [], profile: buildProfile(), today: '2026-06-15' });
  const logEntries = ['2026-05-30', '2026-05-02', '2026-04-01'].map((localDate) =>
    buildWaterEntry({ localDate }),
  );

  const days = summariseDays({ ...NO_RECORDS, logEntries }, cycles);

  expect(days.map((day) => day.phase)).toEqual(['unknown', 'menstrual', 'luteal']);
});
