import { expect, test } from '@playwright/test';
import { createAccount, queryDatabase, signInAccount } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  openTodayWithNewAccount,
  signIn,
} from './support/app-actions';

test('a new user finishes Onboarding and the profile reaches PostgreSQL', async ({ page }) => {
  const { accountName, session } = await signInAccount(crypto.randomUUID());
  await page.goto('/');
  await signIn(page, accountName);

  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start tracking').click();

  await expect(getButton(page, /^Cycle day 1\./)).toBeVisible();
  await expect
    .poll(() => queryDatabase('select goals from profiles where user_id = $1', [session.userId]))
    .toEqual([{ goals: ['energy'] }]);
});

test('a session opens Today after a restart without the server', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await disconnectNetwork(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a new sign-in without the server shows a toast', async ({ page }) => {
  await page.goto('/');
  await disconnectNetwork(page);

  await signIn(page, 'new');

  await expect(page.getByText("Can't sign in right now")).toBeVisible();
});

test('the next user of the phone sees their own profile', async ({ page }) => {
  const nextAccount = await createAccount({ profile: { goals: ['skin'] } });
  await openTodayWithNewAccount(page, { profile: { goals: ['fertility'] } });
  await getButton(page, 'Profile').click();

  await getButton(page, 'Sign out').click();
  await signIn(page, nextAccount.accountName);
  await getButton(page, 'Profile').click();

  await expect(getButton(page, /^Goals/)).toHaveAccessibleName('Goals, Skin');
});
