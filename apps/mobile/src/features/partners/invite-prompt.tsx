import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { ProfileContext } from '../../account/profile-context';
import { useServices } from '../../services/services-context';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { REDEEM_MESSAGES } from './error-messages';
import { InviteCodeCard } from './invite-code-card';
import { findInviteRefusal } from './invite-refusal';
import { InviteSummary } from './invite-summary';
import { savePendingInviteCode } from './pending-invite';
import { RequestError } from './request-error';
import { useRedeemInvite } from './use-follows';

/** Asks before redeeming the code of an opened link. */
export function InvitePrompt({ code }: { code: string }): ReactNode {
  const account = useAccount();
  const isTracker = use(ProfileContext) !== null;
  const { secureStorage } = useServices();
  const { mutate: redeemInvite, error, isPending, isSuccess } = useRedeemInvite();
  const removeCode = (): Promise<void> => savePendingInviteCode(secureStorage, account, null);

  function acceptInvite(): void {
    redeemInvite(code, {
      onSuccess(follow) {
        router.setParams({ followId: follow.id });
        void removeCode();
      },
    });
  }

  async function dismissInvite(): Promise<void> {
    await removeCode();
    if (isTracker) navigateBack();
  }

  const refusal = findInviteRefusal(error);
  if (refusal) {
    return (
      <Screen footer={<Button label="Close" onPress={dismissInvite} />}>
        <EmptyState illustration={chainLink} {...refusal} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <RequestError error={error} messages={REDEEM_MESSAGES} />
          <Button label="Accept invite" isLoading={isPending || isSuccess} onPress={acceptInvite} />
          <TextButton label="Not now" isDisabled={isPending} onPress={dismissInvite} />
        </>
      }
    >
      <InviteSummary>
        <InviteCodeCard code={code} caption="It's free, and they see nothing of yours" />
      </InviteSummary>
    </Screen>
  );
}
