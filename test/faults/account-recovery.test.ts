import type { Account, AccountServices } from '@pcos/mobile/src/account/open-account';
import { createSessionStore } from '@pcos/mobile/src/account/session-store';
import { listRecords } from '@pcos/mobile/src/storage/record-queries';
import { countUnsyncedRecords } from '@pcos/mobile/src/sync/outbox';
import { createSave } from '@pcos/mobile/src/sync/record-write';
import { memoize } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { createFakeNotifications } from '../app/fake-device';
import { buildWeightEntry } from '../factories';
import { setUpTestDatabase, signInTestUser, waitUntil, type TestServer } from '../server';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';
import { createMemoryStorage } from '../storage/memory-key-value-storage';
import { createMemoryPhotoFiles } from '../storage/memory-photo-files';
import { startRestorableServer } from './restorable-server';

const POLL_OPTIONS = { timeout: 30_000 };
const testDatabase = setUpTestDatabase();

/** Returns a function that signs in on one phone, after suspending its current session. */
function createPhone({ url, clock }: TestServer) {
  const store = createSessionStore({
    apiUrl: url,
    fetch,
    clock,
    createId: () => crypto.randomUUID(),
    secureStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    openPhotoFiles: memoize<AccountServices['openPhotoFiles']>(createMemoryPhotoFiles),
    notifications: createFakeNotifications(),
  });
  onTestFinished(store.getState().suspendSession);

  return async function signIn(accountName: string) {
    await store.getState().suspendSession();
    await store.getState().signIn({ provider: 'google', idToken: `fake:${accountName}` });
    return waitUntil(() => store.getState().account);
  };
}

async function syncFully({ requestSync, syncStatus, database }: Account) {
  requestSync();
  await waitUntil(
    async () =>
      syncStatus.getState() === 'synced' && (await database.read(countUnsyncedRecords)) === 0,
  );
}

function listEntries({ database }: Account) {
  return database.read((queryable) => listRecords(queryable, 'logEntry'));
}

/** Creates an account with one synced entry, after the backup. */
async function setUpNewAccount() {
  const { server, takeBackup, restoreBackup } = await startRestorableServer(testDatabase);
  await takeBackup();
  const accountName = crypto.randomUUID();
  const signIn = createPhone(server);
  const account = await signIn(accountName);
  const entry = buildWeightEntry();
  await account.writeRecords([createSave('logEntry', entry)]);
  await syncFully(account);
  return { server, restoreBackup, accountName, signIn, account, entry };
}

it('asks the phone of an account that the backup lacks to sign in', async () => {
  const { restoreBackup, account } = await setUpNewAccount();

  await restoreBackup();
  account.requestSync();

  await expect.poll(account.syncStatus.getState, POLL_OPTIONS).toBe('session_expired');
});

it('recovers the entries of an account that the backup lacks', async () => {
  const { server, restoreBackup, accountName, signIn, entry } = await setUpNewAccount();

  await restoreBackup();
  await syncFully(await signIn(accountName));

  const otherDevice = await signInTestUser(server, accountName);
  expect(await otherDevice.pullRecords()).toMatchObject([{ payload: entry }]);
});

it('recovers the account from its second phone', async () => {
  const { server, restoreBackup, accountName, account } = await setUpNewAccount();
  const signInOnSecondPhone = createPhone(server);
  await signInOnSecondPhone(accountName);

  await restoreBackup();
  const recoveredAccount = await signInOnSecondPhone(accountName);

  expect(recoveredAccount.session.userId).toBe(account.session.userId);
});

it("gives another identity on the same phone none of the lost account's entries", async () => {
  const { restoreBackup, signIn } = await setUpNewAccount();

  await restoreBackup();
  const otherAccount = await signIn(crypto.randomUUID());

  expect(await listEntries(otherAccount)).toEqual([]);
});

it('does not recover an account that its user deleted', async () => {
  const { server, accountName, signIn, account } = await setUpNewAccount();
  const otherDevice = await signInTestUser(server, accountName);

  await otherDevice.sendRequest({ method: 'DELETE', url: '/v1/account' });
  const newAccount = await signIn(accountName);

  expect(newAccount.session.userId).not.toBe(account.session.userId);
});
