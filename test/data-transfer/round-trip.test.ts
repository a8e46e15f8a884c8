import {
  addDays,
  createEntryTime,
  isWritten,
  nameSchema,
  noteSchema,
  writableRecordTypeSchema,
} from '@pcos/core';
import { listRecords } from '@pcos/mobile/src/storage/record-queries';
import { createDeletion, createSave } from '@pcos/mobile/src/sync/record-write';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import * as factories from '../factories';
import { RECORD_BUILDERS } from '../record-builders';
import {
  downloadPhoto,
  photographMeal,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../server';
import { createInvite, signInOwner } from '../server/partners';
import { exportZip, importZip, openPhone, waitForSync } from './transfer-phone';

const { buildMeal, buildSaveMutation, buildSymptomEntry, DEFAULT_TIME } = factories;
const testDatabase = setUpTestDatabase();

const arbitraryText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.constantFrom('=1+1', '"a",\r\nb', '007'),
);
const arbitraryFields = fc.record({
  recordType: fc.constantFrom(...writableRecordTypeSchema.exclude(['profile']).options),
  name: arbitraryText.filter((text) => nameSchema.safeParse(text).success),
  note: arbitraryText.filter((text) => noteSchema.safeParse(text).success),
  value: fc.double({ min: 25, max: 350, noNaN: true }),
  loggedAt: fc.integer({ min: 0, max: DEFAULT_TIME }),
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  dayCount: fc.option(fc.integer({ min: 0, max: 2 })),
});

/** Each schema drops the generated fields that its type lacks. Periods start three days apart. */
const arbitraryWrites = fc.array(arbitraryFields, { maxLength: 40, size: 'max' }).map((records) =>
  records.map(({ recordType, name, note, value, dayCount, ...time }, index) => {
    const startDate = addDays('2025-01-01', index * 3);
    const fields = {
      ...createEntryTime(time.loggedAt, time.utcOffsetMinutes),
      name,
      note,
      portionG: value,
      startValue: value,
      items: [factories.buildMealItem({ name, proteinG: value })],
      startDate,
      endDate: dayCount === null ? null : addDays(startDate, dayCount),
    };
    const record = RECORD_BUILDERS[recordType]({ id: crypto.randomUUID() });
    return createSave(recordType, { ...record, ...fields });
  }),
);

async function signInPhone(server: TestServer) {
  const user = await signInTestUser(server);
  return { user, account: await openPhone(server, user) };
}

async function pullPayloads(user: TestUser) {
  const records = (await user.pullRecords()).map(({ recordType, recordId, payload }) => {
    const id = recordId === user.userId ? 'user' : recordId;
    return { id, recordType, payload: payload && { ...payload, id } };
  });
  return sortBy(records, ['id']);
}

it('gives a new account equal records, and a second import adds nothing', async () => {
  const server = await startTestServer(testDatabase);
  await fc.assert(
    fc.asyncProperty(arbitraryWrites, async (writes) => {
      const [source, target] = [await signInPhone(server), await signInPhone(server)];
      const profile = factories.buildProfile({ id: source.user.userId, hideWeight: true });
      await source.account.writeRecords([createSave('profile', profile), ...writes]);
      const zip = await exportZip(source.account);

      await importZip(target.account, zip);
      await Promise.all([waitForSync(source.account), waitForSync(target.account)]);

      const payloads = await pullPayloads(target.user);
      expect(payloads).toHaveLength(writes.length + 1);
      expect(payloads).toEqual(await pullPayloads(source.user));
      expect((await importZip(target.account, zip)).filter(isWritten)).toEqual([]);
    }),
    { seed: 1, numRuns: 15 },
  );
});

it('brings a photo that only the server held to the new account', async () => {
  const server = await startTestServer(testDatabase);
  const [source, target] = [await signInPhone(server), await signInPhone(server)];
  const meal = await photographMeal(source.user);

  await importZip(target.account, await exportZip(source.account));
  await waitForSync(target.account);

  const { rawPayload } = await downloadPhoto(source.user, meal.id);
  expect(await target.account.photoFiles.read(meal.id)).toEqual(new Uint8Array(rawPayload));
  expect((await downloadPhoto(target.user, meal.id)).statusCode).toBe(200);
});

it('imports a photo whose bytes contain zip signatures', async () => {
  const server = await startTestServer(testDatabase);
  const [source, target] = [await signInPhone(server), await signInPhone(server)];
  const meal = buildMeal({ hasPhoto: true });
  const photo = new TextEncoder().encode('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'.repeat(9));
  await source.account.photoFiles.save(meal.id, photo);
  await source.account.writeRecords([createSave('meal', meal)]);

  await importZip(target.account, await exportZip(source.account));

  expect(await target.account.photoFiles.read(meal.id)).toEqual(photo);
});

it('exports partner links without their codes', async () => {
  const server = await startTestServer(testDatabase);
  const owner = await signInOwner(server);
  const { code } = await createInvite(owner, { partnerName: 'Sister' });

  const files = unzipSync(await exportZip(await openPhone(server, owner)));

  const texts = Object.values(files).map((bytes) => strFromU8(bytes));
  expect(texts.filter((text) => text.includes('Sister'))).toHaveLength(2);
  expect(texts.join()).not.toContain(code);
});

it('keeps a later edit that the importing phone has not synced yet', async () => {
  const server = await startTestServer(testDatabase);
  const { user, account } = await signInPhone(server);
  const entry = buildSymptomEntry({ severity: 2 });
  await user.pushMutation(buildSaveMutation('logEntry', entry));
  const zip = await exportZip(account);
  await user.pushMutation(buildSaveMutation('logEntry', { ...entry, severity: 5 }));
  const newPhone = await openPhone(server, user);

  await importZip(newPhone, zip);
  await waitForSync(newPhone);

  expect(await user.pullRecords()).toMatchObject([{ payload: { severity: 5 } }]);
});

it('restores an entry that was deleted after the export', async () => {
  const { user, account } = await signInPhone(await startTestServer(testDatabase));
  const entry = buildSymptomEntry();
  await account.writeRecords([createSave('logEntry', entry)]);
  const zip = await exportZip(account);
  await account.writeRecords([createDeletion('logEntry', entry.id)]);

  const plan = await importZip(account, zip);
  await waitForSync(account);

  expect(plan).toMatchObject([{ outcome: 'restored' }]);
  expect(await user.pullRecords()).toMatchObject([{ payload: entry }]);
});

it('leaves no record or photo when an import fails after its first batch', async () => {
  const server = await startTestServer(testDatabase);
  const [source, target] = [await signInPhone(server), await signInPhone(server)];
  await photographMeal(source.user);
  const writes = Array.from({ length: 1001 }, () => createSave('logEntry', buildSymptomEntry()));
  await source.account.writeRecords(writes);
  const failSecondBatch = (fraction: number) =>
    fraction > 0.8 ? Promise.reject(new Error('Aborted')) : Promise.resolve();

  const result = importZip(target.account, await exportZip(source.account), failSecondBatch);

  await expect(result).rejects.toThrow('Aborted');
  const { database, photoFiles } = target.account;
  expect(await database.read((queryable) => listRecords(queryable, 'logEntry'))).toEqual([]);
  expect(await photoFiles.listMealIds()).toEqual([]);
});
