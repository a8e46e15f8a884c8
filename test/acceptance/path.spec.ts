import { expect, test } from '@playwright/test';
import { buildPathTask } from '../path-factories';
import { getPastDate, pushRecords, queryDatabase } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openTodayWithNewAccount,
  reconnectNetwork,
} from './support/app-actions';
import { generateServerPlan, PATH_ENTITLEMENT as entitlement } from './support/plans';

test('acceptance check 7: a milestone shows its date and planned value', async ({ page }) => {
  const plan = await generateServerPlan({
    startDate: '2026-02-09',
    goal: 'weight',
    startValue: 80,
    targetValue: 74,
  });
  await page.clock.setFixedTime('2026-03-10T12:00:00Z');
  await openTodayWithNewAccount(page, { entitlement, records: { pathPlan: [plan] } });
  await getTab(page, 'Path').click();

  await getButton(page, /^13 April/).click();

  await expect(page.getByRole('tooltip')).toHaveText(/^13 April\s*Planned 75\.5 kg$/);
});

test('a member sets up a plan and reads its first lesson', async ({ page }) => {
  await openTodayWithNewAccount(page, { entitlement });
  await getTab(page, 'Path').click();

  await getButton(page, 'Set up my Path').click();
  for (const stepText of ['1 of 5', '2 of 5', '3 of 5', '4 of 5']) {
    await page.getByText(stepText).waitFor();
    await getButton(page, 'Continue').click();
  }
  await getButton(page, 'Start my Path').click();
  await expect(page.getByText(/^Week 1 of 12/)).toBeVisible();
  await getButton(page, /, Lesson · /)
    .last()
    .click();

  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
});

test('a planned meal is logged in one tap and appears on Today', async ({ page }) => {
  const plan = await generateServerPlan({ startDate: getPastDate(0) });
  await openTodayWithNewAccount(page, { entitlement, records: { pathPlan: [plan] } });
  await getTab(page, 'Path').click();

  await getButton(page, 'Log dinner').click();
  await page.getByText('Logged', { exact: true }).waitFor();
  await getTab(page, 'Today').click();

  await expect(getButton(page, /, \d\d?:\d\d.* g protein/)).toBeVisible();
});

test('a task ticked offline and on another phone is stored once', async ({ page }) => {
  const plan = await generateServerPlan({ startDate: getPastDate(0) });
  const account = await openTodayWithNewAccount(page, {
    entitlement,
    records: { pathPlan: [plan] },
  });
  const lesson = page.getByRole('checkbox', { name: /^Lesson/ });
  await lesson.waitFor();
  await disconnectNetwork(page);
  await lesson.click();
  await page.getByRole('checkbox', { name: /^Action/ }).click();
  await pushRecords(account, { pathTask: [buildPathTask({ localDate: plan.startDate })] });

  await reconnectNetwork(page);

  const sql = 'select slot, is_done from path_tasks where user_id = $1 order by slot';
  await expect
    .poll(() => queryDatabase(sql, [account.session.userId]))
    .toEqual([
      { slot: 'action', is_done: true },
      { slot: 'lesson', is_done: true },
    ]);
});
