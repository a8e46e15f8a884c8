import type { CustomFood, MealItem } from '@pcos/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWriteRecords } from '../../../account/use-write-records';
import { useServices } from '../../../services/services-context';
import { createSave } from '../../../sync/record-write';
import { Chip } from '../../../ui/chip';
import { Sheet } from '../../../ui/sheet';
import { DiscardChangesDialog } from '../../../ui/use-leave-guard';
import { CustomFoodForm } from './custom-food-form';
import { FoodSearch } from './food-search';
import { ItemForm } from './item-form';
import { createBlankItem } from './item-form-values';

export type FoodSheetPage =
  | { type: 'search' }
  | { type: 'newItem'; name: string }
  | { type: 'item'; item: MealItem; onRemove: () => void }
  | { type: 'customFood'; food: CustomFood };

export const SEARCH_PAGE: FoodSheetPage = { type: 'search' };
export const NEW_ITEM_PAGE: FoodSheetPage = { type: 'newItem', name: '' };

const TITLES: Record<FoodSheetPage['type'], string> = {
  search: 'Find a food',
  newItem: 'Type nutrients',
  item: 'Edit food',
  customFood: 'Edit my food',
};

interface FoodSheetProps {
  initialPage: FoodSheetPage;
  onSubmit: (item: MealItem) => void;
  onClose: () => void;
}

/** Yields one meal item. Its pages share a modal, because iOS presents only one at a time. */
export function FoodSheet({ initialPage, onSubmit, onClose }: FoodSheetProps): ReactNode {
  const { createId } = useServices();
  const writeRecords = useWriteRecords();
  const [page, setPage] = useState(initialPage);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  async function submitItem(item: MealItem, isSavedAsCustomFood: boolean): Promise<void> {
    const id = createId();
    const isSaved =
      isSavedAsCustomFood && (await writeRecords([createSave('customFood', { ...item, id })]));
    onSubmit(isSaved ? { ...item, foodId: id } : item);
  }

  /** Returns to the search from a form that it opened, and otherwise closes the sheet. */
  function leavePage(): void {
    setIsConfirmingClose(false);
    if (initialPage.type === 'search' && page.type !== 'search') setPage(SEARCH_PAGE);
    else onClose();
  }

  const formProps = { onDirtyChange: setIsDirty, onSubmit: submitItem };
  const closeRequest = { confirm: leavePage, cancel: () => setIsConfirmingClose(false) };
  return (
    <Sheet
      title={TITLES[page.type]}
      isTall
      onClose={() => (isDirty ? setIsConfirmingClose(true) : leavePage())}
    >
      {page.type === 'search' && (
        <FoodSearch
          onSelect={onSubmit}
          onTypeNutrients={(name) => setPage({ type: 'newItem', name })}
          onEditCustomFood={(food) => setPage({ type: 'customFood', food })}
        />
      )}
      {page.type === 'newItem' && (
        <ItemForm
          {...formProps}
          item={createBlankItem(page.name)}
          isScaledByPortion={false}
          submitLabel="Add to meal"
        />
      )}
      {page.type === 'item' && (
        <ItemForm
          {...formProps}
          item={page.item}
          isScaledByPortion
          submitLabel="Done"
          actions={
            <>
              <Chip label="Swap food" icon={ArrowLeftRight} onPress={() => setPage(SEARCH_PAGE)} />
              <Chip label="Remove" icon={Trash} onPress={page.onRemove} />
            </>
          }
        />
      )}
      {page.type === 'customFood' && (
        <CustomFoodForm
          food={page.food}
          onDirtyChange={setIsDirty}
          onSaved={leavePage}
          onDeleted={onClose}
        />
      )}
      <DiscardChangesDialog request={isConfirmingClose ? closeRequest : null} />
    </Sheet>
  );
}
