import { API_ERROR_STATUS_CODES, type ApiErrorCode } from '@pcos/core';
import { test, type Page, type Route } from '@playwright/test';
import { noop } from 'es-toolkit';
import { queryDatabase, type AccountOptions } from '../../test/acceptance/support/accounts';
import { getButton, openTodayWithNewAccount } from '../../test/acceptance/support/app-actions';
import { captureScreen, captureScreenAtSize, SMALL_PHONE } from './capture-screen';

const STORE_URL_PATTERN = '**/fake-store/**';
const AUTHORIZATION_URL_PATTERN = '**/v1/purchases/authorizations';
const UPLOAD_URL_PATTERN = '**/v1/purchases/transactions';
const OTHER_PLACEMENTS = [
  'history_locked',
  'partner_invite',
  'discoveries',
  'body_insights',
  'doctor_report',
  'premium_content',
];

async function openPaywall(page: Page, options?: AccountOptions): Promise<void> {
  await openTodayWithNewAccount(page, options);
  await getButton(page, 'Profile').click();
  await getButton(page, /^See Premium/).click();
}

async function answerStoreSheet(page: Page, choice: string | RegExp): Promise<void> {
  await getButton(page, /^Continue with/).click();
  await getButton(page, choice).click();
}

async function refuseUploads(page: Page, code: ApiErrorCode): Promise<void> {
  await page.route(UPLOAD_URL_PATTERN, (route) =>
    route.fulfill({ status: API_ERROR_STATUS_CODES[code], json: { code, message: code } }),
  );
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('Paywall', async ({ page }) => {
  await openPaywall(page);
  await captureWithText(page, '14 days free', 'paywall');
  await captureScreenAtSize(page, 'paywall-small', SMALL_PHONE);
  await captureScreenAtSize(page, 'paywall-narrow', { width: 320, height: 900 });

  await page.route(AUTHORIZATION_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await getButton(page, /^Continue with/).click();
  await captureWithText(page, /^Can't connect/, 'paywall-offline');
  await getButton(page, 'Restore').click();
  await captureWithText(page, /^Nothing to restore/, 'paywall-nothing-to-restore');
  await getButton(page, /^Continue with/).click();
  await captureWithText(page, 'Development store', 'paywall-purchasing');
  await getButton(page, 'Cancel').click();
  await captureWithText(page, /^Cancelled/, 'paywall-cancelled');
  await answerStoreSheet(page, /^Fail/);
  await captureWithText(page, /couldn't finish/, 'paywall-failed');
  await answerStoreSheet(page, /^Ask to Buy/);
  await captureWithText(page, /^Waiting for approval/, 'paywall-pending');
  await captureWithText(page, /^Free trial until/, 'subscription-trial');

  await page.goto('/paywall?placement=open_path');
  await captureWithText(page, 'You already have this', 'paywall-subscribed');
});

test('Paywall without a connection', async ({ page }) => {
  await page.route(STORE_URL_PATTERN, noop);
  await openPaywall(page, { entitlement: { kind: 'lifetime', source: 'lifetime' } });
  await captureScreen(page, 'paywall-loading');
  await page.route(STORE_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await captureWithText(page, "Can't reach the App Store", 'paywall-unreachable');

  await page.unroute(STORE_URL_PATTERN);
  await getButton(page, 'Retry').click();
  const uploads: Route[] = [];
  await page.route(UPLOAD_URL_PATTERN, (route) => uploads.push(route));
  await answerStoreSheet(page, /^Subscribe/);
  await captureWithText(page, 'Confirming your purchase', 'paywall-verifying');
  await Promise.all(uploads.map((route) => route.abort()));
  await captureWithText(page, /can't confirm it yet/, 'paywall-unverified');
});

test('Paywall after a purchase that unlocks nothing', async ({ page }) => {
  await openPaywall(page);
  await refuseUploads(page, 'invalid_transaction');
  await answerStoreSheet(page, /^Subscribe/);
  await captureWithText(page, /couldn't confirm that purchase/, 'paywall-invalid');

  await refuseUploads(page, 'purchase_owned_by_other_account');
  await getButton(page, 'Restore').click();
  await captureWithText(page, /belongs to another account/, 'paywall-other-account');

  // As for an ended purchase, the upload succeeds and grants no entitlement.
  await page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status: 204 }));
  await getButton(page, 'Restore').click();
  await captureWithText(page, /they have ended/, 'paywall-ended');
});

test('Paywall placements', async ({ page }) => {
  await openTodayWithNewAccount(page);
  for (const placement of OTHER_PLACEMENTS) {
    await page.goto(`/paywall?placement=${placement}`);
    await captureWithText(page, '14 days free', `paywall-${placement.replace('_', '-')}`);
  }
  await getButton(page, 'Only want Partner Pass?').click();
  await captureWithText(page, /for sharing only/, 'paywall-partner-pass');
  await page.goto('/paywall?placement=open_path&store=none');
  await captureWithText(page, 'Premium is sold on iPhone only', 'paywall-android');
});

test('Subscription status', async ({ page }) => {
  const { session } = await openTodayWithNewAccount(page);
  await getButton(page, 'Profile').click();
  await captureWithText(page, 'Free plan', 'subscription-free');

  await queryDatabase(
    `insert into entitlements (user_id, kind, source, status, expires_at)
     values ($1, 'premium', 'subscription', 'grace', now() + interval '5 days')`,
    [session.userId],
  );
  await page.reload();
  await captureWithText(page, /^Your payment/, 'subscription-grace');
});

test('Subscription notices on Today', async ({ page }) => {
  const entitlement = { kind: 'premium', source: 'subscription' } as const;
  const { session } = await openTodayWithNewAccount(page, { entitlement });
  for (const { status, remainingDayCount, text } of [
    { status: 'trial', remainingDayCount: 2, text: /^Your free trial ends/ },
    { status: 'grace', remainingDayCount: 5, text: /^Your payment/ },
    { status: 'expired', remainingDayCount: -1, text: /^Premium ended/ },
  ]) {
    await queryDatabase(
      `update entitlements set status = $2, will_renew = true, expires_at = now() + make_interval(days => $3)
       where user_id = $1`,
      [session.userId, status, remainingDayCount],
    );
    await page.reload();
    await page.getByText(text).waitFor();
    await captureScreenAtSize(page, `subscription-notice-${status}`, { height: 1000 });
  }

  await getButton(page, 'Profile').click();
  await captureWithText(page, /^Ended on/, 'subscription-expired');
});

test('Privacy notice', async ({ page }) => {
  await page.goto('/privacy');
  await captureWithText(page, 'What we store', 'privacy');
  await captureScreenAtSize(page, 'privacy-full', { height: 2400 });
});
