import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../../test/app/render-app';

it('stores both of two changes made in quick succession', async () => {
  const app = await renderApp({ url: '/profile/numbers' });

  await pressControl('Hide calories', 'switch');
  await pressControl('Hide weight', 'switch');

  await waitFor(async () =>
    expect(await app.listStoredRecords('profile')).toMatchObject([
      { hideCalories: true, hideMealScore: false, hideWeight: true },
    ]),
  );
});

it('names the hidden numbers', async () => {
  await renderApp({ url: '/profile', profile: { hideCalories: true, hideWeight: true } });

  expect(await screen.findByText('Hiding calories, weight')).toBeOnTheScreen();
});

it('opens Profile for an unknown section', async () => {
  await renderApp({ url: '/profile/no-such-section' });

  expect(await screen.findByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});
