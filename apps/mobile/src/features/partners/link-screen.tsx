import chainLink from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import type { PartnerLink } from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useHasAccess } from '../../account/entitlements';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader, TabHeader } from '../../ui/headers';
import { ClosedLink, ClosedLinkFooter } from './closed-link';
import { createInviteMessage, formatExpiryDate } from './describe-link';
import { EditNamesSheet } from './edit-names-sheet';
import { InviteCodeCard } from './invite-code-card';
import { QueryFallback, StaleDataBanner } from './query-states';
import { RefreshableScreen } from './refreshable-screen';
import { RevokeButton } from './revoke-button';
import { ShareFieldSwitches } from './share-field-switches';
import { SharingOnHoldCard } from './sharing-on-hold-card';
import { useLinks, useUpdateLink } from './use-links';

function ShareInviteButton({ link }: { link: PartnerLink }): ReactNode {
  const { apiUrl, shareText } = useServices();
  const shareInvite = (): Promise<unknown> =>
    shareText(createInviteMessage(link, apiUrl)).catch(() =>
      toast.error("Couldn't open sharing. You can give them the code instead."),
    );
  return <Button label="Send invite" icon={Share} onPress={shareInvite} />;
}

function OpenLink({ link }: { link: PartnerLink }): ReactNode {
  const formatter = useFormatter();
  const canShare = useHasAccess('partner_sharing');
  const updateLink = useUpdateLink(link.id);
  const [isEditingNames, setIsEditingNames] = useState(false);
  // After a failed update, the switches return to what the server holds.
  const { shareFields } = updateLink.isPending ? updateLink.variables : link;
  const isPending = link.status === 'pending';
  return (
    <>
      <TabHeader
        overline={isPending ? 'Invite for' : 'Sharing with'}
        title={link.partnerName}
        trailing={
          <IconButton
            label="Edit names"
            icon={Pencil}
            color="primary"
            backgroundColor="primaryContainer"
            isDisabled={updateLink.isPending}
            onPress={() => setIsEditingNames(true)}
          />
        }
      />
      {!canShare && <SharingOnHoldCard />}
      {canShare && isPending && (
        <InviteCodeCard
          code={link.code}
          caption={`Works once, for whoever uses it first, until ${formatExpiryDate(link, formatter)}`}
        />
      )}
      <ShareFieldSwitches
        shareFields={shareFields}
        onChange={(fields) => updateLink.mutate({ ...link, shareFields: fields })}
      />
      <RevokeButton link={link} />
      {isEditingNames && <EditNamesSheet link={link} onClose={() => setIsEditingNames(false)} />}
    </>
  );
}

function isOpenLink({ status }: PartnerLink): boolean {
  return status === 'pending' || status === 'active';
}

function LinkContent({ link }: { link: PartnerLink | undefined }): ReactNode {
  if (link === undefined) {
    return (
      <EmptyState
        illustration={chainLink}
        title="Access ended"
        message="Nothing is shared through this invite any more."
      />
    );
  }
  return isOpenLink(link) ? <OpenLink link={link} /> : <ClosedLink link={link} />;
}

export function LinkScreen(): ReactNode {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const query = useLinks();
  const canShare = useHasAccess('partner_sharing');
  const link = query.data?.find(({ id }) => id === linkId);

  function renderFooter(): ReactNode {
    if (link === undefined) return null;
    if (!isOpenLink(link)) return <ClosedLinkFooter link={link} />;
    return canShare && link.status === 'pending' && <ShareInviteButton link={link} />;
  }

  return (
    <RefreshableScreen
      header={<NavigationHeader title="Partner sharing" />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      {query.data && <StaleDataBanner query={query} />}
      {query.data ? <LinkContent link={link} /> : <QueryFallback query={query} />}
    </RefreshableScreen>
  );
}
