import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import {
  countLinks,
  MAX_ACTIVE_PARTNER_COUNT,
  MAX_PENDING_INVITE_COUNT,
  type PartnerLink,
} from '@pcos/core';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useHasAccess } from '../../account/entitlements';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { openPaywall } from '../paywall';
import { describeLink } from './describe-link';
import { INVITE_MESSAGES } from './error-messages';
import { QueryFallback, StaleDataBanner } from './query-states';
import { RefreshableScreen } from './refreshable-screen';
import { SharingOnHoldCard } from './sharing-on-hold-card';
import { useLinks } from './use-links';

const LINK_GROUPS = [
  { title: 'Partners', statuses: ['active'], icon: HeartHandshake, tone: 'primary' },
  { title: 'Waiting to accept', statuses: ['pending'], icon: Mail, tone: 'meal' },
  { title: 'No longer active', statuses: ['expired', 'ended'], icon: UserX, tone: 'menstrual' },
] as const;

interface LinksProps {
  links: PartnerLink[];
}

function Introduction(): ReactNode {
  return (
    <>
      <EmptyState
        illustration={loveLetter}
        title="Share with someone you trust"
        message={`Invite up to ${MAX_ACTIVE_PARTNER_COUNT} people to follow as much or as little of your cycle as you like.`}
      />
      <ListCard>
        <ListRow
          leading={<Tile tone="primary" icon={Eye} />}
          title="You choose what they see"
          subtitle="Everything starts switched off"
        />
        <ListRow
          leading={<Tile tone="luteal" icon={HeartHandshake} />}
          title="They learn how to help"
          subtitle="With practical tips written for PCOS"
        />
        <ListRow
          leading={<Tile tone="menstrual" icon={UserX} />}
          title="Stop whenever you like"
          subtitle="Their access ends straight away"
        />
      </ListCard>
    </>
  );
}

function LinkGroup(props: LinksProps & { group: (typeof LINK_GROUPS)[number] }): ReactNode {
  const { title, statuses, icon, tone } = props.group;
  const formatter = useFormatter();
  const canShare = useHasAccess('partner_sharing');
  const links = props.links.filter((link) => statuses.some((status) => status === link.status));
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {links.map((link) => (
          <ListRow
            key={link.id}
            leading={<Tile tone={tone} icon={icon} />}
            title={link.partnerName}
            subtitle={describeLink(link, canShare, formatter)}
            onPress={() => router.push(`/sharing/${link.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function LinkList({ links }: LinksProps): ReactNode {
  const canShare = useHasAccess('partner_sharing');
  if (links.length === 0) return <Introduction />;
  return (
    <>
      {!canShare && <SharingOnHoldCard />}
      {LINK_GROUPS.map((group) => (
        <LinkGroup key={group.title} group={group} links={links} />
      ))}
    </>
  );
}

function getInviteNotice(links: PartnerLink[], canShare: boolean): string | null {
  if (!canShare) return INVITE_MESSAGES.entitlement_required;
  if (countLinks(links, 'active') >= MAX_ACTIVE_PARTNER_COUNT) return INVITE_MESSAGES.partner_limit;
  if (countLinks(links, 'pending') >= MAX_PENDING_INVITE_COUNT) return INVITE_MESSAGES.invite_limit;
  return null;
}

function InviteFooter({ links }: LinksProps): ReactNode {
  const canShare = useHasAccess('partner_sharing');
  const notice = getInviteNotice(links, canShare);
  return (
    <>
      <Button
        label="Invite someone"
        icon={UserPlus}
        isDisabled={canShare && notice !== null}
        onPress={() => (canShare ? router.push('/sharing/new') : openPaywall('partner_invite'))}
      />
      {notice !== null && (
        <Text variant="caption" color="textMuted" isCentered>
          {notice}
        </Text>
      )}
    </>
  );
}

export function SharingScreen(): ReactNode {
  const query = useLinks();
  const links = query.data;
  return (
    <RefreshableScreen
      header={<NavigationHeader title="Partner sharing" />}
      footer={links && <InviteFooter links={links} />}
      onRefresh={query.refetch}
    >
      {links && <StaleDataBanner query={query} />}
      {links ? <LinkList links={links} /> : <QueryFallback query={query} />}
    </RefreshableScreen>
  );
}
