import { expect, it } from 'vitest';
import { setUpTestDatabase, signInTestUser, startTestServer } from '../../../test/server';
import { runCommandFile } from '../../../test/server/run-command';
import { fetchEntitlements } from '../../../test/server/test-store';

const COMMAND_URL = new URL('grant-command.ts', import.meta.url);
const testDatabase = setUpTestDatabase();

function runCommand(userId: string, entitlement: string) {
  const commandArguments = ['--user-id', userId, '--entitlement', entitlement];
  return runCommandFile(COMMAND_URL, testDatabase, commandArguments);
}

it('gives the user an entitlement with no end date', async () => {
  const user = await signInTestUser(await startTestServer(testDatabase));

  await runCommand(user.userId, 'path');

  expect((await fetchEntitlements(user)).entitlements).toEqual([
    { kind: 'path', source: 'legacy', status: 'active', expiresAt: null, willRenew: false },
  ]);
});

it('fails for an unknown user', async () => {
  await expect(runCommand(crypto.randomUUID(), 'path')).rejects.toThrow('no such user');
});

it('lists the valid entitlements when given another', async () => {
  await expect(runCommand(crypto.randomUUID(), 'gold')).rejects.toThrow('legacy|lifetime|path');
});
