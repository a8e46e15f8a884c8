import { test } from '@playwright/test';
import { getButton, openTodayWithNewAccount } from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize } from './capture-screen';

test('Health data', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Apple Health, Not connected').click();
  await captureScreen(page, 'health-not-connected');

  await getButton(page, 'Connect').click();
  await page
    .getByText(/^Updated/)
    .last()
    .waitFor({ timeout: 60_000 });
  await captureScreen(page, 'health-connected');

  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'health-disconnect');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureScreenAtSize(page, 'health-today', { height: 1100 });
});
