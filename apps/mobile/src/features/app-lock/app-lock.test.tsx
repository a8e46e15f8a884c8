import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createFakeDeviceLock } from '../../../../../test/app/fake-device';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import { DEFAULT_TIME } from '../../../../../test/factories';
import type { LocalDatabase } from '../../storage/local-database';
import { writeLocalValue } from '../../storage/local-values';
import { IS_LOCK_ENABLED } from './lock-setting';

function enableLock(database: LocalDatabase) {
  return database.write((transaction) => writeLocalValue(transaction, IS_LOCK_ENABLED, true));
}

function interceptAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state: AppStateStatus) =>
    act(() => [...listeners].forEach((listener) => listener(state)));
}

it('hides every screen until the user authenticates', async () => {
  const deviceLock = createFakeDeviceLock({ authenticateUser: () => Promise.resolve(false) });

  await renderApp({ services: { deviceLock }, prepareDatabase: enableLock });

  await screen.findByText('Monday 15 June', { includeHiddenElements: true });
  expect(screen.queryByRole('button', { name: 'Profile' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it.each([
  [10_000, 1],
  [60_000, 2],
])('after %i ms in the background, has prompted %i times', async (absenceMs, expectedCount) => {
  const changeAppState = interceptAppState();
  const getTime = jest.fn(() => DEFAULT_TIME);
  const authenticateUser = jest.fn(() => Promise.resolve(true));
  const services = { clock: { getTime }, deviceLock: createFakeDeviceLock({ authenticateUser }) };
  await renderApp({ services, prepareDatabase: enableLock });
  await screen.findByRole('button', { name: 'Profile' });

  changeAppState('background');
  getTime.mockReturnValue(DEFAULT_TIME + absenceMs);
  changeAppState('active');

  await screen.findByRole('button', { name: 'Profile' });
  expect(authenticateUser).toHaveBeenCalledTimes(expectedCount);
});

it('covers the app switcher once the lock is turned on', async () => {
  const setSwitcherCover = jest.fn(() => Promise.resolve());
  await renderApp({
    url: '/profile',
    services: { deviceLock: createFakeDeviceLock({ setSwitcherCover }) },
  });

  await pressControl('App lock', 'switch');

  await waitFor(() => expect(setSwitcherCover).toHaveBeenLastCalledWith(true));
});

it('opens when the phone no longer has a passcode', async () => {
  const resolveFalse = () => Promise.resolve(false);
  const deviceLock = createFakeDeviceLock({
    isAvailable: resolveFalse,
    authenticateUser: resolveFalse,
  });

  await renderApp({ services: { deviceLock }, prepareDatabase: enableLock });

  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
});
