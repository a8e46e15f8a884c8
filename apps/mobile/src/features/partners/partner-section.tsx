import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { EnterCodeRow } from './enter-code-row';
import { useHasFollows } from './use-follows';

/** Profile's entry to sharing and to following. */
export function PartnerSection(): ReactNode {
  const hasFollows = useHasFollows();
  return (
    <>
      <SectionHeader title="Partners" />
      <ListCard>
        <ListRow
          leading={<Tile tone="menstrual" icon={HeartHandshake} />}
          title="Partner sharing"
          subtitle="Share only what you choose"
          onPress={() => router.push('/sharing')}
        />
        {hasFollows && (
          <ListRow
            leading={<Tile tone="luteal" icon={Users} />}
            title="Partner view"
            subtitle="What others share with you"
            onPress={() => router.push('/following')}
          />
        )}
        <EnterCodeRow />
      </ListCard>
    </>
  );
}
