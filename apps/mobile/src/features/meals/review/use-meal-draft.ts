import {
  MAX_MEAL_ITEM_COUNT,
  type EntryTime,
  type Meal,
  type MealAnalysis,
  type MealItem,
} from '@pcos/core';
import { useState } from 'react';
import { useServices } from '../../../services/services-context';
import {
  createDetectedDraftItem,
  createDraftItem,
  listUnusedItems,
  type DraftItem,
} from './draft-item';

interface Edits {
  draftItems?: DraftItem[];
  entryTime?: EntryTime;
  note?: string;
}

export interface MealDraft {
  /** The meal with the user's edits. Detected items are in it only after an edit of the items. */
  editedMeal: Meal;
  draftItems: DraftItem[];
  items: MealItem[];
  /** Foods in the photo that the user removed, or that arrived after they entered their own. */
  unusedItems: DraftItem[];
  hasEdits: boolean;
  isFull: boolean;
  addDraftItem: (draftItem: DraftItem) => void;
  addItem: (item: MealItem) => void;
  updateItem: (draftItem: DraftItem) => void;
  removeItem: (key: string) => void;
  setItems: (items: MealItem[]) => void;
  setEntryTime: (entryTime: EntryTime) => void;
  setNote: (note: string) => void;
}

/** Holds edits apart from `meal` and `analysis`, so that neither can overwrite one by syncing. */
export function useMealDraft(meal: Meal, analysis: MealAnalysis | null): MealDraft {
  const { createId } = useServices();
  const [edits, setEdits] = useState<Edits>({});

  const storedItems = meal.items.map((item, index) => createDraftItem(`stored-${index}`, item));
  const detectedItems = (analysis?.items ?? []).map((item, index) =>
    createDetectedDraftItem(`detected-${index}`, item),
  );
  const initialItems = storedItems.length > 0 ? storedItems : detectedItems;
  const draftItems = edits.draftItems ?? initialItems;
  const items = draftItems.map(({ item }) => item);

  function editItems(edit: (currentItems: DraftItem[]) => DraftItem[]): void {
    setEdits((current) => ({ ...current, draftItems: edit(current.draftItems ?? initialItems) }));
  }

  function addDraftItem(draftItem: DraftItem): void {
    editItems((current) => [...current, draftItem].slice(0, MAX_MEAL_ITEM_COUNT));
  }

  return {
    editedMeal: {
      ...meal,
      ...edits.entryTime,
      items: edits.draftItems ? items : meal.items,
      note: edits.note ?? meal.note,
    },
    draftItems,
    items,
    unusedItems: meal.isConfirmed ? [] : listUnusedItems(detectedItems, draftItems),
    hasEdits: Object.keys(edits).length > 0,
    isFull: draftItems.length >= MAX_MEAL_ITEM_COUNT,
    addDraftItem,
    addItem: (item) => addDraftItem(createDraftItem(createId(), item)),
    updateItem: (updated) =>
      editItems((current) => current.map((other) => (other.key === updated.key ? updated : other))),
    removeItem: (key) => editItems((current) => current.filter((other) => other.key !== key)),
    setItems(newItems) {
      const newDraftItems = newItems.map((item) => createDraftItem(createId(), item));
      editItems(() => newDraftItems);
    },
    setEntryTime: (entryTime) => setEdits((current) => ({ ...current, entryTime })),
    setNote: (note) => setEdits((current) => ({ ...current, note })),
  };
}
