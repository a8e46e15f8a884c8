import type { PartnerLink } from '@pcos/core';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { navigateBack } from '../../ui/navigate-back';
import { useRevokeLink } from './use-links';

const ACTIVE_LINK_TEXT = {
  label: 'Revoke access',
  confirmLabel: 'Revoke',
  title: 'Revoke their access?',
  message: "They'll stop seeing anything straight away. To share again, you'd send a new invite.",
  confirmation: 'Access revoked',
};

const PENDING_LINK_TEXT = {
  label: 'Withdraw invite',
  confirmLabel: 'Withdraw',
  title: 'Withdraw this invite?',
  message: 'The code and the link will stop working.',
  confirmation: 'Invite withdrawn',
};

export function RevokeButton({ link }: { link: PartnerLink }): ReactNode {
  const text = link.status === 'pending' ? PENDING_LINK_TEXT : ACTIVE_LINK_TEXT;
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeLink = useRevokeLink(link.id, () => {
    toast.success(text.confirmation);
    navigateBack();
  });

  function confirmRevocation(): void {
    setIsConfirming(false);
    revokeLink.mutate();
  }

  return (
    <>
      <Button
        label={text.label}
        icon={UserX}
        variant="tonal"
        tone="menstrual"
        isLoading={revokeLink.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={text.title}
          message={text.message}
          confirmAction={{ label: text.confirmLabel, onPress: confirmRevocation }}
          isDestructive
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
