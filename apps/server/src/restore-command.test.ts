import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { startRestorableServer } from '../../../test/faults/restorable-server';
import {
  createTemporaryDirectory,
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  type TestUser,
} from '../../../test/server';
import { addPartner, createInvite, redeemCode, signInOwner } from '../../../test/server/partners';
import { runCommandFile } from '../../../test/server/run-command';
import { partnerLinks } from './database/schema';

const COMMAND_URL = new URL('restore-command.ts', import.meta.url);
const testDatabase = setUpTestDatabase();

function runCommand(...commandArguments: string[]) {
  return runCommandFile(COMMAND_URL, testDatabase, commandArguments);
}

async function setUpRestore() {
  const { server, takeBackup, restoreBackup } = await startRestorableServer(testDatabase);
  async function restoreAndRunCommand() {
    await restoreBackup();
    const logFilePath = join(await createTemporaryDirectory(), 'server.log');
    await writeFile(logFilePath, server.logLines.join(''));
    await runCommand(logFilePath);
  }
  return { server, takeBackup, restoreAndRunCommand };
}

async function requestAccountError(user: TestUser) {
  return getErrorCode(await user.sendRequest({ url: '/v1/account' }));
}

it('deletes again an account that was deleted since the backup', async () => {
  const { server, takeBackup, restoreAndRunCommand } = await setUpRestore();
  const user = await signInTestUser(server);
  await takeBackup();
  await user.sendRequest({ method: 'DELETE', url: '/v1/account' });

  await restoreAndRunCommand();

  expect(await requestAccountError(user)).toBe('account_deleted');
});

it('remembers the deletion of an account that was also created since the backup', async () => {
  const { server, takeBackup, restoreAndRunCommand } = await setUpRestore();
  await takeBackup();
  const user = await signInTestUser(server);
  await user.sendRequest({ method: 'DELETE', url: '/v1/account' });

  await restoreAndRunCommand();

  expect(await requestAccountError(user)).toBe('account_deleted');
});

it('ends a session that was revoked since the backup, and keeps its account', async () => {
  const { server, takeBackup, restoreAndRunCommand } = await setUpRestore();
  const user = await signInTestUser(server, 'signed-out');
  await takeBackup();
  await user.sendRequest({ method: 'DELETE', url: '/v1/auth/sessions/current' });

  await restoreAndRunCommand();

  expect(await requestAccountError(user)).toBe('unauthorized');
  expect((await signInTestUser(server, 'signed-out')).userId).toBe(user.userId);
});

it('shares nothing with a partner who was revoked since the backup', async () => {
  const { server, takeBackup, restoreAndRunCommand } = await setUpRestore();
  const owner = await signInOwner(server);
  const { link } = await addPartner(server, owner, { shareFields: ['symptoms'] });
  await takeBackup();
  await owner.sendRequest({ method: 'DELETE', url: `/v1/partner-links/${link.id}` });

  await restoreAndRunCommand();

  const links = await server.database.executor.select().from(partnerLinks);
  expect(links.find(({ id }) => id === link.id)?.shareFields).toEqual([]);
});

it('refuses an invite that was open in the backup', async () => {
  const { server, takeBackup, restoreAndRunCommand } = await setUpRestore();
  const { code } = await createInvite(await signInOwner(server));
  await takeBackup();

  await restoreAndRunCommand();

  expect(getErrorCode(await redeemCode(await signInTestUser(server), code))).toBe('invalid_invite');
});

it('requires a log file', async () => {
  await expect(runCommand()).rejects.toThrow("expected the server's log files");
});
