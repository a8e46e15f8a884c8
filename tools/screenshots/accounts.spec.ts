import { test } from '@playwright/test';
import { getButton, openToday, signIn } from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize } from './capture-screen';

test('Sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with email').waitFor();
  await captureScreen(page, 'sign-in');
  await captureScreenAtSize(page, 'sign-in-small', { width: 320, height: 568 });

  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email', { exact: true }).fill('name@example.com');
  await captureScreen(page, 'sign-in-email');

  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-error');
});

test('Onboarding', async ({ page }) => {
  await page.goto('/');
  await signIn(page, crypto.randomUUID());
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await captureScreen(page, 'onboarding-consent');

  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await captureScreen(page, 'onboarding-goals');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-diet');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-activity');

  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('radio', { name: 'Fairly steady' }).click();
  await captureScreen(page, 'onboarding-cycle');

  await getButton(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Hide weight' }).click();
  await captureScreen(page, 'onboarding-comfort');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-health');
});

test('Profile', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Profile').click();
  await captureScreenAtSize(page, 'profile', { height: 2000 });

  await getButton(page, /^Units and appearance/).click();
  await captureScreen(page, 'profile-display');
});

test('Reminders', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Profile').click();
  await getButton(page, 'Reminders').click();
  await page.getByRole('switch', { name: 'Supplements and medicines' }).click();
  await page.getByRole('switch', { name: 'Daily check-in' }).click();
  await captureScreen(page, 'reminders');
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
