import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';

export function EnterCodeRow(): ReactNode {
  return (
    <ListRow
      leading={<Tile tone="meal" icon={Ticket} />}
      title="I have an invite code"
      onPress={() => router.push('/following/code')}
    />
  );
}
