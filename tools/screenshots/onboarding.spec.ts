import { test } from '@playwright/test';
import { getButton, signIn } from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

test('Onboarding', async ({ page }) => {
  await page.goto('/');
  await signIn(page, crypto.randomUUID());
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await captureScreen(page, 'onboarding-consent');
  await captureScreenAtSize(page, 'onboarding-consent-small', SMALL_PHONE);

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
  await captureScreenAtSize(page, 'onboarding-cycle-small', SMALL_PHONE);

  await getButton(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Hide weight' }).click();
  await captureScreen(page, 'onboarding-comfort');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-health');
});
