import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createFakeServices } from '../../../../../test/app/fake-services';
import {
  launchApp,
  pressControl,
  renderApp,
  typeIntoField,
} from '../../../../../test/app/render-app';
import { buildEntitlement } from '../../../../../test/factories';
import { createMemoryDataFiles } from '../../../../../test/storage/memory-data-files';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that presses the button: the latest listener that returns true handles it. */
function installBackButton(): () => void {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(() => void [...listeners].reverse().some((listener) => listener(event)));
}

afterEach(() => jest.restoreAllMocks());

it('returns from the emailed code to the address', async () => {
  const pressBack = installBackButton();
  const fetch = createFakeFetch({
    'GET /v1/auth/options': () => ({ providers: ['email'] }),
    'POST /v1/auth/email-code': () => null,
  });
  launchApp(createFakeServices({ fetch }));
  await pressControl('Continue with email');
  await typeIntoField('Email', 'name@example.com');
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');

  pressBack();

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('name@example.com');
});

it.each([
  { step: 'date order', csv: 'start\n03/01/2026', buttonName: 'Continue' },
  { step: 'preview', csv: 'start\n2026-01-03', buttonName: 'Import 1 period' },
])("returns from an import's $step to the choice of a file", async ({ csv, buttonName }) => {
  const pressBack = installBackButton();
  await renderApp({ url: '/import', services: { dataFiles: createMemoryDataFiles(csv) } });
  await pressControl('Choose a file');
  await screen.findByRole('button', { name: buttonName });

  pressBack();

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it("returns from the report's preview to its options", async () => {
  const pressBack = installBackButton();
  await renderApp({ url: '/report', entitlements: [buildEntitlement()] });
  await pressControl('Preview');
  await screen.findByRole('button', { name: 'Share PDF' });

  pressBack();

  expect(await screen.findByRole('button', { name: 'Preview' })).toBeOnTheScreen();
});

it('returns to the previous step of Onboarding', async () => {
  const pressBack = installBackButton();
  await renderApp({ profile: null });
  await pressControl('I agree to my health data being stored', 'checkbox');
  await pressControl('Continue');
  await screen.findByText('What would you like help with?');

  pressBack();

  expect(await screen.findByText('Your health data is yours')).toBeOnTheScreen();
});
