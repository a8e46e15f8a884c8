import type { SignInButtonProps, SignInProvider } from '@pcos/mobile/src/services/sign-in-provider';
import { Button } from '@pcos/mobile/src/ui/button';
import { GoogleButton } from '@pcos/mobile/src/ui/google-button';
import type { ComponentType, ReactNode } from 'react';
import { create } from 'zustand';
import { AccountChooser } from './account-chooser';

type ResolveAccountName = (accountName: string | null) => void;

function createFakeProvider(
  id: SignInProvider['id'],
  ProviderButton: ComponentType<SignInButtonProps>,
): SignInProvider {
  const useChooser = create<{ resolve: ResolveAccountName | null }>(() => ({ resolve: null }));

  function ButtonWithChooser(props: SignInButtonProps): ReactNode {
    const { resolve } = useChooser();
    return (
      <>
        <ProviderButton {...props} />
        {resolve && <AccountChooser onChoose={resolve} />}
      </>
    );
  }

  return {
    id,
    Button: ButtonWithChooser,
    async requestCredential(fetchNonce) {
      const accountName = await new Promise<string | null>((resolve) =>
        useChooser.setState({ resolve }),
      );
      useChooser.setState({ resolve: null });
      if (accountName === null) return null;

      const token = `fake:${accountName}`;
      if (id === 'google') return { provider: id, idToken: token };
      return {
        provider: id,
        identityToken: token,
        authorizationCode: token,
        nonce: await fetchNonce(),
      };
    },
  };
}

function AppleButton(props: SignInButtonProps): ReactNode {
  return <Button label="Continue with Apple" {...props} />;
}

/** Only the development server accepts these credentials. */
export const fakeSignInProviders = [
  createFakeProvider('apple', AppleButton),
  createFakeProvider('google', GoogleButton),
];
