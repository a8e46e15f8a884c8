import { expect, it } from 'vitest';
import * as factories from '../../../../test/factories';
import { validateReportRange } from './report-options';
import { summariseReport, type ReportRecords } from './summarise-report';

const {
  buildNoSymptomsEntry,
  buildPeriod,
  buildSupplement,
  buildSupplementEntry,
  buildSymptomEntry,
} = factories;
const RANGE = { startDate: '2026-03-18', endDate: '2026-06-15' };

function summariseRecords(overrides: Partial<ReportRecords>) {
  const emptyRecords = {
    periods: [],
    pauses: [],
    logEntries: [],
    meals: [],
    healthSamples: [],
    supplements: [],
    labResults: [],
  };
  const context = { profile: factories.buildProfile(), today: RANGE.endDate };
  return summariseReport({ ...emptyRecords, ...context, ...overrides }, RANGE);
}

function buildPeriods(startDates: string[]) {
  return startDates.map((startDate) => buildPeriod({ startDate }));
}

it('keeps a gap of 117 days that began before the range', () => {
  const summary = summariseRecords({
    periods: buildPeriods(['2025-12-01', '2026-01-10', '2026-05-07']),
  });

  expect(summary.cycles.map((cycle) => cycle.lengthDays)).toEqual([null, 117]);
});

it('counts the open cycle as the longest gap', () => {
  const summary = summariseRecords({ periods: buildPeriods(['2026-03-01', '2026-04-01']) });

  expect(summary.longestCycle).toMatchObject({ lengthDays: null, elapsedDayCount: 76 });
});

it('counts symptom days out of observed days only', () => {
  const logEntries = [
    buildSymptomEntry({ localDate: '2026-06-01' }),
    buildNoSymptomsEntry({ localDate: '2026-06-02' }),
    factories.buildWaterEntry({ localDate: '2026-06-03' }),
  ];

  expect(summariseRecords({ logEntries })).toMatchObject({
    observedDayCount: 2,
    symptoms: [{ dayCount: 1 }],
  });
});

it('lists each dose of a medicine apart, however it was spelled', () => {
  const supplements = [
    buildSupplement({ name: 'Metformin', dose: '1000 mg', timesOfDay: ['evening'] }),
  ];
  const logEntries = [
    buildSupplementEntry({ name: 'Metformin', dose: '500 mg', localDate: '2026-04-01' }),
    buildSupplementEntry({ name: 'metformin', dose: '1000mg', localDate: '2026-05-01' }),
  ];

  expect(summariseRecords({ supplements, logEntries }).medicines).toEqual([
    { name: 'Metformin', dose: '500 mg', timesOfDay: null, dates: ['2026-04-01'] },
    { name: 'Metformin', dose: '1000 mg', timesOfDay: ['evening'], dates: ['2026-05-01'] },
  ]);
});

it('leaves out a meal that the user has not confirmed', () => {
  const meals = [factories.buildMeal(), factories.buildPendingMeal()];

  expect(summariseRecords({ meals }).mealCount).toBe(1);
});

it.each([
  ['2026-06-10', false],
  ['2026-06-09', true],
  ['2025-06-16', true],
  ['2025-06-15', false],
])('accepts a range from %s to 15 June 2026: %s', (startDate, expected) => {
  expect(validateReportRange({ startDate, endDate: '2026-06-15' }) === undefined).toBe(expected);
});
