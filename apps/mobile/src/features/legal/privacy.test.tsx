import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../../../../test/app/fake-services';
import { launchApp, pressControl } from '../../../../../test/app/render-app';

const operator = { name: 'Example Clinic', email: 'data@example.com' };

it('names the operator to a user who is signed out', async () => {
  launchApp(createFakeServices({ operator }), '/privacy');

  expect(await screen.findByText(/^Example Clinic runs this app/)).toBeOnTheScreen();
});

it('opens an email to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launchApp(createFakeServices({ operator }), '/privacy');

  await pressControl('Email us, data@example.com');

  expect(openUrl).toHaveBeenCalledWith('mailto:data@example.com');
});
