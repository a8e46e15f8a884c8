import { expect, test, type Page } from '@playwright/test';
import { queryDatabase } from './support/accounts';
import { getButton, openTodayWithNewAccount } from './support/app-actions';

async function runImport(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Resync')).toBeEnabled({ timeout: 60_000 });
}

test('acceptance check 9: resyncing twice leaves no duplicate health sample', async ({ page }) => {
  const { session } = await openTodayWithNewAccount(page);
  await getButton(page, 'Apple Health, Not connected').click();
  await runImport(page, 'Connect');

  await runImport(page, 'Resync');
  await runImport(page, 'Resync');

  const countSamples = () =>
    queryDatabase(
      `select count(*) filter (where kind = 'steps')::int as "stepDayCount",
        count(distinct kind)::int as "kindCount",
        (count(*) - count(distinct external_id))::int as "duplicateCount"
      from health_samples where user_id = $1`,
      [session.userId],
    );
  await expect.poll(countSamples).toEqual([{ stepDayCount: 90, kindCount: 5, duplicateCount: 0 }]);
});
