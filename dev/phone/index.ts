import { deviceServices } from '@pcos/mobile/src/native/device-services';
import { registerApp } from '@pcos/mobile/src/register-app';
import Constants from 'expo-constants';
import { EXAMPLE_OPERATOR } from './example-operator';
import { createFakeBilling } from './fake-billing';
import { fakeSignInProviders } from './fake-sign-in';
import { showPurchaseAlert } from './purchase-prompt';

// The development server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = `http://${hostname}:${String(process.env.EXPO_PUBLIC_API_PORT)}`;

registerApp({
  ...deviceServices,
  apiUrl,
  operator: EXAMPLE_OPERATOR,
  billing: createFakeBilling(apiUrl, showPurchaseAlert),
  signInProviders: fakeSignInProviders,
});
