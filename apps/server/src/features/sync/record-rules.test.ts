import type { Mutation, Period } from '@pcos/core';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildCustomSymptom,
  buildDeleteMutation,
  buildMeal,
  buildPeriod,
  buildProfile,
  buildSaveMutation,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../../../test/factories';
import {
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
} from '../../../../../test/server';

const HOUR_MS = 60 * 60 * 1000;
const testDatabase = setUpTestDatabase();

/** Sends `mutations` as a new user, and returns each one's rejection reason or status. */
async function pushAsNewUser(...mutations: Mutation[]): Promise<string[]> {
  const user = await signInTestUser(await startTestServer(testDatabase));
  const { outcomes } = await user.syncRecords(mutations);
  return outcomes.map((outcome) => outcome.rejectionReason ?? outcome.status);
}

function buildPeriodSave(overrides: Partial<Period>): Mutation {
  return buildSaveMutation('period', buildPeriod(overrides));
}

function buildWaterSave(volumeMl: number, localDate = '2026-06-15'): Mutation {
  return buildSaveMutation('logEntry', buildWaterEntry({ volumeMl, localDate }));
}

describe('an invalid payload', () => {
  it.each([
    ['a weight of 400 kg', buildSaveMutation('logEntry', buildWeightEntry({ weightKg: 400 }))],
    ['a NUL in a note', buildSaveMutation('logEntry', buildWeightEntry({ note: 'a\0b' }))],
    [
      "another record's ID",
      buildSaveMutation('meal', buildMeal(), { recordId: crypto.randomUUID() }),
    ],
    [
      'an upper-case ID',
      buildSaveMutation('meal', buildMeal({ id: 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA' })),
    ],
    ["a profile ID that is not the user's", buildSaveMutation('profile', buildProfile())],
  ])('with %s is rejected without blocking the next mutation', async (_name, mutation) => {
    const results = await pushAsNewUser(mutation, buildWaterSave(250));

    expect(results).toEqual(['invalid_payload', 'applied']);
  });

  it('is answered with the stored record', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const entry = buildWeightEntry();
    const { cursor } = await user.syncRecords([buildSaveMutation('logEntry', entry)]);

    const invalidEdit = buildSaveMutation('logEntry', { ...entry, weightKg: 400 });
    const { outcomes } = await user.syncRecords([invalidEdit], cursor);

    expect(outcomes).toMatchObject([{ status: 'rejected', record: { payload: entry } }]);
  });

  it('that only PostgreSQL refuses is rejected, and logged without its values', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    await server.database.executor.execute(
      sql`alter table custom_symptoms add constraint short_name check (length(name) < 5)`,
    );
    const mutation = buildSaveMutation('customSymptom', buildCustomSymptom({ name: 'Chin hair' }));

    const { outcomes } = await user.syncRecords([mutation, buildWaterSave(250)]);

    expect(outcomes).toMatchObject([
      { rejectionReason: 'invalid_payload', record: null },
      { status: 'applied', record: { version: 1 } },
    ]);
    expect(server.logLines.join()).toContain('short_name');
    expect(server.logLines.join()).not.toContain('Chin hair');
  });
});

describe('the future rule', () => {
  it.each([
    { aheadMs: 24 * HOUR_MS, expected: 'applied' },
    { aheadMs: 24 * HOUR_MS + 1, expected: 'future_date' },
  ])('gives $expected for entries $aheadMs ms ahead', async ({ aheadMs, expected }) => {
    const loggedAt = SERVER_START_TIME + aheadMs;

    const results = await pushAsNewUser(
      buildSaveMutation('logEntry', buildWeightEntry({ loggedAt })),
      buildSaveMutation('meal', buildMeal({ loggedAt })),
    );

    expect(results).toEqual([expected, expected]);
  });

  // The server's time is 13:00 UTC on 15 June, so in 24 hours it is 17 June in the earliest zone.
  it.each([
    { dates: { startDate: '2026-06-17' }, expected: 'applied' },
    { dates: { startDate: '2026-06-18' }, expected: 'future_date' },
    { dates: { startDate: '2026-06-14', endDate: '2026-06-18' }, expected: 'future_date' },
  ])('gives $expected for a period with $dates', async ({ dates, expected }) => {
    expect(await pushAsNewUser(buildPeriodSave(dates))).toEqual([expected]);
  });

  it.each([
    { edit: { note: 'After breakfast' }, expected: 'applied' },
    { edit: { loggedAt: SERVER_START_TIME + 1 }, expected: 'rejected' },
  ])('judges a stored future entry again only if its time changes: $edit', async (row) => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const entry = buildWeightEntry({ loggedAt: SERVER_START_TIME });
    await user.pushMutation(buildSaveMutation('logEntry', entry));
    server.clock.advanceTime(-48 * HOUR_MS);

    const outcome = await user.pushMutation(
      buildSaveMutation('logEntry', { ...entry, ...row.edit }),
    );

    expect(outcome.status).toBe(row.expected);
  });
});

describe('the period overlap rule', () => {
  it.each([
    { endDate: '2026-05-05', nextStartDate: '2026-05-05', expected: 'period_overlap' },
    { endDate: '2026-05-05', nextStartDate: '2026-05-06', expected: 'applied' },
    { endDate: null, nextStartDate: '2026-05-01', expected: 'period_overlap' },
    { endDate: null, nextStartDate: '2026-05-02', expected: 'applied' },
  ])(
    'gives $expected for a start on $nextStartDate after a period from 1 May to $endDate',
    async ({ endDate, nextStartDate, expected }) => {
      const results = await pushAsNewUser(
        buildPeriodSave({ startDate: '2026-05-01', endDate }),
        buildPeriodSave({ startDate: nextStartDate }),
      );

      expect(results).toEqual(['applied', expected]);
    },
  );

  it('frees the dates of a deleted period', async () => {
    const firstSave = buildPeriodSave({});
    const deletion = buildDeleteMutation('period', firstSave.recordId);

    const results = await pushAsNewUser(firstSave, deletion, buildPeriodSave({}));

    expect(results).toEqual(['applied', 'applied', 'applied']);
  });

  it('keeps a replayed mutation rejected after the overlap has gone', async () => {
    const [firstSave, secondSave] = [buildPeriodSave({}), buildPeriodSave({})];
    const deletion = buildDeleteMutation('period', firstSave.recordId);

    const results = await pushAsNewUser(firstSave, secondSave, deletion, secondSave);

    expect(results).toEqual(['applied', 'period_overlap', 'applied', 'period_overlap']);
  });
});

describe('the water limit', () => {
  it('allows exactly 10,000 ml on one date', async () => {
    const results = await pushAsNewUser(
      buildWaterSave(9750),
      buildWaterSave(250),
      buildWaterSave(1),
    );

    expect(results).toEqual(['applied', 'applied', 'water_limit']);
  });

  it('counts each local date separately', async () => {
    const results = await pushAsNewUser(buildWaterSave(9000), buildWaterSave(9000, '2026-06-14'));

    expect(results).toEqual(['applied', 'applied']);
  });

  it('does not count an edited entry twice', async () => {
    const entry = buildWaterEntry({ volumeMl: 9000 });

    const results = await pushAsNewUser(
      buildSaveMutation('logEntry', entry),
      buildSaveMutation('logEntry', { ...entry, volumeMl: 9500 }),
    );

    expect(results).toEqual(['applied', 'applied']);
  });
});
