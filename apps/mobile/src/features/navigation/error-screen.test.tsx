import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeCamera } from '../../../../../test/app/fake-camera';
import { pressControl, renderApp } from '../../../../../test/app/render-app';

/** Opens Meal Capture with a viewfinder that throws while it renders, and returns its mock. */
async function openCrashingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  const Viewfinder = jest.fn((): null => {
    throw new Error('Viewfinder failed to render');
  });
  await renderApp({ services: { camera: createFakeCamera({ Viewfinder }) } });
  await pressControl('Log a meal');
  await screen.findByText('Something went wrong');
  return Viewfinder;
}

it('goes back from a crashed screen to the one below it', async () => {
  await openCrashingScreen();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Log a meal' })).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('renders a crashed screen again on Retry', async () => {
  const Viewfinder = await openCrashingScreen();
  Viewfinder.mockReturnValue(null);

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Search foods' })).toBeOnTheScreen();
});
