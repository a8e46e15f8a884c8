import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import {
  buildSupplement,
  buildSupplementEntry,
  buildSymptomEntry,
  buildWaterEntry,
} from '../../../../../test/factories';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('tap limits from Today', () => {
  it('adds water in 1 tap', async () => {
    await renderApp();

    await pressControl('Add 250 ml of water');

    expect(await findButton('Water today: 250 ml of 2 L')).toBeOnTheScreen();
  });

  it('takes a saved supplement in 1 tap', async () => {
    await renderApp({ records: { supplement: [buildSupplement()] } });

    await pressControl('Inositol, Morning', 'checkbox');

    expect(await findButton('Inositol, 12:00 · 2 g')).toBeOnTheScreen();
  });

  it('starts a period today in 2 taps', async () => {
    await renderApp();

    await pressControl('Log a period');
    await pressControl('Save');

    expect(await findButton(/^Cycle day 1\./)).toBeOnTheScreen();
  });

  it('logs a usual symptom at its last severity in 3 taps', async () => {
    const entry = buildSymptomEntry({ symptomKey: 'cramps', severity: 4, localDate: '2026-06-10' });
    await renderApp({ records: { logEntry: [entry] } });

    await pressControl('Log a symptom');
    await pressControl('Cramps', 'checkbox');
    await pressControl('Save');

    expect(await findButton('Cramps, 12:00 · Strong')).toBeOnTheScreen();
  });
});

describe('water counter', () => {
  it('steps by 8 fl oz in ounces', async () => {
    await renderApp({ profile: { volumeUnit: 'fl_oz' } });

    await pressControl('Add 8 fl oz of water');

    expect(await findButton('Water today: 8 fl oz of 64 fl oz')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    const playHaptic = jest.fn();
    await renderApp({ services: { playHaptic } });

    await pressControl('Add 250 ml of water');

    await waitFor(() => expect(playHaptic).toHaveBeenCalledTimes(1));
  });

  it('removes the addition with Undo', async () => {
    await renderApp();
    await pressControl('Add 250 ml of water');
    await findButton('Water today: 250 ml of 2 L');

    fireEvent.press(await screen.findByText('Undo'));

    expect(await findButton('Water today: 0 ml of 2 L')).toBeOnTheScreen();
  });

  it('stores nothing over the daily limit', async () => {
    const app = await renderApp({ records: { logEntry: [buildWaterEntry({ volumeMl: 9900 })] } });

    await pressControl('Add 250 ml of water');

    await screen.findByText('You can log up to 10 litres of water a day');
    expect(await app.listStoredRecords('logEntry')).toHaveLength(1);
  });

  it('counts for the new day when the app stays open past midnight', async () => {
    let now = Date.parse('2026-06-15T23:59:00Z');
    const app = await renderApp({
      services: { clock: { getTime: () => now } },
      records: { logEntry: [buildWaterEntry({ volumeMl: 500 })] },
    });
    await findButton('Water today: 500 ml of 2 L');

    now = Date.parse('2026-06-16T00:01:00Z');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await pressControl('Add 250 ml of water');

    await findButton('Water today: 250 ml of 2 L');
    expect(await app.listStoredRecords('logEntry')).toMatchObject([
      { localDate: '2026-06-16' },
      { localDate: '2026-06-15' },
    ]);
  });
});

it('deletes the dose when its check-off is pressed again', async () => {
  const supplement = buildSupplement();
  const entry = buildSupplementEntry({ supplementId: supplement.id, timeOfDay: 'morning' });
  const app = await renderApp({ records: { supplement: [supplement], logEntry: [entry] } });

  await pressControl('Inositol, Morning', 'checkbox');

  await screen.findByRole('checkbox', { name: 'Inositol, Morning', checked: false });
  expect(await app.listStoredRecords('logEntry')).toEqual([]);
});

it('adds a second as-needed dose and keeps the first', async () => {
  const supplement = buildSupplement({ name: 'Ibuprofen', dose: '', timesOfDay: [] });
  const entry = buildSupplementEntry({ name: 'Ibuprofen', supplementId: supplement.id });
  await renderApp({ records: { supplement: [supplement], logEntry: [entry] } });

  await pressControl('Log a dose of Ibuprofen');

  expect(await screen.findByText('2 doses logged')).toBeOnTheScreen();
});

it('stores one check-in for a double tap on "No symptoms today"', async () => {
  const app = await renderApp();
  const checkInButton = await findButton('No symptoms today');

  fireEvent.press(checkInButton);
  fireEvent.press(checkInButton);

  await findButton('No symptoms, 12:00');
  expect(await app.listStoredRecords('logEntry')).toMatchObject([{ type: 'no_symptoms' }]);
});

it('offers no check-in once today has a symptom', async () => {
  await renderApp({ records: { logEntry: [buildSymptomEntry()] } });

  await findButton(/^Fatigue, /);

  expect(screen.queryByRole('button', { name: 'No symptoms today' })).toBeNull();
});
