import { test } from '@playwright/test';
import {
  disconnectNetwork,
  getButton,
  openToday,
  openTodayWithNewAccount,
} from '../../test/acceptance/support/app-actions';
import { openProfileRow } from '../../test/acceptance/support/privacy-actions';
import { captureScreen, captureScreenAtSize } from './capture-screen';

const SMALL_PHONE = { width: 320, height: 568 };
const ROW_TITLES_BY_CAPTURE = {
  'profile-goals': 'Goals',
  'profile-diet': 'Diet',
  'profile-activity': 'Activity',
  'profile-cycle': 'Cycle settings',
  'profile-numbers': 'Hide numbers',
  'profile-display': 'Units and appearance',
  'profile-licences': 'Licences',
};

test('Profile and its preferences', async ({ page }) => {
  await openToday(page, 'free');
  await getButton(page, 'Profile').click();
  await captureScreenAtSize(page, 'profile', { height: 2000 });
  await captureScreenAtSize(page, 'profile-small', SMALL_PHONE);

  for (const [name, title] of Object.entries(ROW_TITLES_BY_CAPTURE)) {
    await getButton(page, new RegExp(`^${title}`)).click();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
  }
});

test('Profile offline', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Add 250 ml of water').click();
  await getButton(page, /^Water today: 250 ml/).waitFor();
  await getButton(page, 'Profile').click();
  await captureScreen(page, 'profile-offline');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
});

test('Reminders', async ({ page }) => {
  await openToday(page, 'free');
  await openProfileRow(page, 'Reminders');
  await captureScreen(page, 'reminders-off');

  for (const name of ['Supplements and medicines', 'Daily check-in', 'Period window']) {
    await page.getByRole('switch', { name }).click();
  }
  await captureScreen(page, 'reminders');
  await captureScreenAtSize(page, 'reminders-small', { width: 320 });
});

test('Reminders without notification permission', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await page.goto('/?fault=notifications-refused');
  await openProfileRow(page, 'Reminders');
  await page.getByRole('switch', { name: 'Daily check-in' }).click();
  await page.getByText(/^Notifications are off/).waitFor();
  await captureScreen(page, 'reminders-refused');
});
