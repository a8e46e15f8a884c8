import { expect, test, type Page } from '@playwright/test';
import { buildSymptomEntry, buildWaterEntry } from '../factories';
import { getPastDate, pushRecords, queryDatabase, type TestAccount } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openTodayWithNewAccount,
  reconnectNetwork,
} from './support/app-actions';

function formatDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
}

async function showMonthOf(page: Page, date: string): Promise<void> {
  await getButton(page, /Choose a month$/).click();
  await page.getByRole('radio', { name: date.slice(0, 4) }).click();
  await getButton(page, formatDate(date, { month: 'long', year: 'numeric' })).click();
}

function queryVolumes({ session }: TestAccount): Promise<unknown[]> {
  const sql = 'select volume_ml from log_entries where user_id = $1 order by volume_ml';
  return queryDatabase(sql, [session.userId]);
}

test('acceptance check 3: 400 kg disables Save and shows the range', async ({ page }) => {
  await openTodayWithNewAccount(page);
  await getButton(page, 'Log more').click();
  await getTab(page, 'Weight').click();

  await page.getByLabel('Weight in kg').fill('400');

  await expect(page.getByText('Enter a weight between 25 and 350 kg')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 5: a day 45 days ago is locked and opens the Paywall', async ({ page }) => {
  const localDate = getPastDate(45);
  await openTodayWithNewAccount(page, {
    records: { logEntry: [buildSymptomEntry({ localDate })] },
  });
  await getTab(page, 'History').click();
  await showMonthOf(page, localDate);

  const dayName = formatDate(localDate, { day: 'numeric', month: 'long' });
  await getButton(page, new RegExp(` ${dayName}, Locked$`)).click();

  await expect(page).toHaveURL(/\/paywall\?placement=history_locked/);
  await expect(getButton(page, /^Restore/)).toBeVisible();
});

test('water that another phone pushed over the limit is corrected and syncs', async ({ page }) => {
  const account = await openTodayWithNewAccount(page);
  await disconnectNetwork(page);
  await getButton(page, 'Add 250 ml of water').click();
  const otherPhoneEntry = buildWaterEntry({ loggedAt: Date.now(), volumeMl: 9900 });
  await pushRecords(account, { logEntry: [otherPhoneEntry] });
  await reconnectNetwork(page);

  await getButton(page, 'Review').click();
  await getButton(page, 'Edit: Water').click();
  await page.getByLabel('Amount in ml').fill('100');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Nothing left to review')).toBeVisible();
  await expect.poll(() => queryVolumes(account)).toEqual([{ volume_ml: 100 }, { volume_ml: 9900 }]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a period logged at 19:00 on 27 October starts on 27 October', async ({ page }) => {
    await page.clock.setFixedTime('2026-10-27T19:00:00-07:00');
    const { session } = await openTodayWithNewAccount(page);

    await getButton(page, 'Log a period').click();
    await getButton(page, 'Save').click();
    await getTab(page, 'History').click();

    await expect(getButton(page, /27 October, Today, Period$/)).toBeVisible();
    const sql = 'select start_date::text from periods where user_id = $1';
    await expect
      .poll(() => queryDatabase(sql, [session.userId]))
      .toEqual([{ start_date: '2026-10-27' }]);
  });

  test('an entry from Berlin keeps its date and clock time', async ({ page }) => {
    await page.clock.setFixedTime('2026-05-03T09:00:00-07:00');
    const loggedAt = Date.parse('2026-05-02T07:30:00+02:00');
    const entry = buildWaterEntry({ loggedAt, utcOffsetMinutes: 120 });
    await openTodayWithNewAccount(page, { records: { logEntry: [entry] } });

    await getTab(page, 'History').click();

    await expect(getButton(page, / 2 May, Other log$/)).toBeVisible();
    await expect(getButton(page, /^Water, 0?7:30 · 250 ml$/)).toBeVisible();
  });
});
