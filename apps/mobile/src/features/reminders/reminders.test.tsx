import type { Reminder } from '@pcos/core';
import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { createFakeNotifications } from '../../../../../test/app/fake-device';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import { buildPeriod } from '../../../../../test/factories';

async function renderReminders(options: AppOptions = {}) {
  const scheduleReminders = jest.fn<Promise<void>, [Reminder[]]>().mockResolvedValue();
  const notifications = createFakeNotifications({ scheduleReminders });
  await renderApp({ url: '/profile', ...options, services: { notifications } });
  await pressControl('Reminders');
  return scheduleReminders;
}

it('schedules the check-in at the chosen time', async () => {
  const scheduleReminders = await renderReminders();

  await pressControl('Daily check-in', 'switch');
  await pressControl('Check-in reminder: 20:00');
  await pickDateOrTime('21:30');

  await waitFor(() =>
    expect(scheduleReminders).toHaveBeenLastCalledWith([
      { kind: 'check_in', minuteOfDay: 1290, date: null },
    ]),
  );
});

it('schedules the cycle reminder again when a period is logged', async () => {
  const period = ['2026-03-20', '2026-04-19', '2026-05-19'].map((startDate) =>
    buildPeriod({ startDate }),
  );
  const scheduleReminders = await renderReminders({ records: { period } });
  await pressControl('Period window', 'switch');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Log a period');
  await pressControl('Save');

  await waitFor(() => expect(scheduleReminders.mock.lastCall?.[0][0]?.date).toMatch(/^2026-07/));
});

it.each([
  [['2026-04-02', '2026-05-02', '2026-06-01'], /^Saturday,? 27 June$/],
  [[], 'Once there is a predicted window ahead'],
])('after periods on %j, dates the next cycle reminder as %s', async (startDates, expectedText) => {
  const period = startDates.map((startDate) => buildPeriod({ startDate }));
  await renderReminders({ records: { period } });

  await pressControl('Period window', 'switch');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('turns a reminder off again when the permission request fails', async () => {
  const requestPermission = () => Promise.reject(new Error('No activity is attached'));
  const notifications = createFakeNotifications({ requestPermission });
  await renderApp({ url: '/reminders', services: { notifications } });

  await pressControl('Daily check-in', 'switch');

  await screen.findByText(/^Couldn't change that reminder/);
  expect(screen.getByRole('switch', { name: 'Daily check-in' })).not.toBeChecked();
});

it('cancels every reminder at sign-out', async () => {
  const scheduleReminders = await renderReminders();
  await pressControl('Daily check-in', 'switch');
  await pressControl('Back');

  await pressControl('Sign out');

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(scheduleReminders).toHaveBeenLastCalledWith([]);
});

it('says when notifications are refused', async () => {
  const refuse = () => Promise.resolve(false);
  const notifications = createFakeNotifications({
    hasPermission: refuse,
    requestPermission: refuse,
  });
  await renderApp({ url: '/reminders', services: { notifications } });

  await pressControl('Daily check-in', 'switch');

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

it('opens the Log sheet when a check-in reminder launches the app', async () => {
  const notifications = createFakeNotifications({
    subscribeToTaps(listener) {
      listener('check_in');
      return noop;
    },
  });

  await renderApp({ services: { notifications } });

  expect(await screen.findByRole('heading', { name: 'How are you feeling?' })).toBeOnTheScreen();
});
