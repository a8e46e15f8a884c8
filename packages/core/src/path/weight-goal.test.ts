import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPause } from '../../../../test/factories';
import { countDaysBetween } from '../time/calendar-date';
import { createBodyFormSchema } from './body-form';
import { listMilestones } from './goal-aim';
import { getTargetWeightKg, isWeightTopicAllowed } from './weight-goal';

const TOLERANCE = 1e-9;
const BODY = { ageYears: 30, heightCm: 165, weightKg: 80 };

describe('getTargetWeightKg', () => {
  it.each([
    ['0.5 kg a week', {}, 12, 74],
    ['10 % in all', {}, 24, 72],
    ['a BMI of 18.5', { weightKg: 53 }, 12, 50.4],
  ])('stops at %s', (_limit, overrides, weekCount, expectedKg) => {
    expect(getTargetWeightKg({ ...BODY, ...overrides }, weekCount, 'steady')).toBe(expectedKg);
  });

  it('plans half of the limit at the gentle pace', () => {
    expect(getTargetWeightKg(BODY, 12, 'gentle')).toBe(77);
  });

  it.each([
    ['under 18', { ageYears: 17 }],
    ['under a BMI of 18.5', { weightKg: 48 }],
  ])('offers no goal %s', (_reason, overrides) => {
    expect(getTargetWeightKg({ ...BODY, ...overrides }, 12, 'gentle')).toBeNull();
  });

  it('keeps every milestone of every goal within every limit', () => {
    const bodyArbitrary = fc.record({
      ageYears: fc.integer({ min: 10, max: 100 }),
      heightCm: fc.integer({ min: 100, max: 230 }),
      weightKg: fc.integer({ min: 2500, max: 35_000 }).map((hundredths) => hundredths / 100),
    });
    const weekCountArbitrary = fc.integer({ min: 8, max: 24 });
    const paceArbitrary = fc.constantFrom('gentle' as const, 'steady' as const);
    const property = fc.property(
      bodyArbitrary,
      weekCountArbitrary,
      paceArbitrary,
      (body, weekCount, pace) => {
        const targetValue = getTargetWeightKg(body, weekCount, pace);
        fc.pre(targetValue !== null);
        const startDate = '2026-06-15';

        const milestones = listMilestones(
          { goal: 'weight', startDate, startValue: body.weightKg, targetValue },
          weekCount,
        );

        expect(body.ageYears).toBeGreaterThanOrEqual(18);
        for (const { date, value } of milestones) {
          const lossKg = body.weightKg - value - TOLERANCE;
          expect(lossKg).toBeLessThanOrEqual((0.5 * countDaysBetween(startDate, date)) / 7);
          expect(lossKg).toBeLessThanOrEqual(0.1 * body.weightKg);
          expect(value / (body.heightCm / 100) ** 2 + TOLERANCE).toBeGreaterThanOrEqual(18.5);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('isWeightTopicAllowed', () => {
  const conditions = {
    hideWeight: false,
    hasFoodConcern: false,
    pauses: [],
    dateRange: { startDate: '2026-06-01', endDate: '2026-06-15' },
  };

  it.each([
    { hideWeight: true },
    { hasFoodConcern: true },
    { pauses: [buildPause({ reason: 'pregnancy', startDate: '2026-06-15' })] },
    { pauses: [buildPause({ reason: 'breastfeeding', startDate: '2026-01-01' })] },
    {
      pauses: [buildPause({ reason: 'pregnancy', startDate: '2026-06-02', endDate: '2026-06-10' })],
    },
  ])('is false with %j', (overrides) => {
    expect(isWeightTopicAllowed({ ...conditions, ...overrides })).toBe(false);
  });

  it.each([
    buildPause({ reason: 'hormonal_contraception', startDate: '2026-01-01' }),
    buildPause({ reason: 'pregnancy', startDate: '2025-01-01', endDate: '2025-10-01' }),
  ])('is true with a $reason pause that ends on $endDate', (pause) => {
    expect(isWeightTopicAllowed({ ...conditions, pauses: [pause] })).toBe(true);
  });
});

describe('createBodyFormSchema', () => {
  it('converts feet and inches', () => {
    const values = { age: '30', height: '5', heightInches: '5', weight: '176' };

    expect(createBodyFormSchema('lb').parse(values).heightCm).toBeCloseTo(165.1);
  });

  it('refuses a height typed in metres', () => {
    const values = { age: '30', height: '1,65', heightInches: '', weight: '80' };

    const { error } = createBodyFormSchema('kg').safeParse(values);

    expect(error?.issues[0]?.message).toBe('Enter a height between 100 and 230 cm');
  });
});
