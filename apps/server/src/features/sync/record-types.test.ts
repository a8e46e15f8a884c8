import { writableRecordTypeSchema } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as factories from '../../../../../test/factories';
import { RECORD_BUILDERS as BUILDERS } from '../../../../../test/record-builders';
import { setUpTestDatabase, signInTestUser, startTestServer } from '../../../../../test/server';
import { meals } from '../../database/schema';
import { RECORD_TABLES } from '../records';

const { buildDeleteMutation, buildMeal, buildMealItem, buildSaveMutation } = factories;
const testDatabase = setUpTestDatabase();

describe.each(writableRecordTypeSchema.options)('a %s', (recordType) => {
  it('is pulled exactly as it was saved', async () => {
    const user = await signInTestUser(await startTestServer(testDatabase));
    const payload = BUILDERS[recordType]({ id: user.userId });

    await user.pushMutation(buildSaveMutation(recordType, payload));

    expect(await user.pullRecords()).toEqual([
      { recordType, recordId: payload.id, editedAt: factories.DEFAULT_TIME, version: 1, payload },
    ]);
  });

  it('leaves a tombstone and no row when it is deleted', async () => {
    const server = await startTestServer(testDatabase);
    const user = await signInTestUser(server);
    const payload = BUILDERS[recordType]({ id: user.userId });
    const { table } = RECORD_TABLES[recordType];
    await user.pushMutation(buildSaveMutation(recordType, payload));

    await user.pushMutation(buildDeleteMutation(recordType, payload.id));

    expect(await user.pullRecords()).toMatchObject([{ version: 2, payload: null }]);
    expect(await server.database.executor.$count(table, eq(table.userId, user.userId))).toBe(0);
  });
});

it.each([
  factories.buildNoSymptomsEntry(),
  factories.buildWeightEntry({ weightKg: 155.4 * 0.45359237 }),
  factories.buildWaterEntry({ volumeMl: 8 * 29.5735295625, utcOffsetMinutes: -480 }),
  factories.buildSupplementEntry({ supplementId: crypto.randomUUID(), timeOfDay: 'evening' }),
  factories.buildMovementEntry({ note: '<b>"Hills"</b> \\ \'; 🚲', loggedAt: 1_700_000_000_123 }),
])('keeps every value of a $type entry', async (entry) => {
  const user = await signInTestUser(await startTestServer(testDatabase));

  await user.pushMutation(buildSaveMutation('logEntry', entry));

  expect((await user.pullRecords())[0]?.payload).toEqual(entry);
});

it("computes and stores a meal's totals and score", async () => {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const lentils = buildMealItem({ calories: 190, carbsG: 30, proteinG: 12, fatG: 1, fibreG: 9 });
  const meal = buildMeal({ items: [buildMealItem(), lentils] });

  await user.pushMutation(buildSaveMutation('meal', meal, { payload: { ...meal, score: 100 } }));

  const [row] = await server.database.executor.select().from(meals).where(eq(meals.id, meal.id));
  expect(row).toMatchObject({
    calories: 500,
    proteinG: 46,
    score: 90,
    scoreReasons: ['high_fibre', 'high_protein', 'low_carb_share'],
  });
});
