import type { LogEntry } from '@pcos/core';
import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import {
  buildEntitlement,
  buildMeal,
  buildPause,
  buildPeriod,
  buildSupplement,
  buildSupplementEntry,
  buildSymptomEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../../../test/factories';

function renderHistory(options?: AppOptions) {
  return renderApp({ url: '/history', ...options });
}

function renderPremiumHistory(logEntry: LogEntry[]) {
  return renderHistory({ entitlements: [buildEntitlement()], records: { logEntry } });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('calendar', () => {
  it('names the marks of a day in its label', async () => {
    const localDate = '2026-06-02';
    await renderHistory({
      records: {
        period: [buildPeriod()],
        meal: [buildMeal({ localDate })],
        logEntry: [buildSymptomEntry({ localDate })],
      },
    });

    expect(await findButton(/ 2 June, Period, Meal, Symptom$/)).toBeOnTheScreen();
  });

  it('marks the predicted window', async () => {
    await renderHistory({ records: { period: [buildPeriod()] } });

    expect(await screen.findByLabelText(/ 29 June, Period may start$/)).toBeOnTheScreen();
  });

  it('does not mark the past days of the predicted window', async () => {
    await renderHistory({ records: { period: [buildPeriod({ startDate: '2026-05-19' })] } });

    await findButton(/ 15 June, Today, Period may start$/);

    expect(screen.getByRole('button', { name: /^Sunday,? 14 June$/ })).toBeOnTheScreen();
  });

  it('does not invite entries in a future month', async () => {
    await renderHistory({ records: { period: [buildPeriod({ startDate: '2026-06-10' })] } });

    await pressControl('Next month');

    await findButton('Show June 2026');
    expect(screen.queryByText(/^No entries/)).toBeNull();
  });

  it('draws a period without an end for the usual period length only', async () => {
    await renderHistory({ records: { period: [buildPeriod()] } });

    await findButton(/ 5 June, Period$/);

    expect(screen.getByRole('button', { name: /^Saturday,? 6 June$/ })).toBeOnTheScreen();
  });

  it('returns to today on a new day', async () => {
    let now = Date.parse('2026-06-15T23:59:00Z');
    await renderHistory({ services: { clock: { getTime: () => now } } });
    await pressControl('Previous month');

    now = Date.parse('2026-06-16T07:00:00Z');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByRole('heading', { name: /16 June$/ })).toBeOnTheScreen();
  });

  it('reaches a month nine years ago in 3 taps', async () => {
    await renderPremiumHistory([buildSymptomEntry({ localDate: '2017-03-08' })]);

    await pressControl(/Choose a month$/);
    await pressControl('2017', 'radio');
    await pressControl('March 2017');

    expect(await findButton(/^Fatigue, /)).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('lists a weight entered later under its own date', async () => {
    await renderPremiumHistory([buildWeightEntry({ localDate: '2026-04-20' })]);

    await pressControl('Previous month');
    await pressControl('Previous month');

    await findButton('Weight, 12:00 · 70.5 kg');
    expect(screen.getByRole('heading', { name: /20 April$/ })).toBeOnTheScreen();
  });

  it('lists only the filtered type', async () => {
    await renderHistory({ records: { logEntry: [buildWeightEntry(), buildSymptomEntry()] } });
    await findButton(/^Fatigue, /);

    await pressControl('Weight', 'radio');

    await findButton(/^Weight, /);
    expect(screen.queryByRole('button', { name: /^Fatigue, / })).toBeNull();
  });

  it('starts at the pressed day', async () => {
    const logEntry = [buildSymptomEntry(), buildWeightEntry({ localDate: '2026-06-10' })];
    await renderHistory({ records: { logEntry } });

    await pressControl(/ 10 June, Other log$/);

    await findButton(/^Weight, /);
    expect(screen.queryByRole('button', { name: /^Fatigue, / })).toBeNull();
  });

  it("expands a day's water total to its entries", async () => {
    const logEntry = [buildWaterEntry(), buildWaterEntry({ volumeMl: 1000 })];
    await renderHistory({ records: { logEntry } });

    await pressControl('Water, 1.25 L · 2 drinks');

    expect(await findButton('Water, 12:00 · 1,000 ml')).toBeOnTheScreen();
  });

  it("summarises a day's doses in one row", async () => {
    const logEntry = ['Metformin', 'Inositol', 'Metformin'].map((name) =>
      buildSupplementEntry({ name }),
    );

    await renderHistory({ records: { logEntry } });

    expect(await findButton('3 doses, Inositol, Metformin ×2')).toBeOnTheScreen();
  });

  it('checks off a dose of a past day at its typical hour', async () => {
    const app = await renderHistory({ records: { supplement: [buildSupplement()] } });
    await pressControl(/^Sunday,? 14 June$/);

    await pressControl('Inositol, Evening', 'checkbox');

    await findButton('Inositol, 19:00 · 2 g');
    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ localDate: '2026-06-14' }]);
  });

  it.each([
    ['an ongoing period', '2026-06-15', 'Period started, Medium flow'],
    ['a past period', '2026-06-08', 'Period started, Medium flow · End not logged'],
  ])('describes %s that has no end date', async (_state, startDate, expectedLabel) => {
    await renderHistory({ records: { period: [buildPeriod({ startDate })] } });

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a new entry on the viewed day', async () => {
    await renderHistory();
    await pressControl(/^Sunday,? 14 June$/);

    await pressControl('Add an entry');

    expect(await findButton('Date: Yesterday')).toBeOnTheScreen();
  });

  it('keeps a gap of 117 days', async () => {
    const period = ['2026-02-18', '2026-06-15'].map((startDate) => buildPeriod({ startDate }));
    await renderHistory({ records: { period } });

    expect(await findButton(/^Period started, .*117 days since the last/)).toBeOnTheScreen();
  });

  it('continues the cycle day through spotting on day 40', async () => {
    const period = [buildPeriod({ startDate: '2026-05-07' })];
    const logEntry = [buildSymptomEntry({ symptomKey: 'spotting' })];
    await renderHistory({ records: { period, logEntry } });

    await findButton(/^Spotting, /);

    expect(screen.getByRole('heading', { name: /15 June · Cycle day 40$/ })).toBeOnTheScreen();
  });

  it('gives no cycle day during a pause', async () => {
    const period = [buildPeriod({ startDate: '2025-12-01' })];
    await renderHistory({ records: { period, pause: [buildPause()] } });

    expect(await screen.findByRole('heading', { name: /15 June$/ })).toBeOnTheScreen();
  });
});

describe('30-day lock', () => {
  it('shows the 30th day and nothing of the 31st', async () => {
    await renderHistory({
      records: {
        period: [buildPeriod({ startDate: '2026-05-14', endDate: '2026-05-16' })],
        logEntry: [
          buildWeightEntry({ localDate: '2026-05-17' }),
          buildSymptomEntry({ localDate: '2026-05-16' }),
        ],
      },
    });

    await pressControl('Previous month');

    await findButton(/^Weight, /);
    expect(screen.getByRole('button', { name: / 16 May, Locked$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Fatigue|Period)/ })).toBeNull();
  });

  it('offers no filter in a month that is wholly locked', async () => {
    await renderHistory();

    await pressControl('Previous month');
    await pressControl('Previous month');

    await findButton(/ 30 April, Locked$/);
    expect(screen.queryByRole('radio', { name: 'Meals' })).toBeNull();
  });

  it('does not open a locked entry from a link', async () => {
    const entry = buildWeightEntry({ localDate: '2026-05-01' });

    await renderApp({
      url: `/log?tab=weight&recordId=${entry.id}`,
      records: { logEntry: [entry] },
    });

    expect(await screen.findByText('This entry is over 30 days old')).toBeOnTheScreen();
  });
});
