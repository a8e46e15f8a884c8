import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../../../test/app/render-app';
import {
  buildEntitlement,
  buildHealthSample,
  buildPause,
  buildPeriod,
  buildSymptomEntry,
} from '../../../../../../test/factories';
import type { RecordSeed } from '../../../../../../test/record-seed';

// Today is 15 June 2026.

function renderInsights(records: RecordSeed = {}) {
  return renderApp({ url: '/insights', entitlements: [buildEntitlement()], records });
}

function buildPeriods(startDates: string[]) {
  return startDates.map((startDate) => buildPeriod({ startDate }));
}

it('is locked for a free user who opens its route', async () => {
  await renderApp({ url: '/insights' });

  expect(await screen.findByText('Body insights come with Premium')).toBeVisible();
});

describe('a trend', () => {
  it("leaves today's unfinished steps out of its average", async () => {
    const healthSample = [
      buildHealthSample({ localDate: '2026-06-13', value: 8000 }),
      buildHealthSample({ localDate: '2026-06-14', value: 8000 }),
      buildHealthSample({ localDate: '2026-06-15', value: 200 }),
    ];

    await renderInsights({ healthSample });

    const finding = 'You averaged 8,000 steps a day, over 2 logged days.';
    expect(await screen.findByText(finding)).toBeVisible();
  });

  it('without data leads to the health data screen', async () => {
    await renderInsights();

    await pressControl('Connect health data');

    expect(await screen.findByRole('heading', { name: 'Health data' })).toBeVisible();
  });
});

describe('the cycle comparison', () => {
  it('counts a symptom in each cycle', async () => {
    const logEntry = ['2026-06-09', '2026-06-12', '2026-06-13'].map((localDate) =>
      buildSymptomEntry({ localDate }),
    );

    await renderInsights({ period: buildPeriods(['2026-05-12', '2026-06-11']), logEntry });

    const label = 'Fatigue, out of logged days. 12 May: 1 of 1. Current: 2 of 2';
    expect(await screen.findByLabelText(label)).toBeVisible();
  });

  it('has no row without a value', async () => {
    await renderInsights({ period: buildPeriods(['2026-05-12', '2026-06-11']) });

    await screen.findByText('Length');

    expect(screen.queryByText(/^Average|^Bleeding/)).toBeNull();
  });

  it('states the change in length', async () => {
    await renderInsights({ period: buildPeriods(['2026-04-02', '2026-05-12', '2026-06-11']) });

    expect(await screen.findByText(/was 10 days shorter than the one before/)).toBeVisible();
  });

  it('does not call a pregnancy a longer cycle', async () => {
    const period = buildPeriods(['2025-05-01', '2025-06-01', '2026-06-11']);
    const pause = [
      buildPause({ reason: 'pregnancy', startDate: '2025-07-01', endDate: '2026-03-01' }),
    ];
    await renderInsights({ period, pause });

    await screen.findByText('Length');

    expect(screen.queryByText(/than the one before/)).toBeNull();
  });
});
