import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import { use, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { ProfileContext } from '../../account/profile-context';
import { useSession } from '../../account/session-context';
import { deleteAccount } from '../../api/account-api';
import { hasErrorCode, NetworkError } from '../../api/api-error';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { NavigationHeader, QuestionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { FieldError, TextField } from '../../ui/text-field';
import { Tile } from '../../ui/tile';
import { useSubscriptionManagement } from '../paywall';
import { SignInAgainButton } from '../sync-status';

const CONFIRMATION_WORD = 'DELETE';
const TRACKER_HINT =
  "This removes everything you've logged, your photos and your partner links, from our server and from this phone. Partners lose access straight away. It can't be undone.";
const PARTNER_HINT =
  "This removes your account from our server and from this phone. Anyone you follow keeps their own data, and sees that your access has ended. It can't be undone.";

function describeFailure(error: Error): string {
  if (error instanceof NetworkError) {
    return 'Deleting your account needs a connection. Check yours, then try again.';
  }
  if (hasErrorCode(error, 'unauthorized')) return 'Sign in again, then delete your account.';
  return "We couldn't delete your account just now. Try again in a few minutes.";
}

/** The subscription row is always shown, because the cached entitlements can be out of date. */
function PreparationRows({ isTracker }: { isTracker: boolean }): ReactNode {
  const { hasSubscription, openSubscriptionManagement } = useSubscriptionManagement();
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="meal" icon={CreditCard} />}
        title="Manage subscription"
        subtitle={
          hasSubscription
            ? 'Your subscription continues until you cancel it with Apple.'
            : "Deleting your account doesn't cancel an App Store subscription."
        }
        onPress={openSubscriptionManagement}
      />
      {isTracker && (
        <ListRow
          leading={<Tile tone="primary" icon={Download} />}
          title="Export your data first"
          subtitle="Keep a copy, which you can import if you come back."
          onPress={() => router.push('/export')}
        />
      )}
    </ListCard>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { httpClient } = useAccount();
  const { endSession } = useSession();
  const isTracker = use(ProfileContext) !== null;
  const [typedWord, setTypedWord] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(httpClient),
    onSuccess() {
      toast.success('Your account has been deleted');
      return endSession();
    },
  });

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <Screen
      header={<NavigationHeader title="" />}
      footer={
        <>
          {deletion.error && <FieldError message={describeFailure(deletion.error)} />}
          <Button
            label="Delete my account"
            tone="menstrual"
            isDisabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
            isLoading={deletion.isPending}
            onPress={requestConfirmation}
          />
          <SignInAgainButton error={deletion.error} />
        </>
      }
    >
      <QuestionHeader title="Delete your account" hint={isTracker ? TRACKER_HINT : PARTNER_HINT} />
      <PreparationRows isTracker={isTracker} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to continue`}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isConfirming && (
        <Dialog
          title="Delete everything?"
          message="Your account and all of its data will be gone for good."
          isDestructive
          confirmAction={{ label: 'Delete for good', onPress: confirmDeletion }}
          cancelLabel="Keep my account"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
