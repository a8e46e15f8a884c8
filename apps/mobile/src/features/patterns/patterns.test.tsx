import { addDays, type Association, type DiscoveriesResponse, type LogEntry } from '@pcos/core';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import {
  buildEntitlement,
  buildHealthSample,
  buildMeal,
  buildNoSymptomsEntry,
  buildPeriod,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../../../../test/factories';
import { writeLocalValue } from '../../storage/local-values';
import { CACHED_DISCOVERIES } from './discoveries/use-discoveries';

const TODAY = '2026-06-15';
const PREMIUM = [buildEntitlement()];

const SLEEP_ASSOCIATION: Association = {
  kind: 'association',
  factor: { kind: 'metric', metric: 'sleepMinutes', threshold: 420 },
  symptomKey: 'fatigue',
  lagDays: 0,
  startDate: '2026-03-01',
  endDate: '2026-06-14',
  withFactor: { symptomDayCount: 8, observedDayCount: 41 },
  withoutFactor: { symptomDayCount: 22, observedDayCount: 36 },
  halves: [],
  comparisonCount: 96,
};
const SLEEP_TITLE = 'You logged fatigue less often after 7 or more hours of sleep';
const SCORE_ASSOCIATION: Association = {
  ...SLEEP_ASSOCIATION,
  factor: { kind: 'metric', metric: 'mealScore', threshold: 65 },
};

function listRecentDates(dayCount: number): string[] {
  return range(dayCount).map((ageDays) => addDays(TODAY, -ageDays));
}

function buildSymptomDays(dayCount: number, symptomKey = 'fatigue'): LogEntry[] {
  return listRecentDates(dayCount).map((localDate) => buildSymptomEntry({ localDate, symptomKey }));
}

function renderPatterns(options: AppOptions = {}) {
  return renderApp({ url: '/patterns', ...options });
}

function cacheDiscoveries(response: DiscoveriesResponse): AppOptions['prepareDatabase'] {
  return (database) =>
    database.write((transaction) => writeLocalValue(transaction, CACHED_DISCOVERIES, response));
}

describe('charts', () => {
  const LONG_RECORDS = {
    logEntry: buildSymptomDays(45),
    period: ['2026-04-15', '2026-05-13', '2026-06-10'].map((startDate) =>
      buildPeriod({ startDate }),
    ),
  };

  it('shows the progress towards the first chart', async () => {
    await renderPatterns({ records: { logEntry: buildSymptomDays(2) } });

    expect(await screen.findByText('3 check-ins to go')).toBeVisible();
  });

  it('asks for no second check-in on one day', async () => {
    await renderPatterns({ records: { logEntry: buildSymptomDays(1) } });

    await screen.findByText(/^Today is done/);

    expect(screen.queryByRole('button', { name: 'Log how you feel' })).toBeNull();
  });

  it('charts a symptom by week when no day has a phase', async () => {
    await renderPatterns({ records: { logEntry: buildSymptomDays(9) } });

    const description = /^Fatigue by week.* 2 Jun: 2 of 2 days. 9 Jun: 7 of 7 days$/;
    expect(await screen.findByLabelText(description)).toBeVisible();
  });

  it('names both years of a range that spans New Year', async () => {
    const logEntry = ['2025-12-30', '2026-01-02'].map((localDate) =>
      buildWeightEntry({ localDate }),
    );
    await renderPatterns({ entitlements: PREMIUM, records: { logEntry } });

    await pressControl('Time range: 3 months');
    await pressControl('1 year', 'radio');

    expect(await screen.findByLabelText(/^Weight, 30 Dec 2025 to 2 Jan 2026/)).toBeVisible();
  });

  it('charts a custom symptom by phase, with a text alternative', async () => {
    const logEntry = [
      ...buildSymptomDays(5, 'custom:Chin hair'),
      buildNoSymptomsEntry({ localDate: '2026-06-09' }),
    ];
    const period = ['2026-05-12', '2026-06-11'].map((startDate) => buildPeriod({ startDate }));

    await renderPatterns({ records: { logEntry, period } });

    const description =
      'Chin hair by cycle phase. Period: 5 of 5 days. Follicular: No days logged. Mid-cycle: No days logged. Luteal: 0 of 1 day';
    expect(await screen.findByLabelText(description)).toBeVisible();
  });

  it.each([
    { user: 'a free user', entitlements: [], dayCount: 30 },
    { user: 'a member', entitlements: PREMIUM, dayCount: 45 },
  ])('charts $dayCount of 45 days for $user', async ({ entitlements, dayCount }) => {
    await renderPatterns({ entitlements, records: LONG_RECORDS });

    expect(await screen.findByText(new RegExp(`fatigue on ${dayCount} of`))).toBeVisible();
  });

  it('follows the chosen range', async () => {
    await renderPatterns({ entitlements: PREMIUM, records: LONG_RECORDS });

    await pressControl('Time range: 3 months');
    await pressControl('30 days', 'radio');

    expect(await screen.findByText(/fatigue on 30 of 30 days/)).toBeVisible();
  });

  it("plots logged and imported weights on their dates, in the user's unit", async () => {
    const records = {
      logEntry: [buildWeightEntry({ localDate: '2026-04-20', weightKg: 70 })],
      healthSample: [buildHealthSample({ localDate: '2026-06-01', kind: 'weight', value: 71 })],
    };

    await renderPatterns({ entitlements: PREMIUM, profile: { weightUnit: 'lb' }, records });

    const description = 'Weight, 20 Apr to 1 Jun 2026. Lowest 154.3 lb. Highest 156.5 lb';
    expect(await screen.findByLabelText(description)).toBeVisible();
  });
});

describe('hidden numbers', () => {
  const dates = listRecentDates(6);
  const options = {
    entitlements: PREMIUM,
    profile: { hideCalories: true, hideMealScore: true, hideWeight: true },
    records: {
      logEntry: [
        ...buildSymptomDays(6),
        ...dates.map((localDate) => buildWeightEntry({ localDate })),
      ],
      meal: dates.map((localDate) => buildMeal({ localDate })),
      period: ['2026-05-12', '2026-06-11'].map((startDate) => buildPeriod({ startDate })),
      healthSample: dates.map((localDate) =>
        buildHealthSample({ localDate, kind: 'active_energy' }),
      ),
    },
    prepareDatabase: cacheDiscoveries({
      discoveries: [SCORE_ASSOCIATION, SLEEP_ASSOCIATION],
      lockedCount: 0,
    }),
  };

  it.each([
    { url: '/patterns', lastText: SLEEP_TITLE },
    { url: '/insights', lastText: 'Cycle to cycle' },
  ])('appear in no text or label of $url', async ({ url, lastText }) => {
    await renderApp({ ...options, url });
    await screen.findByText(lastText);

    const hiddenWords = /score|weigh|kg|calorie|kcal|energy/i;
    expect(screen.queryAllByText(hiddenWords)).toEqual([]);
    expect(screen.queryAllByLabelText(hiddenWords)).toEqual([]);
  });
});

describe('discoveries', () => {
  const freeResponse = { discoveries: [SLEEP_ASSOCIATION], lockedCount: 4 };

  it("shows the server's discovery with both counts", async () => {
    const fetch = createFakeFetch({ 'GET /v1/discoveries': () => freeResponse });

    await renderPatterns({ services: { fetch } });

    const label = `${SLEEP_TITLE}. 7 h or more: 8 of 41 days. Under 7 h: 22 of 36 days.`;
    expect(await screen.findByRole('button', { name: new RegExp(label) })).toBeVisible();
  });

  it('opens the evidence of a cached discovery offline', async () => {
    await renderPatterns({ prepareDatabase: cacheDiscoveries(freeResponse) });

    await pressControl(new RegExp(SLEEP_TITLE));

    expect(await screen.findByText(/We made 96 comparisons/)).toBeVisible();
  });

  it('locks all but one cached discovery after the entitlement has ended', async () => {
    const response = { discoveries: [SLEEP_ASSOCIATION, SCORE_ASSOCIATION], lockedCount: 0 };

    await renderPatterns({ prepareDatabase: cacheDiscoveries(response) });

    const name = '1 more discovery, Included with Premium';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('loads the discoveries on Retry after a server error', async () => {
    let isFailing = true;
    const fetch = createFakeFetch({
      'GET /v1/discoveries': () =>
        isFailing ? createErrorResponse('internal_error') : freeResponse,
    });
    await renderPatterns({ services: { fetch } });
    await screen.findByText("We couldn't load your discoveries.");

    isFailing = false;
    await pressControl('Retry');

    expect(await screen.findByText(SLEEP_TITLE)).toBeVisible();
  });
});
