import { screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import { buildEntitlement, buildPause, buildPeriod } from '../../../../../test/factories';

// Today is 15 June 2026.

function buildPeriods(startDates: string[]) {
  return startDates.map((startDate) => buildPeriod({ startDate }));
}

describe('the cycle card', () => {
  it.each([
    ['no data', [], 'No period logged yet'],
    ['a period', ['2026-06-14'], 'On your period'],
    ['a date in 5 days', ['2026-03-22', '2026-04-21', '2026-05-21'], /^In 5 days · most likely /],
    [
      'a passed date',
      ['2026-03-16', '2026-04-15', '2026-05-15'],
      'Your period could start any day',
    ],
    [
      'a passed window',
      ['2026-02-20', '2026-03-22', '2026-04-21'],
      'If pregnancy is possible, take a test.',
    ],
    ['day 30 of a first cycle', ['2026-05-17'], 'Your period could start any day'],
    ['day 60 of a first cycle', ['2026-04-17'], 'Still learning your cycle'],
    [
      'cycles of 104 and 108 days',
      ['2025-10-01', '2026-01-13', '2026-05-01'],
      'Your cycles run 104 to 108 days',
    ],
  ])('describes %s', async (_state, startDates, expectedText) => {
    await renderApp({ records: { period: buildPeriods(startDates) } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('gives no countdown inside the wide window of "It varies"', async () => {
    await renderApp({
      profile: { cycleLengthDays: 35, isCycleLengthVariable: true },
      records: { period: buildPeriods(['2026-05-12']) },
    });

    expect(await screen.findByText(/^A rough guide · likely /)).toBeOnTheScreen();
    expect(screen.queryByText(/tomorrow/)).toBeNull();
  });

  it('shows no care notice during a pause', async () => {
    const pause = buildPause({ reason: 'pregnancy', startDate: '2026-02-01' });
    await renderApp({ records: { period: buildPeriods(['2026-01-01']), pause: [pause] } });

    await screen.findByText('Predictions are paused');

    expect(screen.queryByText(/days without a period/)).toBeNull();
  });

  it('removes a dismissed care notice', async () => {
    await renderApp({ records: { period: buildPeriods(['2026-03-01']) } });

    await pressControl('Dismiss: 106 days without a period');

    await waitFor(() => expect(screen.queryByText(/days without a period/)).toBeNull());
  });

  it('records a long bleed through "Still bleeding?"', async () => {
    await renderApp({ records: { period: buildPeriods(['2026-06-07']) } });

    await pressControl('Yes, still bleeding');

    expect(await screen.findByText('9 days of bleeding')).toBeOnTheScreen();
  });

  it('ends a period yesterday through "Still bleeding?"', async () => {
    const app = await renderApp({ records: { period: buildPeriods(['2026-06-10']) } });

    await pressControl('Ended yesterday');

    await screen.findByText('Period updated');
    expect(await app.listStoredRecords('period')).toMatchObject([{ endDate: '2026-06-14' }]);
  });
});

describe('the period form', () => {
  it('merges bleeding that resumes within 3 days into one period', async () => {
    const period = buildPeriod({ startDate: '2026-06-11', endDate: '2026-06-12' });
    const app = await renderApp({ records: { period: [period] } });
    await pressControl('Log a period');

    await pressControl('Save');
    await pressControl('Make it one period');

    await waitFor(async () =>
      expect(await app.listStoredRecords('period')).toMatchObject([
        { startDate: '2026-06-11', endDate: null, lastBleedingDate: '2026-06-15' },
      ]),
    );
  });

  it('refuses a period that overlaps another', async () => {
    const period = buildPeriod({ startDate: '2026-05-01', endDate: '2026-05-05' });
    await renderApp({ url: '/log?tab=period', records: { period: [period] } });

    await pressControl('Start date: Today');
    await pickDateOrTime('2026-05-03');

    expect(
      await screen.findByText('This overlaps the period that started on 1 May 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('stores a picked end date', async () => {
    const app = await renderApp({ records: { period: buildPeriods(['2026-06-12']) } });
    await pressControl('Log a period');

    await pressControl('End date: Choose a date');
    await pickDateOrTime('2026-06-14');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await app.listStoredRecords('period')).toMatchObject([{ endDate: '2026-06-14' }]),
    );
  });

  it('deletes a period', async () => {
    await renderApp({ records: { period: buildPeriods(['2026-06-12']) } });
    await pressControl('Log a period');

    await pressControl('Delete');

    expect(await screen.findByText('No period logged yet')).toBeOnTheScreen();
  });

  it('opens the current period so that it can be ended', async () => {
    const app = await renderApp({ records: { period: buildPeriods(['2026-06-12']) } });
    await pressControl('Log a period');

    await pressControl('Ended today', 'radio');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await app.listStoredRecords('period')).toMatchObject([
        { startDate: '2026-06-12', endDate: '2026-06-15' },
      ]),
    );
  });
});

describe('the cycle screen', () => {
  const SIX_START_DATES = [
    '2026-01-01',
    '2026-02-01',
    '2026-03-01',
    '2026-04-01',
    '2026-05-01',
    '2026-06-01',
  ];

  it.each([
    ['a free user', [], 4],
    ['a Premium member', [buildEntitlement()], 6],
  ])('lists the cycles that %s may see', async (_user, entitlements, expectedCount) => {
    await renderApp({
      url: '/cycle',
      entitlements,
      records: { period: buildPeriods(SIX_START_DATES) },
    });

    expect(await screen.findAllByRole('button', { name: /^Cycle from/ })).toHaveLength(
      expectedCount,
    );
  });

  it('adds a past period during a period, and keeps the current one', async () => {
    await renderApp({ url: '/cycle', records: { period: buildPeriods(['2026-06-14']) } });

    await pressControl('Add a period');
    await pressControl('Start date: Today');
    await pickDateOrTime('2026-05-01');
    await pressControl('Save');

    expect(await screen.findByLabelText('Cycle from 1 May, 44 days')).toBeOnTheScreen();
  });

  it('explains the date for "It varies" without calling 35 days a setting', async () => {
    await renderApp({
      url: '/cycle',
      profile: { cycleLengthDays: 35, isCycleLengthVariable: true },
    });

    expect(await screen.findByText(/^You told us that your cycle varies/)).toBeOnTheScreen();
  });

  it('counts no cycle day during a pause', async () => {
    const records = { period: buildPeriods(['2025-12-01']), pause: [buildPause()] };

    await renderApp({ url: '/cycle', records });

    expect(await screen.findByLabelText(/^Cycle from 1 Dec 2025, Paused, /)).toBeOnTheScreen();
  });

  it('ends a pause today', async () => {
    await renderApp({ url: '/cycle', records: { pause: [buildPause()] } });

    await pressControl(/^Hormonal contraception, Since/);
    await pressControl('Ended today', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Waiting for your next period')).toBeOnTheScreen();
  });

  it('excludes a cycle', async () => {
    await renderApp({ url: '/cycle', records: { period: buildPeriods(SIX_START_DATES) } });

    await pressControl(/^Cycle from 1 May/);
    await pressControl('Leave this cycle out of predictions', 'switch');
    await pressControl('Save');

    expect(await screen.findByText('Left out of predictions')).toBeOnTheScreen();
  });

  it('stops predictions when a pause is saved', async () => {
    await renderApp({ url: '/cycle', records: { period: buildPeriods(['2026-06-01']) } });

    await pressControl(/^Add a pause/);
    await pressControl('Pregnancy', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Predictions are paused')).toBeOnTheScreen();
  });
});
