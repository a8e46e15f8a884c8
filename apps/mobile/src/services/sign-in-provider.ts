import type { SignInRequest } from '@pcos/core';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  onPress: () => void;
  isDisabled: boolean;
}

export interface SignInProvider {
  id: 'apple' | 'google';
  Button: ComponentType<SignInButtonProps>;
  /** Shows the provider's sign-in sheet. Resolves with `null` when the user cancels. */
  requestCredential: (fetchNonce: () => Promise<string>) => Promise<SignInRequest | null>;
}
