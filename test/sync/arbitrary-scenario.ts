import { addDays, type Clock } from '@pcos/core';
import { createDeletion, createSave, type RecordWrite } from '@pcos/mobile/src/sync/record-write';
import fc from 'fast-check';
import { buildMeal, buildPeriod, buildSupplement, buildWaterEntry } from '../factories';

export const PHONE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** Few IDs and dates, so that phones often edit the same record or enter overlapping periods. */
const RECORD_COUNT_PER_TYPE = 3;
const PERIOD_DATE_COUNT = 12;

/** An edit, which becomes a write at the time of the phone that makes it. */
export type Edit =
  | { kind: 'period'; index: number; startDay: number; lengthDays: number | null }
  | { kind: 'water'; index: number; volumeMl: number }
  | { kind: 'meal'; index: number; note: string }
  | { kind: 'supplement'; index: number; dose: string }
  | { kind: 'deletion'; index: number; recordType: 'period' | 'logEntry' | 'meal' | 'supplement' };

/** `delayed` times out on the phone and reaches the server at a later `deliver` step. */
export type Delivery = 'delivered' | 'request_lost' | 'response_lost' | 'repeated' | 'delayed';

export type Step =
  | { kind: 'edit'; phoneIndex: number; edit: Edit }
  /** `editInFlight` is made while the phone waits for the response. */
  | { kind: 'sync'; phoneIndex: number; delivery: Delivery; editInFlight: Edit | null }
  | { kind: 'deliver'; requestIndex: number }
  | { kind: 'restart'; phoneIndex: number };

export interface Scenario {
  clockOffsetsMs: number[];
  steps: Step[];
}

const index = fc.nat(RECORD_COUNT_PER_TYPE - 1);
const phoneIndex = fc.nat(PHONE_COUNT - 1);
const text = fc.constantFrom('a', 'b', 'c');

const arbitraryEdit: fc.Arbitrary<Edit> = fc.oneof(
  fc.record({
    kind: fc.constant('period'),
    index,
    startDay: fc.nat(PERIOD_DATE_COUNT),
    lengthDays: fc.option(fc.nat(8)),
  }),
  fc.record({ kind: fc.constant('water'), index, volumeMl: fc.constantFrom(250, 6000) }),
  fc.record({ kind: fc.constant('meal'), index, note: text }),
  fc.record({ kind: fc.constant('supplement'), index, dose: text }),
  fc.record({
    kind: fc.constant('deletion'),
    index,
    recordType: fc.constantFrom('period', 'logEntry', 'meal', 'supplement'),
  }),
);

const arbitraryStep: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ kind: fc.constant('edit'), phoneIndex, edit: arbitraryEdit }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      phoneIndex,
      delivery: fc.constantFrom(
        'delivered',
        'request_lost',
        'response_lost',
        'repeated',
        'delayed',
      ),
      editInFlight: fc.option(arbitraryEdit, { freq: 2 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('deliver'), requestIndex: fc.nat(5) }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart'), phoneIndex }) },
);

export const arbitraryScenario: fc.Arbitrary<Scenario> = fc.record({
  clockOffsetsMs: fc.array(
    fc.oneof(fc.constant(0), fc.integer({ min: -YEAR_MS / 2, max: YEAR_MS / 2 })),
    { minLength: PHONE_COUNT, maxLength: PHONE_COUNT },
  ),
  steps: fc.array(arbitraryStep, { minLength: 15, maxLength: 50, size: 'max' }),
});

export function createWrite(edit: Edit, clock: Clock): RecordWrite {
  const id = `00000000-0000-4000-8000-00000000000${edit.index}`;
  const loggedAt = clock.getTime();
  switch (edit.kind) {
    case 'period': {
      const startDate = addDays('2026-05-01', edit.startDay);
      const endDate = edit.lengthDays === null ? null : addDays(startDate, edit.lengthDays);
      return createSave('period', buildPeriod({ id, startDate, endDate }));
    }
    case 'water':
      return createSave('logEntry', buildWaterEntry({ id, loggedAt, volumeMl: edit.volumeMl }));
    case 'meal':
      return createSave('meal', buildMeal({ id, loggedAt, note: edit.note }));
    case 'supplement':
      return createSave('supplement', buildSupplement({ id, dose: edit.dose }));
    case 'deletion':
      return createDeletion(edit.recordType, id);
  }
}
