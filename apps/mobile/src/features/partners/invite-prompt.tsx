import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useServices } from '../../services/services-context';
import { Button, TextButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { FieldError } from '../../ui/text-field';
import { describeError, REDEEM_MESSAGES } from './error-messages';
import { InviteSummary } from './invite-summary';
import { savePendingInviteCode } from './pending-invite';
import { useRedeemInvite } from './use-follows';

/** Asks before redeeming the code of an opened link. */
export function InvitePrompt({ code }: { code: string }): ReactNode {
  const account = useAccount();
  const { secureStorage } = useServices();
  const { mutate: redeemInvite, error, isPending, isSuccess } = useRedeemInvite();
  const closePrompt = (): Promise<void> => savePendingInviteCode(secureStorage, account, null);

  function acceptInvite(): void {
    redeemInvite(code, {
      onSuccess(follow) {
        router.setParams({ followId: follow.id });
        void closePrompt();
      },
    });
  }

  return (
    <Screen
      footer={
        <>
          {error && <FieldError message={describeError(error, REDEEM_MESSAGES)} />}
          <Button label="Accept invite" isLoading={isPending || isSuccess} onPress={acceptInvite} />
          <TextButton label="Not now" isDisabled={isPending} onPress={closePrompt} />
        </>
      }
    >
      <InviteSummary code={code} />
    </Screen>
  );
}
