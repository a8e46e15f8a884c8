import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { fetchAuthProviders, fetchNonce } from '../../api/auth-api';
import { useServices } from '../../services/services-context';
import { TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { LegalLinks } from '../legal';
import { showSignInError, useAnonymousClient, useSignIn } from './use-sign-in';
import { WelcomeArtwork } from './welcome-artwork';

function SignInButtons(): ReactNode {
  const { signInProviders } = useServices();
  const client = useAnonymousClient();
  const signIn = useSignIn(showSignInError);
  const { data: serverProviders } = useQuery({
    queryKey: ['authProviders'],
    queryFn: () => fetchAuthProviders(client),
    retry: true,
  });
  const offeredProviders = signInProviders.filter(
    ({ id }) => serverProviders?.includes(id) ?? true,
  );
  return (
    <>
      {offeredProviders.map(({ id, Button, requestCredential }) => (
        <Button
          key={id}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(() => requestCredential(() => fetchNonce(client)))}
        />
      ))}
      {serverProviders?.includes('email') && (
        <TextButton
          label="Continue with email"
          icon={Mail}
          isDisabled={signIn.isPending}
          onPress={() => router.push('/sign-in/email')}
        />
      )}
      <Text variant="caption" color="textMuted" isCentered>
        No ads and no analytics. Your data stays yours.
      </Text>
      <LegalLinks />
    </>
  );
}

export function SignInScreen(): ReactNode {
  return (
    <Screen footer={<SignInButtons />}>
      <Column
        align="center"
        justify="center"
        gap="xxl"
        style={{ flexGrow: 1, paddingTop: SPACING.xxl }}
      >
        <WelcomeArtwork />
        <Column gap="md">
          <Text variant="title" role="heading" isCentered>
            Make sense of your PCOS
          </Text>
          <Text color="textMuted" isCentered>
            Track meals, symptoms and cycles of any length, and see honest patterns over time.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
