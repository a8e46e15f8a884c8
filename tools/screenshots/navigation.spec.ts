import { test } from '@playwright/test';
import {
  getButton,
  getTab,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { captureScreen } from './capture-screen';

test('Unknown link', async ({ page }) => {
  await page.goto('/no-such-screen');
  await getButton(page, 'Open the app').waitFor();
  await captureScreen(page, 'not-found');
});

test('A screen that throws', async ({ page }) => {
  await openTodayWithNewAccount(page);
  // History is the first screen to format a month, and fails without the constructor.
  await page.evaluate('delete Intl.DateTimeFormat');
  await getTab(page, 'History').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'screen-error');
});

test('A stored session that fails to open', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await page.evaluate("localStorage.setItem('session', '{}')");
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'startup-error');

  await getButton(page, 'Sign in again').click();
  await captureScreen(page, 'startup-error-confirm');
});
