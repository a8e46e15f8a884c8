import type { CustomFood, MealItem } from '@pcos/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteRecord, useWriteRecords } from '../../../account/use-write-records';
import { createSave } from '../../../sync/record-write';
import { Chip } from '../../../ui/chip';
import { createCustomFoodItem } from './food-sections';
import { ItemForm } from './item-form';

interface CustomFoodFormProps {
  food: CustomFood;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  onDeleted: () => void;
}

/** Edits a saved food. Meals hold copies of their foods, so they do not change. */
export function CustomFoodForm(props: CustomFoodFormProps): ReactNode {
  const { food } = props;
  const writeRecords = useWriteRecords();
  const deleteRecord = useDeleteRecord();

  async function saveFood(item: MealItem): Promise<void> {
    if (await writeRecords([createSave('customFood', { ...item, id: food.id })])) props.onSaved();
  }

  async function deleteFood(): Promise<void> {
    if (await deleteRecord('customFood', food, 'Removed from my foods')) props.onDeleted();
  }

  return (
    <ItemForm
      item={createCustomFoodItem(food)}
      isScaledByPortion={false}
      submitLabel="Save food"
      actions={<Chip label="Remove from my foods" icon={Trash} onPress={deleteFood} />}
      onDirtyChange={props.onDirtyChange}
      onSubmit={saveFood}
    />
  );
}
