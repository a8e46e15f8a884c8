import type { MealAnalysis, MealItem } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { useFoodCatalogue } from '../../../services/use-food-catalogue';
import { FoodSheet, SEARCH_PAGE, type FoodSheetPage } from '../foods/food-sheet';
import { getItemFood } from '../get-item-food';
import { NutrientGrid } from '../nutrient-grid';
import { ScoreCard } from '../score-card';
import { AnalysisNotice, type AnalysisObstacle } from './analysis-notice';
import { CandidateCard } from './candidate-card';
import { CookingFatChips } from './cooking-fat-chips';
import { replaceItem, type DraftItem } from './draft-item';
import { ItemList } from './item-list';
import { MealDetails } from './meal-details';
import { MealPhoto } from './meal-photo';
import { PlateCard } from './plate-card';
import { SimilarMealCard } from './similar-meal-card';
import type { MealDraft } from './use-meal-draft';

interface SheetRequest {
  page: FoodSheetPage;
  /** The item that the sheet's result replaces. Without one, the result is added. */
  target?: DraftItem;
}

interface ReviewContentProps {
  draft: MealDraft;
  analysis: MealAnalysis | null;
  obstacle: AnalysisObstacle | null;
}

function isPhotoAnalysed(analysis: MealAnalysis | null): boolean {
  return analysis?.status === 'ready' || analysis?.failureReason === 'no_food';
}

export function ReviewContent({ draft, analysis, obstacle }: ReviewContentProps): ReactNode {
  const catalogue = useFoodCatalogue();
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const hasItems = draft.items.length > 0;
  // The last one is the food that the user has just tapped in the photo.
  const uncertainItem = draft.draftItems.findLast((draftItem) => !draftItem.isConfident);

  function openSearch(): void {
    setSheet({ page: SEARCH_PAGE });
  }

  function editItem(target: DraftItem): void {
    const onRemove = (): void => {
      draft.removeItem(target.key);
      setSheet(null);
    };
    setSheet({ page: { type: 'item', item: target.item, onRemove }, target });
  }

  function submitItem(item: MealItem): void {
    if (sheet?.target)
      draft.updateItem(replaceItem(sheet.target, item, getItemFood(catalogue, item)));
    else draft.addItem(item);
    setSheet(null);
  }

  return (
    <>
      <MealPhoto
        draft={draft}
        isAnalysing={obstacle === 'analysing'}
        isAnalysed={isPhotoAnalysed(analysis)}
        onSearch={openSearch}
      />
      {obstacle && !hasItems && <AnalysisNotice mealId={draft.editedMeal.id} obstacle={obstacle} />}
      <SimilarMealCard draft={draft} />
      {uncertainItem && (
        <CandidateCard
          draft={draft}
          draftItem={uncertainItem}
          onSearch={() => setSheet({ page: SEARCH_PAGE, target: uncertainItem })}
        />
      )}
      <PlateCard draft={draft} onSearch={openSearch} />
      {hasItems && (
        <>
          <ScoreCard items={draft.items} />
          <NutrientGrid items={draft.items} />
        </>
      )}
      <ItemList draft={draft} onAdd={(page) => setSheet({ page })} onEdit={editItem} />
      {hasItems && <CookingFatChips draft={draft} />}
      <MealDetails draft={draft} />
      {sheet && (
        <FoodSheet initialPage={sheet.page} onSubmit={submitItem} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
