import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { formatCount } from '../../../format/format-count';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { openPaywall } from '../../paywall';

export function MoreDiscoveriesRow(props: { count: number; isLocked: boolean }): ReactNode {
  const { count, isLocked } = props;
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="luteal" icon={isLocked ? Lock : Sparkles} size={36} />}
        title={formatCount(count, 'more discovery', 'more discoveries')}
        subtitle={isLocked ? 'Included with Premium' : undefined}
        onPress={() => (isLocked ? openPaywall('discoveries') : router.push('/discoveries'))}
      />
    </ListCard>
  );
}
