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
});

test('Profile', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Profile').click();
  await captureScreen(page, 'profile');

  await getButton(page, /^Units and appearance/).click();
  await captureScreen(page, 'profile-display');
});
