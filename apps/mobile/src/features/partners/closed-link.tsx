import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import { INVITE_LIFETIME_DAYS, linkSettingsSchema, type PartnerLink } from '@pcos/core';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useHasAccess } from '../../account/entitlements';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { openPaywall } from '../paywall';
import { INVITE_MESSAGES } from './error-messages';
import { RequestError } from './request-error';
import { useCreateInvite, useRevokeLink } from './use-links';

/** A link whose status is `expired` or `ended`. */
export function ClosedLink({ link }: { link: PartnerLink }): ReactNode {
  const isExpired = link.status === 'expired';
  return (
    <EmptyState
      illustration={chainLink}
      title={isExpired ? 'Invite expired' : 'Access ended'}
      message={
        isExpired
          ? `An invite lasts ${INVITE_LIFETIME_DAYS} days, and the one for ${link.partnerName} wasn't used.`
          : `${link.partnerName} no longer follows you, and sees nothing.`
      }
    />
  );
}

export function ClosedLinkFooter({ link }: { link: PartnerLink }): ReactNode {
  const canShare = useHasAccess('partner_sharing');
  const createInvite = useCreateInvite();
  const removeLink = useRevokeLink(link.id, navigateBack);

  function repeatInvite(): void {
    createInvite.mutate(linkSettingsSchema.parse(link), {
      onSuccess: ({ id }) => router.setParams({ linkId: id }),
    });
  }

  return (
    <>
      <RequestError error={createInvite.error} messages={INVITE_MESSAGES} />
      <Button
        label="Invite again"
        icon={UserPlus}
        isLoading={createInvite.isPending}
        onPress={canShare ? repeatInvite : () => openPaywall('partner_invite')}
      />
      <TextButton
        label="Remove from list"
        isDisabled={removeLink.isPending}
        onPress={() => removeLink.mutate()}
      />
    </>
  );
}
