import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ReactNode } from 'react';
import type { SignInButtonProps, SignInProvider } from '../services/sign-in-provider';
import { useAppTheme } from '../ui/theme';
import { OPACITY, SIZES } from '../ui/tokens';
import { isAppleCancellation, mapAppleCredential } from './sign-in-results';

const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } =
  AppleAuthentication;

function AppleButton({ onPress, isDisabled }: SignInButtonProps): ReactNode {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useAppTheme().dark ? WHITE : BLACK}
      cornerRadius={SIZES.button / 2}
      onPress={onPress}
      style={[
        { height: SIZES.button },
        isDisabled && { opacity: OPACITY.disabled, pointerEvents: 'none' },
      ]}
    />
  );
}

export const appleSignInProvider: SignInProvider = {
  id: 'apple',
  Button: AppleButton,
  async requestCredential(fetchNonce) {
    const nonce = await fetchNonce();
    // The module passes the nonce on unchanged, and the server compares its hash.
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    try {
      return mapAppleCredential(await AppleAuthentication.signInAsync({ nonce: nonceHash }), nonce);
    } catch (error) {
      if (isAppleCancellation(error)) return null;
      throw error;
    }
  },
};
