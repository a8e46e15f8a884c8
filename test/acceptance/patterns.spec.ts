import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  buildHealthSample,
  buildNoSymptomsEntry,
  buildPeriod,
  buildSymptomEntry,
  buildWeightEntry,
} from '../factories';
import type { RecordSeed } from '../record-seed';
import { getPastDate, pushRecords } from './support/accounts';
import {
  disconnectNetwork,
  getButton,
  getTab,
  openTodayWithNewAccount,
  reconnectNetwork,
} from './support/app-actions';

const DISCOVERY_TITLE = 'You logged fatigue less often after 7 or more hours of sleep';

/** 90 days on which fatigue follows every short night. */
function buildSleepRecords(): RecordSeed {
  const days = range(1, 91).map((ageDays) => ({
    localDate: getPastDate(ageDays),
    isShortNight: ageDays % 3 === 0,
  }));
  return {
    healthSample: days.map(({ localDate, isShortNight }) =>
      buildHealthSample({ localDate, kind: 'sleep_minutes', value: isShortNight ? 350 : 470 }),
    ),
    logEntry: days.map(({ localDate, isShortNight }) =>
      isShortNight ? buildSymptomEntry({ localDate }) : buildNoSymptomsEntry({ localDate }),
    ),
  };
}

test('a free user keeps one discovery from all of their data after an offline restart', async ({
  page,
}) => {
  await openTodayWithNewAccount(page, { records: buildSleepRecords() });
  await getTab(page, 'Patterns').click();
  await page.getByText(DISCOVERY_TITLE).waitFor();

  await disconnectNetwork(page);
  await page.reload();

  await expect(getButton(page, /0 of 60 days.*30 of 30 days/)).toBeVisible();
  await expect(getButton(page, '3 more discoveries, Included with Premium')).toBeVisible();
});

test('discoveries refresh when new data syncs', async ({ page }) => {
  const account = await openTodayWithNewAccount(page);
  await getTab(page, 'Patterns').click();
  await page.getByText(/^Discoveries start/).waitFor();

  await pushRecords(account, buildSleepRecords());
  // A change of network starts a sync.
  await reconnectNetwork(page);

  await expect(page.getByText(DISCOVERY_TITLE)).toBeVisible();
});

test('a tapped bar of a custom symptom shows its counts offline', async ({ page }) => {
  const symptomKey = 'custom:chin hair';
  const logEntry = range(1, 6).map((ageDays) =>
    buildSymptomEntry({ localDate: getPastDate(ageDays), symptomKey }),
  );
  const period = [buildPeriod({ startDate: getPastDate(5) })];
  await openTodayWithNewAccount(page, { records: { logEntry, period } });
  await disconnectNetwork(page);
  await getTab(page, 'Patterns').click();

  await page
    .getByRole('figure', { name: 'chin hair by cycle phase' })
    .click({ position: { x: 40, y: 100 } });

  await expect(page.getByRole('tooltip')).toHaveText(/Period\s*5 of 5 days/);
});

test('a tap on the weight chart shows the nearest weigh-in', async ({ page }) => {
  const logEntry = [
    buildWeightEntry({ localDate: getPastDate(20), weightKg: 70.5 }),
    buildWeightEntry({ localDate: getPastDate(1), weightKg: 71.2 }),
  ];
  await openTodayWithNewAccount(page, { records: { logEntry } });
  await getTab(page, 'Patterns').click();

  await page.getByRole('figure', { name: /^Weight/ }).click({ position: { x: 50, y: 100 } });

  await expect(page.getByRole('tooltip')).toContainText('70.5 kg');
});

test('a member taps a day of the heat map to read its symptoms', async ({ page }) => {
  await openTodayWithNewAccount(page, {
    records: { logEntry: [buildSymptomEntry({ localDate: getPastDate(27), severity: 4 })] },
    entitlement: { kind: 'premium', source: 'subscription' },
  });
  await getTab(page, 'Patterns').click();
  await getButton(page, /^Body insights/).click();

  // The grid, not the row's label, receives the tap.
  await page.getByText('Fatigue', { exact: true }).click({ position: { x: 3, y: 3 }, force: true });

  await expect(page.getByText('Fatigue (strong)')).toBeVisible();
});
