import { expect, test } from '@playwright/test';
import { buildPeriod } from '../factories';
import { createAccount, getPastDate, pushRecords, queryDatabase } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  openTodayWithNewAccount,
  reconnectNetwork,
  restartOnToday,
  signIn,
} from './support/app-actions';

function countPeriods(userId: string) {
  return async () =>
    (await queryDatabase('select from periods where user_id = $1', [userId])).length;
}

test('a log made offline survives a restart and reaches PostgreSQL on reconnection', async ({
  page,
}) => {
  const { session } = await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Log a period').click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Cycle day 1\./).waitFor();

  await restartOnToday(page);
  await getButton(page, /^Cycle day 1\./).waitFor();
  await reconnectNetwork(page);

  await expect.poll(countPeriods(session.userId)).toBe(1);
});

test("a period that overlaps another phone's is shown as rejected", async ({ page }) => {
  const account = await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Log a period').click();
  await getButton(page, 'Save').click();
  await pushRecords(account, {
    period: [buildPeriod({ startDate: getPastDate(2), endDate: getPastDate(0) })],
  });

  await reconnectNetwork(page);

  await expect(page.getByText("1 entry couldn't be saved to your account.")).toBeVisible();
});

test("signing out during a sync passes nothing to the next user's account", async ({ page }) => {
  const nextAccount = await createAccount();
  await openTodayWithNewAccount(page);
  // The handler never answers, so the request stays in flight.
  await page.route('**/v1/sync', () => undefined, { times: 1 });
  await getButton(page, 'Log a period').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  const nextSync = page.waitForResponse('**/v1/sync');
  await signIn(page, nextAccount.accountName);
  await nextSync;

  await expect(page.getByText('No period logged yet')).toBeVisible();
  expect(await countPeriods(nextAccount.session.userId)()).toBe(0);
});
