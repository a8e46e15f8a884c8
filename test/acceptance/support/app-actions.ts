import { syncResponseSchema } from '@pcos/core';
import { expect, type Locator, type Page, type Response } from '@playwright/test';
import { createAccount, type AccountOptions, type TestAccount } from './accounts';

const API_URL_PATTERN = '**/v1/**';
const FIRST_SYNC_TIMEOUT_MS = 300_000;

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** Signs in from the Sign-in screen. */
export async function signIn(page: Page, accountName: string): Promise<void> {
  await getButton(page, 'Continue with Google').click();
  await page.getByLabel('Or any account name').fill(accountName);
  await getButton(page, 'Sign in').click();
}

async function isLastSyncPage(response: Response): Promise<boolean> {
  if (!response.url().endsWith('/v1/sync') || !response.ok()) return false;
  return !syncResponseSchema.parse(await response.json()).hasMoreChanges;
}

/** Opens Today for an onboarded account, such as a demo account, and waits for its history. */
export async function openToday(page: Page, accountName: string): Promise<void> {
  await page.goto('/');
  const firstSync = page.waitForResponse(isLastSyncPage, { timeout: FIRST_SYNC_TIMEOUT_MS });
  await signIn(page, accountName);
  await firstSync;
  await expect(getButton(page, 'Profile')).toBeVisible();
}

export async function openTodayWithNewAccount(
  page: Page,
  options?: AccountOptions,
): Promise<TestAccount> {
  const account = await createAccount(options);
  await openToday(page, account.accountName);
  return account;
}

/** Answers the open picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page: Page, text: string): Promise<void> {
  await page.getByLabel(/^Pick a (date|time)$/).fill(text);
  await getButton(page, 'Done').click();
}

/** Cuts off the API and not the page's own files, so that a reload still restarts the app. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

export async function reconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.unroute(API_URL_PATTERN);
  await page.context().setOffline(false);
}

/** The address follows a closed screen asynchronously, and a reload would reopen that screen. */
export async function restartOnToday(page: Page): Promise<void> {
  await page.waitForURL('/');
  await page.reload();
}
