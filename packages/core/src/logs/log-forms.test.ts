import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { buildSymptomEntry } from '../../../../test/factories';
import {
  createSymptomFormSchema,
  createVolumeTextSchema,
  createWeightTextSchema,
  movementFormSchema,
} from './log-forms';

function getMessage(schema: z.ZodType, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('weight', () => {
  it.each([
    ['70,5', 'kg', 70.5],
    ['25', 'kg', 25],
    ['350', 'kg', 350],
    ['400', 'lb', 181.436948],
  ] as const)('reads %s %s as %d kg', (text, unit, expected) => {
    expect(createWeightTextSchema(unit).parse(text)).toBeCloseTo(expected, 6);
  });

  it.each([
    ['400', 'kg', 'Enter a weight between 25 and 350 kg'],
    ['24.99', 'kg', 'Enter a weight between 25 and 350 kg'],
    ['heavy', 'kg', 'Enter a weight between 25 and 350 kg'],
    ['55', 'lb', 'Enter a weight between 56 and 771 lb'],
    ['772', 'lb', 'Enter a weight between 56 and 771 lb'],
    ['70.1234', 'kg', 'Use up to 2 decimal places'],
  ] as const)('rejects %s %s', (text, unit, expected) => {
    expect(getMessage(createWeightTextSchema(unit), text)).toBe(expected);
  });
});

describe('water', () => {
  it('accepts the volume that reaches the daily limit', () => {
    expect(createVolumeTextSchema('ml', [{ volumeMl: 9750 }]).parse('250')).toBe(250);
  });

  it.each([
    ['251', 'ml', 'You can log up to 10 litres of water a day'],
    ['9', 'fl_oz', 'You can log up to 338 fl oz of water a day'],
    ['0', 'ml', 'Enter an amount above 0'],
    ['1,000', 'ml', 'Enter a plain number, like 1000'],
  ] as const)('rejects %s %s after 9,750 ml', (text, unit, expected) => {
    expect(getMessage(createVolumeTextSchema(unit, [{ volumeMl: 9750 }]), text)).toBe(expected);
  });
});

describe('movement', () => {
  it.each([
    ['1', 1],
    ['600', 600],
  ])('accepts %s minutes', (durationMinutes, expected) => {
    const movement = movementFormSchema.parse({ name: 'Yoga', durationMinutes });

    expect(movement.durationMinutes).toBe(expected);
  });

  it.each(['', '0', '601', '1.5'])('rejects "%s" minutes', (durationMinutes) => {
    expect(getMessage(movementFormSchema, { name: 'Yoga', durationMinutes })).toBe(
      'Enter whole minutes between 1 and 600',
    );
  });
});

describe('symptoms', () => {
  it('rejects an empty selection', () => {
    const values = { symptoms: [], hasNoSymptoms: false };

    expect(getMessage(createSymptomFormSchema([]), values)).toBe('Choose a symptom');
  });

  it.each([0, 6])('rejects severity %d', (severity) => {
    const values = { symptoms: [{ symptomKey: 'acne', severity }], hasNoSymptoms: false };

    expect(createSymptomFormSchema([]).safeParse(values).success).toBe(false);
  });

  it('rejects "No symptoms" on a date that has a symptom', () => {
    const schema = createSymptomFormSchema([buildSymptomEntry()]);

    expect(getMessage(schema, { symptoms: [], hasNoSymptoms: true })).toMatch(
      /^This day already has a symptom/,
    );
  });
});
