import { describe, expect, it } from 'vitest';
import {
  buildNoSymptomsEntry,
  buildPeriod,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../../../test/factories';
import { buildPathPlan } from '../../../../test/path-factories';
import type { LogEntry } from '../logs';
import { summariseDays } from '../patterns';
import { getTargetCycleLengthDays, getTargetSymptomScore, listMilestones } from './goal-aim';
import { getBaselineSymptomScore, listActualValues } from './goal-values';

// Plans start on 15 June 2026.
const NO_CYCLES = { periods: [], pauses: [], today: '2026-07-10' };

function summariseEntries(logEntries: LogEntry[]) {
  return summariseDays({ logEntries, meals: [], healthSamples: [] }, []);
}

describe('targets', () => {
  it.each([
    [50, 44],
    [37, 35],
    [29, 29],
    [18, 20],
  ])('moves a cycle of %i days to %i in 12 weeks', (startDays, expectedDays) => {
    expect(getTargetCycleLengthDays(startDays, 12)).toBe(expectedDays);
  });

  it.each([
    [12, 2.8],
    [24, 2.4],
  ])('lowers a symptom score of 4 in %i weeks to %d', (weekCount, expectedScore) => {
    expect(getTargetSymptomScore(4, weekCount)).toBe(expectedScore);
  });

  it('has a milestone after each quarter of the plan', () => {
    const milestones = listMilestones(buildPathPlan({ startValue: 80, targetValue: 74 }), 12);

    expect(milestones).toEqual([
      { date: '2026-06-15', value: 80 },
      { date: '2026-07-06', value: 78.5 },
      { date: '2026-07-27', value: 77 },
      { date: '2026-08-17', value: 75.5 },
      { date: '2026-09-07', value: 74 },
    ]);
  });
});

describe('measured values', () => {
  it('average the highest related severity over the observed days of each week', () => {
    const days = summariseEntries([
      buildSymptomEntry({ localDate: '2026-06-15', symptomKey: 'fatigue', severity: 2 }),
      buildSymptomEntry({ localDate: '2026-06-15', symptomKey: 'brain_fog', severity: 3 }),
      buildSymptomEntry({ localDate: '2026-06-17', symptomKey: 'acne', severity: 5 }),
      buildNoSymptomsEntry({ localDate: '2026-06-20' }),
      buildWeightEntry({ localDate: '2026-06-21' }),
      buildSymptomEntry({ localDate: '2026-06-30', symptomKey: 'fatigue', severity: 4 }),
    ]);

    expect(listActualValues(buildPathPlan({ goal: 'energy' }), days, NO_CYCLES)).toEqual([
      { date: '2026-06-21', value: 1 },
      { date: '2026-07-05', value: 4 },
    ]);
  });

  it.each([
    [['2026-07-06', '2026-07-07'], []],
    [['2026-07-06', '2026-07-07', '2026-07-09'], [{ date: '2026-07-10', value: 2 }]],
  ])('of a current week observed on %j are %j', (dates, expectedValues) => {
    const days = summariseEntries(
      dates.map((localDate) => buildSymptomEntry({ localDate, severity: 2 })),
    );

    expect(listActualValues(buildPathPlan({ goal: 'energy' }), days, NO_CYCLES)).toEqual(
      expectedValues,
    );
  });

  it('include cycles over 90 days in the mean cycle length', () => {
    const periods = ['2026-01-31', '2026-03-12', '2026-06-20'].map((startDate) =>
      buildPeriod({ startDate }),
    );

    const values = listActualValues(buildPathPlan({ goal: 'fertility' }), [], {
      ...NO_CYCLES,
      periods,
    });

    expect(values).toEqual([{ date: '2026-06-20', value: 70 }]);
  });

  it('leave out weights from before the plan', () => {
    const days = summariseEntries([
      buildWeightEntry({ localDate: '2026-06-14', weightKg: 81 }),
      buildWeightEntry({ localDate: '2026-06-16', weightKg: 80 }),
    ]);

    expect(listActualValues(buildPathPlan({ goal: 'weight' }), days, NO_CYCLES)).toEqual([
      { date: '2026-06-16', value: 80 },
    ]);
  });

  it('give no baseline from days without the related symptoms', () => {
    const dates = ['2026-06-01', '2026-06-02', '2026-06-03', '2026-06-04', '2026-06-05'];
    const days = summariseEntries(dates.map((localDate) => buildNoSymptomsEntry({ localDate })));

    expect(getBaselineSymptomScore(days, 'energy')).toBeNull();
  });

  it('give no baseline from one observed day', () => {
    const days = summariseEntries([buildSymptomEntry({ symptomKey: 'fatigue' })]);

    expect(getBaselineSymptomScore(days, 'energy')).toBeNull();
  });
});
