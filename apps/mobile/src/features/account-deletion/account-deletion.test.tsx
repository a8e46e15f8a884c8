import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import { pressControl, renderApp, typeIntoField } from '../../../../../test/app/render-app';
import { buildEntitlement, buildPeriod } from '../../../../../test/factories';

const url = '/delete-account';

async function confirmDeletion() {
  await typeIntoField('Type DELETE to continue', 'DELETE');
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

it('does not delete until DELETE is typed', async () => {
  await renderApp({ url });

  await typeIntoField('Type DELETE to continue', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('tells a subscriber that the subscription continues', async () => {
  await renderApp({ url, entitlements: [buildEntitlement()] });

  expect(await screen.findByText(/^Your subscription continues/)).toBeOnTheScreen();
});

it.each([
  ['succeeds', () => null],
  ['had already succeeded', () => createErrorResponse('account_deleted')],
])("erases the phone's copy when the deletion %s", async (_name, handleDeletion) => {
  const fetch = createFakeFetch({ 'DELETE /v1/account': handleDeletion });
  const { services, userId } = await renderApp({ url, profile: null, services: { fetch } });

  await confirmDeletion();

  await screen.findByRole('button', { name: 'Continue with Google' });
  await waitFor(async () => {
    const connection = await services.databaseFiles.open(userId);
    expect(await connection.query('SELECT name FROM sqlite_master', [])).toEqual([]);
  });
});

it('keeps the data and asks for a connection when offline', async () => {
  const { listStoredRecords } = await renderApp({ url, records: { period: [buildPeriod()] } });

  await confirmDeletion();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(await listStoredRecords('period')).toHaveLength(1);
});

it('offers to sign in again when the session has expired', async () => {
  const fetch = createFakeFetch({
    'DELETE /v1/account': () => createErrorResponse('unauthorized'),
  });
  await renderApp({ url, services: { fetch } });
  await confirmDeletion();

  await pressControl('Sign in again');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

it('tells a partner that the people they follow keep their data', async () => {
  await renderApp({ url, profile: null });

  expect(await screen.findByText(/Anyone you follow keeps their own data/)).toBeOnTheScreen();
});
