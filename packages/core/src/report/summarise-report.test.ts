import { expect, it } from 'vitest';
import {
  buildMeal,
  buildMealItem,
  buildNoSymptomsEntry,
  buildPendingMeal,
  buildPeriod,
  buildProfile,
  buildSupplement,
  buildSupplementEntry,
  buildSymptomEntry,
  buildWaterEntry,
} from '../../../../test/factories';
import { summariseReport, type ReportRecords } from './summarise-report';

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
  const context = { profile: buildProfile(), today: RANGE.endDate };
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
    buildWaterEntry({ localDate: '2026-06-03' }),
  ];

  expect(summariseRecords({ logEntries })).toMatchObject({
    observedDayCount: 2,
    symptoms: [{ dayCount: 1 }],
  });
});

it('lists each dose of a medicine apart, the current one first, however it was spelled', () => {
  const supplements = [
    buildSupplement({ name: 'Metformin', dose: '1000 mg', timesOfDay: ['evening'] }),
  ];
  const logEntries = [
    buildSupplementEntry({ name: 'Metformin', dose: '500 mg', localDate: '2026-04-01' }),
    buildSupplementEntry({ name: 'metformin', dose: '1000mg', localDate: '2026-05-01' }),
  ];

  expect(summariseRecords({ supplements, logEntries }).medicines).toEqual([
    { name: 'Metformin', dose: '1000 mg', timesOfDay: ['evening'], dates: ['2026-05-01'] },
    { name: 'Metformin', dose: '500 mg', timesOfDay: null, dates: ['2026-04-01'] },
  ]);
});

it('leaves out a meal that the user has not confirmed', () => {
  const meals = [buildMeal(), buildPendingMeal()];

  expect(summariseRecords({ meals }).mealCount).toBe(1);
});

it('averages a nutrient over meals, not over days', () => {
  const meals = [
    buildMeal({ localDate: '2026-06-01', items: [buildMealItem({ proteinG: 10 })] }),
    buildMeal({ localDate: '2026-06-01', items: [buildMealItem({ proteinG: 10 })] }),
    buildMeal({ localDate: '2026-06-02', items: [buildMealItem({ proteinG: 40 })] }),
  ];

  const { nutrientMeans } = summariseRecords({ meals });

  expect(nutrientMeans).toContainEqual({ key: 'proteinG', meanAmount: 20, mealCount: 3 });
});

it("leaves a meal with an unknown nutrient out of that nutrient's mean", () => {
  const meals = [6, null].map((fibreG) => buildMeal({ items: [buildMealItem({ fibreG })] }));

  const { nutrientMeans } = summariseRecords({ meals });

  expect(nutrientMeans).toContainEqual({ key: 'fibreG', meanAmount: 6, mealCount: 1 });
});
