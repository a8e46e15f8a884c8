import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createDeletion, createSave } from '../../sync/record-write';
import { useColors } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import type { LibraryItem } from './open-content';

const HEART_SIZE = 22;

interface FavouriteButtonProps extends Pick<TouchableProps, 'style'> {
  item: LibraryItem;
  tone?: Tone;
}

export function FavouriteButton({
  item,
  tone = 'primary',
  style,
}: FavouriteButtonProps): ReactNode {
  const color = useColors()[tone];
  const { createId, playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  const favourites = (useRecords('favourite') ?? []).filter(
    ({ contentId }) => contentId === item.id,
  );
  const isFavourite = favourites.length > 0;

  async function toggleFavourite(): Promise<void> {
    const writes = isFavourite
      ? favourites.map(({ id }) => createDeletion('favourite', id))
      : [createSave('favourite', { id: createId(), contentId: item.id })];
    if (await writeRecords(writes)) playHaptic();
  }

  return (
    <Touchable
      label={`Save to favourites: ${item.title}`}
      role="checkbox"
      aria-checked={isFavourite}
      onPress={toggleFavourite}
      style={[{ alignItems: 'center' }, style]}
    >
      <Heart color={color} fill={isFavourite ? color : 'none'} size={HEART_SIZE} aria-hidden />
    </Touchable>
  );
}
