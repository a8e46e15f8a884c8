import type { Page } from '@playwright/test';
import { buildWaterEntry } from '../../factories';
import { getPastDate, pushRecords, type TestAccount } from '../support/accounts';
import { disconnectNetwork, getButton, reconnectNetwork } from '../support/app-actions';
import { chooseImportFile } from '../support/privacy-actions';
import { openUrl, pressButton, type TourStop } from './tour-stop';

const AMBIGUOUS_CSV = 'start,end\n03/01/2026,07/01/2026';
const PARTLY_VALID_CSV = `start,end\n${getPastDate(40)},${getPastDate(35)}\nlast spring,`;
/** Another 250 ml exceeds the daily limit. */
const OTHER_PHONE_WATER_ML = 9900;

async function enableAppLock(page: Page): Promise<void> {
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
}

/** Starts on Today of the empty `account`, and changes its data and this phone's settings. */
export function listDataStops(account: TestAccount): TourStop[] {
  const logEntry = [buildWaterEntry({ loggedAt: Date.now(), volumeMl: OTHER_PHONE_WATER_ML })];
  return [
    {
      name: 'Sign out with an unsynced entry',
      route: '/profile',
      actions: [
        disconnectNetwork,
        pressButton('Add 250 ml of water'),
        (page) => getButton(page, /^Water today: 250 ml/).waitFor(),
        pressButton('Profile'),
        pressButton('Sign out'),
      ],
      readyText: 'Sign out anyway',
    },
    {
      name: 'Rejected entry',
      route: '/unsynced',
      actions: [
        pressButton('Stay signed in'),
        () => pushRecords(account, { logEntry }),
        reconnectNetwork,
        pressButton('Review'),
      ],
      readyText: /^Discard$/,
    },
    {
      name: 'Import: date order',
      route: '/import',
      actions: [openUrl('/import'), (page) => chooseImportFile(page, AMBIGUOUS_CSV)],
      readyText: 'Which date is',
    },
    {
      name: 'Import: preview',
      route: '/import',
      actions: [pressButton('Back'), (page) => chooseImportFile(page, PARTLY_VALID_CSV)],
      readyText: 'Ready to import',
    },
    {
      name: 'Import: result',
      route: '/import',
      actions: [pressButton(/^Import \d/)],
      readyText: / imported$/,
    },
    {
      name: 'Connected health data',
      route: '/health-data',
      actions: [openUrl('/health-data'), pressButton('Connect')],
      readyText: /^Updated/,
    },
    {
      name: 'Disconnect health data',
      route: '/health-data',
      actions: [pressButton('Disconnect')],
      readyText: 'Keep what was imported?',
    },
    {
      name: 'App lock',
      route: '/profile',
      actions: [openUrl('/profile'), enableAppLock, (page) => page.reload()],
      readyText: /^Unlock$/,
    },
  ];
}
