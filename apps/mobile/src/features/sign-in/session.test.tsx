import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createFakeServices } from '../../../../../test/app/fake-services';
import { queueWaterEntry } from '../../../../../test/app/queue-water-entry';
import {
  launchApp,
  pressControl,
  renderApp,
  typeIntoField,
} from '../../../../../test/app/render-app';
import { buildProfile } from '../../../../../test/factories';
import { openLocalDatabase } from '../../storage/local-database';
import { listRecords } from '../../storage/record-queries';
import { countUnsyncedRecords } from '../../sync/outbox';

function buildSignInResponse() {
  const profile = buildProfile();
  return {
    session: { token: 'token', userId: profile.id, authProvider: 'email' },
    profile: {
      recordType: 'profile',
      recordId: profile.id,
      editedAt: 0,
      version: 1,
      payload: profile,
    },
  };
}

async function enterEmailCode(createSession: () => unknown) {
  const fetch = createFakeFetch({
    'GET /v1/auth/options': () => ({ providers: ['email'] }),
    'POST /v1/auth/email-code': () => null,
    'POST /v1/auth/sessions': createSession,
  });
  launchApp(createFakeServices({ fetch }));
  await pressControl('Continue with email');
  await typeIntoField('Email', 'Name@Example.com ');
  await pressControl('Send code');
  await typeIntoField('6-digit code', '123 456');
}

describe('signing in', () => {
  it('takes a returning user to Today before the first sync', async () => {
    await enterEmailCode(buildSignInResponse);

    expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('shows a wrong code beside its field', async () => {
    await enterEmailCode(() => createErrorResponse('invalid_credential'));

    expect(await screen.findByText("That code isn't right, or it has expired")).toBeOnTheScreen();
  });

  it('clears a wrong code when a new one is sent', async () => {
    await enterEmailCode(() => createErrorResponse('invalid_credential'));
    await screen.findByRole('alert');

    await pressControl('Send a new code');

    await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  });

  it('ignores a session that outlived a reinstall', async () => {
    const { services } = await renderApp();
    screen.unmount();

    launchApp(createFakeServices({ secureStorage: services.secureStorage }));

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});

describe('a database that fails to open', () => {
  it('can be discarded to reach Sign-in', async () => {
    const { services } = await renderApp();
    screen.unmount();
    jest.spyOn(services.databaseFiles, 'open').mockRejectedValue(new Error('Corrupt file'));
    launchApp(services);

    await pressControl('Sign in again');
    await pressControl('Remove and sign in');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('first says how many entries have not synced', async () => {
    await renderApp({ url: '/profile', prepareDatabase: queueWaterEntry });

    await pressControl('Sign out');

    expect(await screen.findByText("1 entry hasn't synced yet")).toBeOnTheScreen();
  });

  it("erases the phone's copy", async () => {
    const { services, userId } = await renderApp({ url: '/profile' });
    const deleteFile = jest.spyOn(services.databaseFiles, 'delete');

    await pressControl('Sign out');

    await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(userId));
  });
});

describe('a refused sync', () => {
  it('keeps the outbox through a new sign-in when the session has expired', async () => {
    const fetch = createFakeFetch({ 'POST /v1/sync': () => createErrorResponse('unauthorized') });
    const { database } = await renderApp({ services: { fetch }, prepareDatabase: queueWaterEntry });

    await pressControl('Sign in');
    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(await database.read(countUnsyncedRecords)).toBe(1);
  });

  it("erases the phone's copy when the account was deleted elsewhere", async () => {
    const fetch = createFakeFetch({
      'POST /v1/sync': () => createErrorResponse('account_deleted'),
    });
    const { services, userId } = await renderApp({ services: { fetch } });

    await screen.findByRole('button', { name: 'Continue with Google' });

    const database = await openLocalDatabase(await services.databaseFiles.open(userId));
    expect(await database.read((queryable) => listRecords(queryable, 'profile'))).toEqual([]);
  });
});
