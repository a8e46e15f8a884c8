import type { AuthProvider } from '@pcos/core';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useProfile } from '../../account/profile-context';
import { ListCard } from '../../ui/card';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from '../legal';
import { SubscriptionSection } from '../paywall';
import { PartnerSection } from '../partners';
import { SyncBanners } from '../sync-status';
import { PREFERENCE_SECTIONS } from './preference-sections';
import { CareLinks, LinkRow, PrivacyLinks } from './profile-links';
import { SignOutButton } from './sign-out-button';

const PROVIDER_NAMES: Record<AuthProvider, string> = {
  apple: 'Apple',
  google: 'Google',
  email: 'an emailed code',
};

export function ProfileScreen(): ReactNode {
  const { session } = useAccount();
  const profile = useProfile();
  return (
    <Screen header={<NavigationHeader title="Profile" />}>
      <SyncBanners />
      <SubscriptionSection />
      <CareLinks />
      <SectionHeader title="About you" />
      <ListCard>
        {PREFERENCE_SECTIONS.map(({ id, title, icon, tone, describeValues }) => (
          <LinkRow
            key={id}
            {...{ title, icon, tone }}
            subtitle={describeValues(profile)}
            href={`/profile/${id}`}
          />
        ))}
      </ListCard>
      <PartnerSection />
      <PrivacyLinks />
      <SignOutButton />
      <LegalLinks />
      <Text variant="caption" color="textMuted" isCentered>
        Signed in with {PROVIDER_NAMES[session.authProvider]}
      </Text>
    </Screen>
  );
}
