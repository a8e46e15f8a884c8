import {
  MAX_MEAL_ITEM_COUNT,
  type EntryTime,
  type Meal,
  type MealAnalysis,
  type MealItem,
} from '@pcos/core';
import { useState } from 'react';
import { useServices } from '../../../services/services-context';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { getItemFood } from '../get-item-food';
import { createDetectedDraftItems, createDraftItem, type DraftItem } from './draft-item';

const NO_ANALYSIS = { items: [], similarMealId: null };

interface Edits {
  draftItems?: DraftItem[];
  entryTime?: EntryTime;
  note?: string;
  /** Set once the items are a copy of an earlier meal's, which supersedes the analysis. */
  isCopy?: boolean;
}

export interface MealDraft {
  /** The meal with the user's edits. Detected items are in it only after an edit of the items. */
  editedMeal: Meal;
  draftItems: DraftItem[];
  items: MealItem[];
  /** The analysis as it arrived. Empty once the meal is confirmed or copies an earlier one. */
  detectedItems: DraftItem[];
  /** The earlier meal to offer, for as long as `detectedItems` are offered. */
  similarMealId: string | null;
  hasEdits: boolean;
  isFull: boolean;
  /** Adds a copy of `draftItem`, and returns its key. */
  addDraftItem: (draftItem: DraftItem) => string;
  addItem: (item: MealItem) => void;
  updateItem: (draftItem: DraftItem) => void;
  removeItem: (key: string) => void;
  copyItems: (items: MealItem[]) => void;
  setEntryTime: (entryTime: EntryTime) => void;
  setNote: (note: string) => void;
}

/** Holds edits apart from `meal` and `analysis`, so that neither can overwrite one by syncing. */
export function useMealDraft(meal: Meal, analysis: MealAnalysis | null): MealDraft {
  const { createId } = useServices();
  const catalogue = useFoodCatalogue();
  const [edits, setEdits] = useState<Edits>({});

  function wrapItem(item: MealItem, key = createId()): DraftItem {
    return createDraftItem(key, item, getItemFood(catalogue, item));
  }

  const storedItems = meal.items.map((item, index) => wrapItem(item, `stored-${index}`));
  const { items: analysedItems, similarMealId } = analysis ?? NO_ANALYSIS;
  const detectedItems = createDetectedDraftItems(catalogue, analysedItems);
  const initialItems = storedItems.length > 0 ? storedItems : detectedItems;
  const draftItems = edits.draftItems ?? initialItems;
  const items = draftItems.map(({ item }) => item);
  const isAnalysisOffered = !meal.isConfirmed && !edits.isCopy;

  function editItems(edit: (currentItems: DraftItem[]) => DraftItem[]): void {
    setEdits((current) => ({ ...current, draftItems: edit(current.draftItems ?? initialItems) }));
  }

  function addDraftItem(draftItem: DraftItem): string {
    const key = createId();
    editItems((current) => [...current, { ...draftItem, key }].slice(0, MAX_MEAL_ITEM_COUNT));
    return key;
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
    detectedItems: isAnalysisOffered ? detectedItems : [],
    similarMealId: isAnalysisOffered ? similarMealId : null,
    hasEdits: Object.keys(edits).length > 0,
    isFull: draftItems.length >= MAX_MEAL_ITEM_COUNT,
    addDraftItem,
    addItem: (item) => addDraftItem(wrapItem(item)),
    updateItem: (updated) =>
      editItems((current) => current.map((other) => (other.key === updated.key ? updated : other))),
    removeItem: (key) => editItems((current) => current.filter((other) => other.key !== key)),
    copyItems(earlierItems) {
      const copies = earlierItems.map((item) => wrapItem(item));
      setEdits((current) => ({ ...current, draftItems: copies, isCopy: true }));
    },
    setEntryTime: (entryTime) => setEdits((current) => ({ ...current, entryTime })),
    setNote: (note) => setEdits((current) => ({ ...current, note })),
  };
}
