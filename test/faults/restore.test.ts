import type { LogEntry } from '@pcos/core';
import { createDeletion, createSave } from '@pcos/mobile/src/sync/record-write';
import { expect, it } from 'vitest';
import { buildPeriod, buildSaveMutation, buildWeightEntry } from '../factories';
import {
  downloadPhoto,
  setUpTestDatabase,
  signInTestUser,
  waitUntil,
  type TestUser,
} from '../server';
import { startRunningPhone } from '../sync/running-phone';
import { startRestorableServer } from './restorable-server';

const testDatabase = setUpTestDatabase();

async function setUpRestore() {
  const { server, takeBackup, restoreBackup } = await startRestorableServer(testDatabase);
  const user = await signInTestUser(server);
  const requests: RequestInit[] = [];
  const startPhone = () =>
    startRunningPhone(server.clock, {
      apiUrl: server.url,
      token: user.token,
      fetch: (url, init) => {
        requests.push(init);
        return fetch(url, init);
      },
    });

  return { user, requests, startPhone, phone: await startPhone(), takeBackup, restoreBackup };
}

function saveWeight(entry: LogEntry & { type: 'weight' }, weightKg = entry.weightKg) {
  return createSave('logEntry', { ...entry, weightKg });
}

async function pullPayloadsById(user: TestUser) {
  const records = await user.pullRecords();
  return Object.fromEntries(records.map(({ recordId, payload }) => [recordId, payload]));
}

it('recovers the saves, edits and deletions of a phone that is ahead of the backup', async () => {
  const { user, phone, takeBackup, restoreBackup } = await setUpRestore();
  const [edited, deleted, created] = [buildWeightEntry(), buildWeightEntry(), buildWeightEntry()];
  await phone.saveWrite(saveWeight(edited, 70));
  await phone.saveWrite(saveWeight(deleted));
  await phone.syncFully();
  await takeBackup();
  await phone.saveWrite(saveWeight(edited, 71));
  await phone.saveWrite(createDeletion('logEntry', deleted.id));
  await phone.saveWrite(saveWeight(created));
  await phone.syncFully();

  await restoreBackup();
  await phone.syncFully();

  expect(await pullPayloadsById(user)).toEqual({
    [edited.id]: { ...edited, weightKg: 71 },
    [deleted.id]: null,
    [created.id]: created,
  });
});

it('detects the restore after another phone has reused the lost version', async () => {
  const { user, phone, takeBackup, restoreBackup } = await setUpRestore();
  const [lostEntry, laterEntry] = [buildWeightEntry(), buildWeightEntry()];
  await takeBackup();
  await phone.saveWrite(saveWeight(lostEntry));
  await phone.syncFully();

  await restoreBackup();
  await user.pushMutation(buildSaveMutation('logEntry', laterEntry));
  await phone.syncFully();

  expect(await pullPayloadsById(user)).toHaveProperty(lostEntry.id, lostEntry);
  expect(await phone.readRecord('logEntry', laterEntry.id)).toEqual(laterEntry);
});

it('keeps an edit made after the restore, although its version is lower', async () => {
  const { phone, startPhone, takeBackup, restoreBackup } = await setUpRestore();
  const entry = buildWeightEntry();
  await takeBackup();
  await phone.saveWrite(saveWeight(entry, 70));
  await phone.saveWrite(saveWeight(entry, 71));
  await phone.syncFully();

  await restoreBackup();
  const otherPhone = await startPhone();
  await otherPhone.saveWrite(saveWeight(entry, 72));
  await otherPhone.syncFully();
  await phone.syncFully();

  expect(await phone.readRecord('logEntry', entry.id)).toMatchObject({ weightKg: 72 });
});

it('sends a lost deletion before a pending period with the same dates', async () => {
  const { user, phone, takeBackup, restoreBackup } = await setUpRestore();
  const [deletedPeriod, pendingPeriod] = [buildPeriod(), buildPeriod()];
  await phone.saveWrite(createSave('period', deletedPeriod));
  await phone.syncFully();
  await takeBackup();
  await phone.saveWrite(createDeletion('period', deletedPeriod.id));
  await phone.syncFully();

  await restoreBackup();
  await phone.saveWrite(createSave('period', pendingPeriod));
  await phone.syncFully();

  expect(await pullPayloadsById(user)).toEqual({
    [deletedPeriod.id]: null,
    [pendingPeriod.id]: pendingPeriod,
  });
});

it('uploads again only the photo that the backup lacks', async () => {
  const { user, phone, requests, takeBackup, restoreBackup } = await setUpRestore();
  const backedUpMealId = await phone.savePhotoMeal();
  await phone.syncFully();
  await phone.waitForAnalysis(backedUpMealId);
  await takeBackup();
  const lostMealId = await phone.savePhotoMeal();
  await phone.syncFully();
  await phone.waitForAnalysis(lostMealId);

  await restoreBackup();
  requests.length = 0;
  await phone.syncFully();
  await waitUntil(async () => (await downloadPhoto(user, lostMealId)).statusCode === 200);
  await phone.syncFully();

  expect(requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});

it('leaves a phone that is not ahead of the backup with nothing to send', async () => {
  const { user, phone, takeBackup, restoreBackup } = await setUpRestore();
  await phone.saveWrite(saveWeight(buildWeightEntry()));
  await phone.syncFully();
  await user.pushMutation(buildSaveMutation('logEntry', buildWeightEntry()));
  await takeBackup();

  await restoreBackup();
  await phone.syncFully();

  expect(await user.pullRecords()).toMatchObject([{ version: 1 }, { version: 2 }]);
});
