import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeFetch } from '../../../../../test/app/fake-fetch';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import { buildPeriod, buildSupplement } from '../../../../../test/factories';

/** Opens Today after the first page of a first sync, whose second page never arrives. */
async function renderDuringFirstSync(startDates: string[]) {
  const handleSync = jest
    .fn<unknown, []>(() => new Promise(noop))
    .mockReturnValueOnce({ outcomes: [], changes: [], cursor: 1, hasMoreChanges: true });
  await renderApp({
    records: { period: startDates.map((startDate) => buildPeriod({ startDate })) },
    services: { fetch: createFakeFetch({ 'POST /v1/sync': handleSync }) },
  });
  await screen.findByText('Fetching your cycles');
}

describe('while the history downloads', () => {
  it('does not say that nothing is logged', async () => {
    await renderDuringFirstSync([]);

    expect(screen.queryByText(/^(No period|Nothing) logged yet$/)).toBeNull();
  });

  it('draws no conclusion from an old period', async () => {
    await renderDuringFirstSync(['2021-03-01']);

    expect(screen.queryByText(/without a period|take a test/)).toBeNull();
  });
});

describe('the prompt to list supplements', () => {
  it('opens the empty list', async () => {
    await renderApp();

    await pressControl(/^Take anything regularly/);

    expect(await screen.findByText('Nothing on your list yet')).toBeOnTheScreen();
  });

  it('is absent once the list has an item', async () => {
    await renderApp({ records: { supplement: [buildSupplement()] } });

    await screen.findByText('To take today');

    expect(screen.queryByText('Take anything regularly?')).toBeNull();
  });
});
