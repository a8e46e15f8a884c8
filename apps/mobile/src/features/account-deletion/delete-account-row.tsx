import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';

export function DeleteAccountRow(): ReactNode {
  return (
    <ListRow
      leading={<Tile tone="menstrual" icon={Trash} />}
      title="Delete account"
      onPress={() => router.push('/delete-account')}
    />
  );
}
