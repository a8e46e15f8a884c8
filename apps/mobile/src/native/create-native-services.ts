import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Services } from '../services/services';
import { appStoreBilling } from './app-store-billing';
import { appleSignInProvider } from './apple-sign-in';
import { deviceServices } from './device-services';
import { createGoogleSignInProvider } from './google-sign-in';

/** The `extra` of app.config.ts. */
const releaseSettingsSchema = z.object({
  apiUrl: z.url(),
  termsUrl: z.url().optional(),
  operator: z.object({ name: z.string(), email: z.string() }),
  googleClientIds: z.object({ webClientId: z.string(), iosClientId: z.string() }),
});

export function createNativeServices(): Services {
  const { googleClientIds, ...settings } = releaseSettingsSchema.parse(Constants.expoConfig?.extra);
  const googleSignInProvider = createGoogleSignInProvider(googleClientIds);
  return {
    ...deviceServices,
    ...settings,
    billing: Platform.OS === 'ios' ? appStoreBilling : null,
    signInProviders:
      Platform.OS === 'ios' ? [appleSignInProvider, googleSignInProvider] : [googleSignInProvider],
  };
}
