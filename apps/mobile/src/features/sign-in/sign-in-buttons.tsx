import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { fetchAuthProviders, fetchNonce } from '../../api/auth-api';
import { useServices } from '../../services/services-context';
import { TextButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { LegalLinks } from '../legal';
import { describeSignInError, useAnonymousClient, useSignIn } from './use-sign-in';

/** The footer of a signed-out screen. */
export function SignInButtons(): ReactNode {
  const { signInProviders } = useServices();
  const client = useAnonymousClient();
  // At its usual position, the toast would cover the buttons.
  const signIn = useSignIn((error) =>
    toast.error(describeSignInError(error), { position: 'top-center' }),
  );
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
        No ads, no analytics. Your data is yours.
      </Text>
      <LegalLinks />
    </>
  );
}
