import { addDays, createEntryTime } from '@pcos/core';
import { createHttpClient } from '@pcos/mobile/src/api/http-client';
import { postSync } from '@pcos/mobile/src/api/sync-api';
import { createSave } from '@pcos/mobile/src/sync/record-write';
import { expect, it } from 'vitest';
import { generateHistory } from '../../dev/server/demo/generate-history';
import { insertHistory } from '../../dev/server/demo/insert-history';
import { buildDeleteMutation, buildSaveMutation } from '../factories';
import {
  photographMeal,
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
} from '../server';
import { createSimulatedPhone } from './simulated-phone';

const testDatabase = setUpTestDatabase();

/** An account with four pages of history, oldest first, and a phone that has never synced. */
async function setUpNewPhone() {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const now = SERVER_START_TIME;
  const history = generateHistory({ userId: user.userId, now, dayCount: 300, seed: 1 });
  await server.database.runTransaction((executor) => insertHistory(executor, history, now));
  const phone = await createSimulatedPhone(server.clock);
  const client = createHttpClient({ apiUrl: server.url, fetch, token: user.token });
  const [latestEntry] = history.logEntries;
  if (!latestEntry) throw new Error('Expected a log entry in the history');

  async function pullPage(): Promise<boolean> {
    const { response } = await phone.syncOnce((request) => postSync(client, request));
    return response.hasMoreChanges;
  }

  async function pullRemainingPages(): Promise<void> {
    if (await pullPage()) await pullRemainingPages();
  }

  async function listStoredIds(recordType?: string): Promise<string[]> {
    const { records } = await phone.readState();
    return records
      .filter((record) => record.payload && record.recordType === (recordType ?? record.recordType))
      .map((record) => record.recordId);
  }

  return { user, history, latestEntry, phone, pullPage, pullRemainingPages, listStoredIds };
}

it("stores every period and the last two weeks' entries with the first page", async () => {
  const { history, pullPage, listStoredIds } = await setUpNewPhone();
  const startDate = addDays(createEntryTime(SERVER_START_TIME).localDate, -14);
  const entries = [...history.meals, ...history.logEntries];
  const recentEntries = entries.filter((entry) => entry.localDate >= startDate);

  const hasMoreChanges = await pullPage();

  const expectedIds = [...history.periods, ...recentEntries].map((record) => record.id);
  expect(hasMoreChanges).toBe(true);
  expect(await listStoredIds()).toEqual(expect.arrayContaining(expectedIds));
});

it('stores a profile that was edited last with the first page', async () => {
  const { user, history, pullPage, listStoredIds } = await setUpNewPhone();
  const editedAt = SERVER_START_TIME;
  await user.pushMutation(buildSaveMutation('profile', history.profile, { editedAt }));

  await pullPage();

  expect(await listStoredIds('profile')).toEqual([user.userId]);
});

it("stores a recent meal's analysis with the first page", async () => {
  const { user, pullPage, listStoredIds } = await setUpNewPhone();
  const meal = await photographMeal(user);

  await pullPage();

  expect(await listStoredIds('mealAnalysis')).toEqual([meal.id]);
});

it('stores every record when the app restarts after the first page', async () => {
  const { history, phone, pullPage, pullRemainingPages, listStoredIds } = await setUpNewPhone();
  await pullPage();

  await phone.restart();
  await pullRemainingPages();

  const { profile, supplements, periods, meals, logEntries } = history;
  const records = [profile, ...supplements, ...periods, ...meals, ...logEntries];
  expect((await listStoredIds()).sort()).toEqual(records.map((record) => record.id).sort());
});

it('removes a recent entry that another phone deletes after the first page', async () => {
  const { user, latestEntry, pullPage, pullRemainingPages, listStoredIds } = await setUpNewPhone();
  await pullPage();

  const deletion = buildDeleteMutation('logEntry', latestEntry.id);
  await user.pushMutation({ ...deletion, editedAt: SERVER_START_TIME });
  await pullRemainingPages();

  expect(await listStoredIds()).not.toContain(latestEntry.id);
});

it('keeps an edit of a recent entry when its own page arrives', async () => {
  const { latestEntry, phone, pullPage, pullRemainingPages } = await setUpNewPhone();
  await pullPage();

  await phone.saveWrite(createSave('logEntry', { ...latestEntry, note: 'Edited' }));
  await pullRemainingPages();

  const { records } = await phone.readState();
  const storedRecord = records.find((record) => record.recordId === latestEntry.id);
  expect(storedRecord?.payload).toMatchObject({ note: 'Edited' });
});
