import type { PathPlan, PathTask, Recipe, Routine } from '@pcos/core';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyCard } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CONTENT_ARTWORK, describeItem, LEVEL_LABELS, useFavouriteIds } from '../library';
import { ContentTile } from './content-tile';
import { SLOT_LABELS } from './slot-labels';
import { useSaveTask } from './use-save-task';

type SwapOption = Recipe | Routine;

interface SwapButtonProps extends Pick<PathTask, 'localDate' | 'slot'> {
  plan: PathPlan;
  hint: string;
  /** Called only while the sheet is open. */
  listOptions: () => SwapOption[];
}

function describeOption(item: SwapOption): string {
  if (item.kind === 'recipe') return describeItem(item);
  return `${describeItem(item)} · ${LEVEL_LABELS[item.level]}`;
}

function OptionList(props: {
  options: SwapOption[];
  onSelect: (id: string) => unknown;
}): ReactNode {
  const favouriteIds = useFavouriteIds();
  const [favourites, others] = partition(props.options, ({ id }) => favouriteIds.includes(id));
  return (
    <ListCard>
      {[...favourites, ...others].map((item) => {
        const isFavourite = favourites.includes(item);
        return (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={`${isFavourite ? 'Favourite · ' : ''}${describeOption(item)}`}
            leading={<ContentTile illustration={item.illustration} />}
            trailing={isFavourite ? <Icon source={Heart} color="primary" /> : null}
            onPress={() => props.onSelect(item.id)}
          />
        );
      })}
    </ListCard>
  );
}

function SwapOptions(props: SwapButtonProps & { onClose: () => void }): ReactNode {
  const { plan, localDate, slot, hint, listOptions, onClose } = props;
  const saveTask = useSaveTask(plan);
  const options = listOptions();

  async function swapContent(contentId: string): Promise<void> {
    if (await saveTask({ localDate, slot, contentId, isDone: false })) onClose();
  }

  function openPreferences(): void {
    onClose();
    router.push('/plan/adjust');
  }

  if (options.length === 0) {
    return (
      <EmptyCard
        illustration={CONTENT_ARTWORK.compass.illustration}
        title="Nothing else fits your answers"
        message="Allowing more time, or avoiding fewer foods, gives you more to choose from."
        action={{ label: 'Change your plan', onPress: openPreferences }}
      />
    );
  }
  return (
    <>
      <Text color="textMuted">{hint}</Text>
      <OptionList options={options} onSelect={swapContent} />
    </>
  );
}

/** Opens a sheet of replacements for one slot of one day, with the user's favourites first. */
export function SwapButton(props: SwapButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = `Swap ${SLOT_LABELS[props.slot].toLowerCase()}`;
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        label={label}
        icon={ArrowLeftRight}
        color="primary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <SheetBody>
            <SwapOptions {...props} onClose={closeSheet} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
