import LogOut from 'lucide-react-native/icons/log-out';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useSession } from '../../account/session-context';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { DeleteAccountRow } from '../account-deletion';
import { AppLockRow } from '../app-lock';
import { LegalLinks } from '../legal';
import { EnterCodeRow } from './enter-code-row';
import { startOnboarding } from './onboarding-gate';

/** A user who does not track has no Profile, so Partner view holds their account's actions. */
export function AccountSection(): ReactNode {
  const { endSession } = useSession();
  return (
    <>
      <SectionHeader title="Your account" />
      <ListCard>
        <EnterCodeRow />
        <ListRow
          leading={<Tile tone="primary" icon={Sprout} />}
          title="Track my own health"
          onPress={startOnboarding}
        />
        <AppLockRow />
        <ListRow
          leading={<Tile tone="water" icon={LogOut} />}
          title="Sign out"
          trailing={null}
          onPress={endSession}
        />
        <DeleteAccountRow />
      </ListCard>
      <LegalLinks />
    </>
  );
}
