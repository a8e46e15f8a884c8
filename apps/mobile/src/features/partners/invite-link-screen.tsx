import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import { inviteCodeSchema } from '@pcos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useSession } from '../../account/session-context';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignInButtons } from '../sign-in';
import { InviteSummary } from './invite-summary';
import { savePendingInviteCode } from './pending-invite';

function InviteHandler({ code }: { code: string }): ReactNode {
  const { secureStorage } = useServices();
  const { account } = useSession();
  const [isStored, setIsStored] = useState(false);

  useEffect(() => {
    savePendingInviteCode(secureStorage, account, code)
      .catch(() => toast.error("Couldn't keep this invite. Enter its code instead."))
      .finally(() => setIsStored(true));
  }, [secureStorage, account, code]);

  // `dismissTo` returns to a screen that is already in the stack instead of mounting a second one.
  useEffect(() => {
    if (isStored && account !== null) router.dismissTo('/following');
  }, [isStored, account]);

  if (!isStored || account !== null) return <Screen />;
  return (
    <Screen footer={<SignInButtons />}>
      <InviteSummary>
        <Text variant="bodyStrong" isCentered>
          Sign in to accept. It's free.
        </Text>
      </InviteSummary>
    </Screen>
  );
}

/** The public route of an invite link. It stores the code and never redeems it. */
export function InviteLinkScreen(): ReactNode {
  const { data: code } = inviteCodeSchema.safeParse(useLocalSearchParams().code);
  if (code !== undefined) return <InviteHandler key={code} code={code} />;
  return (
    <Screen>
      <EmptyState
        illustration={chainLink}
        title="This invite link is incomplete"
        message="Ask them to send it again, or enter the code from their message."
        action={{ label: 'Continue', onPress: navigateBack }}
      />
    </Screen>
  );
}
