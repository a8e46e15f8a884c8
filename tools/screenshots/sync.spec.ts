import { test } from '@playwright/test';
import { openTodayWithNewAccount } from '../../test/acceptance/support/app-actions';
import { captureScreen } from './capture-screen';

const SYNC_URL_PATTERN = '**/v1/sync';

for (const { status, code, text, name } of [
  { status: 503, code: 'service_unavailable', text: /^Can't sync/, name: 'today-server-error' },
  { status: 401, code: 'unauthorized', text: /^Sign in again/, name: 'today-session-expired' },
  {
    status: 410,
    code: 'account_deleted',
    text: /^This account was deleted/,
    name: 'account-deleted',
  },
]) {
  test(`Sync that is answered with ${code}`, async ({ page }) => {
    await openTodayWithNewAccount(page);
    await page.route(SYNC_URL_PATTERN, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await page.reload();
    await page.getByText(text).first().waitFor();
    await captureScreen(page, name);
  });
}
