import type { MealAnalysis, MealItem } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { FoodSheet, SEARCH_PAGE, type FoodSheetPage } from '../foods/food-sheet';
import { NutrientGrid } from '../nutrient-grid';
import { ScoreCard } from '../score-card';
import { AnalysisNotice, type AnalysisObstacle } from './analysis-notice';
import { CandidateCard } from './candidate-card';
import { replaceItem, type DraftItem } from './draft-item';
import { ItemList } from './item-list';
import { CookingFatChips, UnusedItemChips } from './item-suggestions';
import { MealDetails } from './meal-details';
import { MealPhoto } from './meal-photo';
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
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const hasItems = draft.items.length > 0;
  const uncertainItem = draft.draftItems.find((draftItem) => !draftItem.isConfident);

  function editItem(target: DraftItem): void {
    const onRemove = (): void => {
      draft.removeItem(target.key);
      setSheet(null);
    };
    setSheet({ page: { type: 'item', item: target.item, onRemove }, target });
  }

  function submitItem(item: MealItem): void {
    if (sheet?.target) draft.updateItem(replaceItem(sheet.target, item));
    else draft.addItem(item);
    setSheet(null);
  }

  return (
    <>
      <MealPhoto
        draft={draft}
        isAnalysing={obstacle === 'analysing'}
        isAnalysed={isPhotoAnalysed(analysis)}
        onSearch={() => setSheet({ page: SEARCH_PAGE })}
      />
      {obstacle && !hasItems && <AnalysisNotice mealId={draft.editedMeal.id} obstacle={obstacle} />}
      {analysis?.similarMealId && <SimilarMealCard mealId={analysis.similarMealId} draft={draft} />}
      {uncertainItem && (
        <CandidateCard
          draft={draft}
          draftItem={uncertainItem}
          onSearch={() => setSheet({ page: SEARCH_PAGE, target: uncertainItem })}
        />
      )}
      {hasItems && (
        <>
          <ScoreCard items={draft.items} />
          <NutrientGrid items={draft.items} />
        </>
      )}
      <ItemList draft={draft} onAdd={(page) => setSheet({ page })} onEdit={editItem} />
      <UnusedItemChips draft={draft} />
      {hasItems && <CookingFatChips draft={draft} />}
      <MealDetails draft={draft} />
      {sheet && (
        <FoodSheet initialPage={sheet.page} onSubmit={submitItem} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
