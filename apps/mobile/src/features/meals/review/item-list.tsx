import { MAX_MEAL_ITEM_COUNT } from '@pcos/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { NEW_ITEM_PAGE, SEARCH_PAGE, type FoodSheetPage } from '../foods/food-sheet';
import type { DraftItem } from './draft-item';
import { ItemRow } from './item-row';
import type { MealDraft } from './use-meal-draft';

interface ItemListProps {
  draft: MealDraft;
  onAdd: (page: FoodSheetPage) => void;
  onEdit: (draftItem: DraftItem) => void;
}

function ManualEntryOptions({ onAdd }: Pick<ItemListProps, 'onAdd'>): ReactNode {
  return (
    <ListCard>
      <ListRow
        title="Search foods"
        subtitle="Everyday foods and dishes"
        leading={<Tile tone="meal" icon={Search} />}
        onPress={() => onAdd(SEARCH_PAGE)}
      />
      <ListRow
        title="Type nutrients"
        subtitle="From a label or a recipe"
        leading={<Tile tone="meal" icon={PencilLine} />}
        onPress={() => onAdd(NEW_ITEM_PAGE)}
      />
    </ListCard>
  );
}

export function ItemList({ draft, onAdd, onEdit }: ItemListProps): ReactNode {
  if (draft.items.length === 0) return <ManualEntryOptions onAdd={onAdd} />;
  return (
    <ListCard>
      {draft.draftItems.map((draftItem) => (
        <ItemRow
          key={draftItem.key}
          draftItem={draftItem}
          items={draft.items}
          onChange={draft.updateItem}
          onEdit={() => onEdit(draftItem)}
        />
      ))}
      <TextButton
        label={draft.isFull ? `A meal holds up to ${MAX_MEAL_ITEM_COUNT} foods` : 'Add a food'}
        icon={Plus}
        isDisabled={draft.isFull}
        onPress={() => onAdd(SEARCH_PAGE)}
        style={{ alignItems: 'flex-start' }}
      />
    </ListCard>
  );
}
