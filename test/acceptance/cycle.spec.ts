import { expect, test, type Page } from '@playwright/test';
import { getButton, openTodayWithNewAccount, pickDateOrTime } from './support/app-actions';

async function logPeriod(page: Page, startDate: string) {
  await getButton(page, 'Log a period').click();
  await getButton(page, 'Start date: Today').click();
  await pickDateOrTime(page, startDate);
  await getButton(page, 'Save').click();
}

test('acceptance check 4: periods on 1 Jan, 29 Jan and 28 Feb predict 29 March', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-10T09:00:00Z');
  await openTodayWithNewAccount(page);

  for (const startDate of ['2026-01-01', '2026-01-29', '2026-02-28'])
    await logPeriod(page, startDate);

  await expect(page.getByText('Next period around 29 March')).toBeVisible();
});
