import type { PathPlan, PathTask, Recipe, Routine } from '@pcos/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { EmptyCard } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CONTENT_ARTWORK, describeItem, LEVEL_LABELS } from '../library';
import { ContentTile } from './content-tile';
import { SLOT_LABELS } from './slot-labels';
import { useSaveTask } from './use-save-task';

interface SwapSheetProps extends Pick<PathTask, 'localDate' | 'slot'> {
  plan: PathPlan;
  hint: string;
  options: (Recipe | Routine)[];
  onClose: () => void;
}

function describeOption(item: Recipe | Routine): string {
  if (item.kind === 'recipe') return describeItem(item);
  return `${describeItem(item)} · ${LEVEL_LABELS[item.level]}`;
}

export function SwapSheet(props: SwapSheetProps): ReactNode {
  const { plan, localDate, slot, hint, options, onClose } = props;
  const saveTask = useSaveTask(plan);

  async function swapContent(contentId: string): Promise<void> {
    if (await saveTask({ localDate, slot, contentId, isDone: false })) onClose();
  }

  return (
    <Sheet title={`Swap ${SLOT_LABELS[slot].toLowerCase()}`} onClose={onClose}>
      <SheetBody>
        {options.length === 0 ? (
          <EmptyCard
            illustration={CONTENT_ARTWORK.compass.illustration}
            title="Nothing else fits your answers"
            message="Allowing more time, or avoiding fewer foods, gives you more to choose from."
          />
        ) : (
          <>
            <Text color="textMuted">{hint}</Text>
            <ListCard>
              {options.map((item) => (
                <ListRow
                  key={item.id}
                  title={item.title}
                  subtitle={describeOption(item)}
                  leading={<ContentTile illustration={item.illustration} />}
                  trailing={null}
                  onPress={() => swapContent(item.id)}
                />
              ))}
            </ListCard>
          </>
        )}
      </SheetBody>
    </Sheet>
  );
}
