import { test } from '@playwright/test';
import {
  disconnectNetwork,
  getButton,
  openToday,
  signIn,
} from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

test('Sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with email').waitFor();
  await captureScreen(page, 'sign-in');
  await captureScreenAtSize(page, 'sign-in-small', SMALL_PHONE);
  await captureScreenAtSize(page, 'sign-in-short', { width: 375, height: 667 });

  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email', { exact: true }).fill('name@example');
  await getButton(page, 'Send code').click();
  await captureScreenAtSize(page, 'sign-in-email-error', SMALL_PHONE);
  await page.getByLabel('Email', { exact: true }).fill('name@example.com');
  await captureScreen(page, 'sign-in-email');

  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-error');
});

test('Sign-in offline', async ({ page }) => {
  await disconnectNetwork(page);
  await page.goto('/');
  await signIn(page, 'free');
  await page.getByText("Can't sign in right now").waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('App lock', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Profile').click();
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

  await page.reload();
  await getButton(page, 'Unlock').waitFor();
  await captureScreen(page, 'app-lock');
});
