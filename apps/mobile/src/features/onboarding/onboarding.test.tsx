import { screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { launchApp, pressControl, renderApp } from '../../../../../test/app/render-app';

async function giveConsent() {
  await pressControl('I agree to my health data being stored', 'checkbox');
  await pressControl('Continue');
}

async function advanceToCycleStep() {
  await giveConsent();
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');
}

async function finishOnboarding() {
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Start tracking');
  await screen.findByRole('button', { name: 'Profile' });
}

it('does not continue without consent', async () => {
  await renderApp({ profile: null });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('opens the privacy notice before consent is given', async () => {
  await renderApp({ profile: null });

  await pressControl('Read the privacy notice');

  expect(await screen.findByRole('heading', { name: 'Privacy notice' })).toBeOnTheScreen();
});

it('resumes at the same step with its answers after a restart', async () => {
  const { services } = await renderApp({ profile: null });
  await giveConsent();
  await pressControl('Energy', 'checkbox');
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Energy' })).toBeChecked());

  screen.unmount();
  launchApp(services);

  expect(await screen.findByRole('checkbox', { name: 'Energy' })).toBeChecked();
});

it('shows day 1 when the period starts on the day of Onboarding', async () => {
  await renderApp({ profile: null });
  await advanceToCycleStep();

  await pressControl('Today', 'radio');
  await finishOnboarding();

  expect(screen.getByRole('button', { name: /^Cycle day 1\./ })).toBeOnTheScreen();
});

it('stores a chosen date as the last period', async () => {
  const app = await renderApp({ profile: null });
  await advanceToCycleStep();

  await pressControl('Last period: Choose a date');
  await pickDateOrTime('2026-05-20');
  await finishOnboarding();

  expect(await app.listStoredRecords('period')).toMatchObject([{ startDate: '2026-05-20' }]);
});

it('stores no period for "I don\'t remember"', async () => {
  const app = await renderApp({ profile: null });
  await advanceToCycleStep();

  await pressControl("I don't remember", 'radio');
  await finishOnboarding();

  expect(await app.listStoredRecords('period')).toEqual([]);
});

it('stores "It varies" as 35 days with a flag', async () => {
  const app = await renderApp({ profile: null });
  await advanceToCycleStep();
  await pressControl('Today', 'radio');
  await pressControl('Fairly steady', 'radio');
  await pressControl('Decrease cycle length');

  await pressControl('It varies', 'radio');
  await finishOnboarding();

  expect(await app.listStoredRecords('profile')).toMatchObject([
    { cycleLengthDays: 35, isCycleLengthVariable: true },
  ]);
});
