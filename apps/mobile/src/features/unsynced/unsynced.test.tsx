import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import { buildPeriod, buildSupplement, buildWeightEntry } from '../../../../../test/factories';
import { rejections } from '../../storage/schema';
import { listRejections, type Rejection } from '../../sync/rejections';

function renderRejection(
  rejection: Omit<Rejection, 'recordId'> & { payload: { id: string } },
  options?: AppOptions,
) {
  const row = { ...rejection, recordId: rejection.payload.id };
  return renderApp({
    url: '/unsynced',
    prepareDatabase: (database) =>
      database.write(async (transaction) => transaction.insert(rejections).values(row)),
    ...options,
  });
}

const PERIOD_OVERLAP = {
  recordType: 'period',
  reason: 'period_overlap',
  payload: buildPeriod({ endDate: '2026-06-05' }),
} as const;

it('says what the entry was and why it failed', async () => {
  await renderRejection(PERIOD_OVERLAP);

  expect(await screen.findByText('1 Jun 2026 to 5 Jun 2026')).toBeOnTheScreen();
  expect(screen.getByText(/^It overlaps another period/)).toBeOnTheScreen();
});

it('removes a discarded entry', async () => {
  const app = await renderRejection(PERIOD_OVERLAP);

  await pressControl('Discard: Period');

  await screen.findByText('Nothing left to review');
  expect(await app.database.read(listRejections)).toEqual([]);
});

it('opens the rejected values in the editor, even on a locked date', async () => {
  const payload = buildWeightEntry({ localDate: '2026-01-10' });
  await renderRejection({ recordType: 'logEntry', reason: 'invalid_payload', payload });

  await pressControl('Edit: Weight');
  const weightField = await screen.findByLabelText('Weight in kg');
  // Loads the entries of that date, which validates the form again.
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(weightField).toHaveDisplayValue('70.5');
});

it('keeps a hidden weight hidden', async () => {
  await renderRejection(
    { recordType: 'logEntry', reason: 'future_date', payload: buildWeightEntry() },
    { profile: { hideWeight: true } },
  );

  expect(await screen.findByText('15 Jun 2026 · 12:00 · Hidden')).toBeOnTheScreen();
});

it('saves an entry without an editor again', async () => {
  const payload = buildSupplement();
  const app = await renderRejection({
    recordType: 'supplement',
    reason: 'invalid_payload',
    payload,
  });

  await pressControl('Try again: Your supplement list');

  await screen.findByText('Nothing left to review');
  expect(await app.listStoredRecords('supplement')).toEqual([payload]);
});
