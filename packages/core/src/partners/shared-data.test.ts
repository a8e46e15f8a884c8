import { describe, expect, it } from 'vitest';
import {
  buildPause,
  buildPeriod,
  buildProfile,
  buildSymptomEntry,
} from '../../../../test/factories';
import { buildSharedData, type OwnerRecords } from './shared-data';

function buildRecords(overrides: Partial<OwnerRecords>): OwnerRecords {
  const emptyRecords = { periods: [], pauses: [], symptomEntries: [] };
  return { ...emptyRecords, profile: buildProfile(), today: '2026-06-15', ...overrides };
}

function buildPeriods(startDates: string[]) {
  return startDates.map((startDate) => buildPeriod({ startDate }));
}

it('shares the four latest periods, newest first', () => {
  const startDates = ['2026-02-01', '2026-06-01', '2026-03-01', '2026-04-01', '2026-05-01'];

  const data = buildSharedData(buildRecords({ periods: buildPeriods(startDates) }), [
    'periodDates',
  ]);

  expect(data.periodDates).toEqual([
    { startDate: '2026-06-01', endDate: null },
    { startDate: '2026-05-01', endDate: null },
    { startDate: '2026-04-01', endDate: null },
    { startDate: '2026-03-01', endDate: null },
  ]);
});

it.each([
  { state: 'no period', overrides: {} },
  {
    state: 'a pregnancy',
    overrides: {
      periods: buildPeriods(['2026-06-01']),
      pauses: [buildPause({ reason: 'pregnancy', startDate: '2026-06-10' })],
    },
  },
  {
    state: 'a cycle that is longer than usual',
    overrides: { periods: buildPeriods(['2026-02-01', '2026-03-01', '2026-03-29']) },
  },
])('gives no date, phase or reason with $state', ({ overrides }) => {
  const data = buildSharedData(buildRecords(overrides), ['nextPeriod', 'phase']);

  expect(data).toEqual({ nextPeriod: null, phase: 'unknown' });
});

describe('symptoms', () => {
  it('cover today and the six days before it', () => {
    const symptomEntries = [
      buildSymptomEntry({ symptomKey: 'acne', localDate: '2026-06-08' }),
      buildSymptomEntry({ symptomKey: 'cramps', localDate: '2026-06-09' }),
      buildSymptomEntry({ symptomKey: 'custom:Chin hair', localDate: '2026-06-15' }),
    ];

    const data = buildSharedData(buildRecords({ symptomEntries }), ['symptoms']);

    expect(data.symptoms?.map((symptom) => symptom.name)).toEqual(['Chin hair', 'Cramps']);
  });

  it('appear once each, at their highest severity', () => {
    const symptomEntries = [2, 4, 1].map((severity) => buildSymptomEntry({ severity }));

    const data = buildSharedData(buildRecords({ symptomEntries }), ['symptoms']);

    expect(data.symptoms).toEqual([{ name: 'Fatigue', severity: 4 }]);
  });
});
