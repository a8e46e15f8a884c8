import { test } from '@playwright/test';
import { getButton, openTodayWithNewAccount } from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize } from './capture-screen';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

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
  await captureScreenAtSize(page, 'health-connected-small', { width: 320, height: 568 });

  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'health-disconnect');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureScreenAtSize(page, 'health-today', { height: 1100 });
});

test('Health data when every read is empty', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Apple Health, Not connected').click();
  // The preview's health data ends at launch.
  await page.clock.setSystemTime(Date.now() + YEAR_MS);

  await getButton(page, 'Connect').click();
  await page.getByText(/^To allow access/).waitFor();
  await captureScreen(page, 'health-no-data');
});

test('Health data during the first import', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await page.goto('/?fault=health-pending');
  await getButton(page, 'Apple Health, Not connected').click();
  await getButton(page, 'Connect').click();
  // Active energy, the second count in days, is the last kind that is read before the fault.
  await page.getByText('90 days', { exact: true }).nth(1).waitFor();
  await captureScreen(page, 'health-importing');

  await getButton(page, 'Back').click();
  await captureScreenAtSize(page, 'health-today-importing', { height: 1100 });
});

test('Health data when a read fails', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await page.goto('/health-data?fault=health-failed');
  await getButton(page, 'Connect').click();
  await page.getByText(/^To allow access/).waitFor();
  await captureScreen(page, 'health-failed');
});
