import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { SignInProvider } from '../services/sign-in-provider';
import { GoogleButton } from '../ui/google-button';
import { mapGoogleResponse } from './sign-in-results';

export interface GoogleClientIds {
  /** The audience of the ID token on both platforms. */
  webClientId: string;
  iosClientId: string;
}

export function createGoogleSignInProvider(clientIds: GoogleClientIds): SignInProvider {
  return {
    id: 'google',
    Button: GoogleButton,
    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      // The app has its own session. Leaving Google's makes the next sign-in offer every account.
      await GoogleSignin.signOut();
      return mapGoogleResponse(response);
    },
  };
}
