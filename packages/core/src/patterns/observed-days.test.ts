import { expect, it } from 'vitest';
import {
  buildNoSymptomsEntry,
  buildSymptomEntry,
  buildWaterEntry,
} from '../../../../test/factories';
import { countSymptomDays, listObservedDays, listSymptomFrequencies } from './observed-days';

it('observes only the days with a symptom entry or "No symptoms today"', () => {
  const days = listObservedDays([
    buildNoSymptomsEntry({ localDate: '2026-06-03' }),
    buildWaterEntry({ localDate: '2026-06-02' }),
    buildSymptomEntry({ localDate: '2026-06-01' }),
  ]);

  expect(days.map((day) => day.date)).toEqual(['2026-06-01', '2026-06-03']);
});

it('keeps the highest severity of a symptom that is logged twice in a day', () => {
  const entries = [buildSymptomEntry({ severity: 4 }), buildSymptomEntry({ severity: 2 })];

  expect(listObservedDays(entries)[0]?.severities).toEqual(new Map([['fatigue', 4]]));
});

it('counts a symptom on a day that also has "No symptoms today"', () => {
  const days = listObservedDays([buildSymptomEntry(), buildNoSymptomsEntry()]);

  expect(countSymptomDays(days)).toEqual({ symptomDayCount: 1, observedDayCount: 1 });
});

it('lists built-in and custom symptoms by their number of days', () => {
  const symptomKey = 'custom:chin hair';
  const days = listObservedDays([
    buildSymptomEntry({ localDate: '2026-06-01', symptomKey: 'acne', severity: 1 }),
    buildSymptomEntry({ localDate: '2026-06-01', symptomKey, severity: 2 }),
    buildSymptomEntry({ localDate: '2026-06-02', symptomKey, severity: 5 }),
  ]);

  expect(listSymptomFrequencies(days)).toEqual([
    { symptomKey, dayCount: 2, meanSeverity: 3.5, maxSeverity: 5 },
    { symptomKey: 'acne', dayCount: 1, meanSeverity: 1, maxSeverity: 1 },
  ]);
});
