import { expect, test, type Page } from '@playwright/test';
import { fetchEntitlements } from '../../apps/mobile/src/api/entitlement-api';
import { getButton, getTab, openTodayWithNewAccount } from './support/app-actions';

async function buySubscription(page: Page): Promise<void> {
  await getButton(page, 'Continue with £39.99 a year').click();
  await getButton(page, /^Subscribe/).click();
}

test('acceptance check 6: the annual plan has a 14-day trial, and buying it unlocks Path', async ({
  page,
}) => {
  const { httpClient } = await openTodayWithNewAccount(page);
  await getTab(page, 'Path').click();
  await getButton(page, 'Unlock Path').click();
  await expect(page.getByRole('radio', { name: /^Annual/ })).toContainText('14 days free');
  await expect(page.getByRole('radio', { name: /^Weekly/ })).not.toContainText('free');

  await buySubscription(page);

  await expect(getButton(page, 'Set up my Path')).toBeVisible();
  expect(await fetchEntitlements(httpClient)).toMatchObject({
    entitlements: [{ kind: 'premium', status: 'trial' }],
    isTrialEligible: false,
  });
});

test('a purchase whose upload failed is delivered on the next launch', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Profile').click();
  await getButton(page, /^See Premium/).click();
  await page.route('**/v1/purchases/transactions', (route) => route.abort());
  await buySubscription(page);
  await expect(page.getByText(/can't confirm it yet/)).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/profile');

  await expect(page.getByText(/^Free trial until/)).toBeVisible();
});
