import { expect, it } from 'vitest';
import { buildNoSymptomsEntry, buildSymptomEntry } from '../../../../test/factories';
import { omitContradictedCheckIns, rankSymptoms } from './symptom-usage';

it('ranks the most used symptom first, with its latest severity', () => {
  const entries = [
    buildSymptomEntry({ symptomKey: 'acne', localDate: '2026-06-14', severity: 1 }),
    buildSymptomEntry({ symptomKey: 'cramps', localDate: '2026-06-12', severity: 4 }),
    buildSymptomEntry({ symptomKey: 'cramps', localDate: '2026-06-10', severity: 2 }),
  ];

  expect(rankSymptoms(entries)).toEqual([
    { symptomKey: 'cramps', lastSeverity: 4 },
    { symptomKey: 'acne', lastSeverity: 1 },
  ]);
});

it('omits "No symptoms" only from a date that has a symptom', () => {
  const symptom = buildSymptomEntry({ localDate: '2026-06-14' });
  const contradictedCheckIn = buildNoSymptomsEntry({ localDate: '2026-06-14' });
  const checkIn = buildNoSymptomsEntry({ localDate: '2026-06-13' });

  expect(omitContradictedCheckIns([symptom, contradictedCheckIn, checkIn])).toEqual([
    symptom,
    checkIn,
  ]);
});
