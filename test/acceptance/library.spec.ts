import { expect, test } from '@playwright/test';
import { queryDatabase } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openTodayWithNewAccount,
} from './support/app-actions';

test('a recipe is found, scaled and logged offline after a restart', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();
  await expect(getButton(page, /^Berry chia pot/)).toBeVisible();
  await disconnectNetwork(page);
  await page.reload();

  await page.getByLabel('Search the Library').fill('feta lentils');
  await getButton(page, /^Lentil and feta salad/).click();
  await getButton(page, 'Increase servings').click();
  await expect(page.getByRole('checkbox', { name: 'Feta, 150 g' })).toBeVisible();
  await getButton(page, 'Log this meal').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Today').click();

  await expect(getButton(page, /^Lentil and feta salad, \d\d:\d\d/)).toBeVisible();
});

test('a favourite reaches the server', async ({ page }) => {
  const { session } = await openTodayWithNewAccount(page);
  await getTab(page, 'Library').click();

  await page.getByRole('checkbox', { name: 'Save to favourites: Berry chia pot' }).click();

  await expect
    .poll(() =>
      queryDatabase('select content_id from favourites where user_id = $1', [session.userId]),
    )
    .toEqual([{ content_id: 'berry_chia_pot' }]);
});

test('a premium recipe is locked again when the entitlement expires', async ({ page }) => {
  const entitlement = { kind: 'premium', source: 'subscription' } as const;
  const { session } = await openTodayWithNewAccount(page, { entitlement });
  await page.goto('/recipe/miso_salmon');
  await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();

  await queryDatabase("update entitlements set status = 'expired' where user_id = $1", [
    session.userId,
  ]);
  await page.reload();

  await expect(page.getByText('This recipe comes with Premium')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Method' })).toBeHidden();
});
