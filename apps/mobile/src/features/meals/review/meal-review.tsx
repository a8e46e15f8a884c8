import { noteSchema, validateEntryTime, type Meal, type MealAnalysis } from '@pcos/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { NavigationHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/screen';
import { DiscardChangesDialog, useLeaveGuard } from '../../../ui/use-leave-guard';
import { useSaveMeal } from '../use-save-meal';
import { KeepDraftDialog } from './keep-draft-dialog';
import { ReviewContent } from './review-content';
import { ReviewFooter } from './review-footer';
import { useAnalysisObstacle } from './use-analysis-obstacle';
import { useDeleteMeal } from './use-delete-meal';
import { useMealDraft } from './use-meal-draft';

interface MealReviewProps {
  meal: Meal;
  analysis: MealAnalysis | null;
  /**
   * `unsaved` exists only on this screen. `draft` is a photo just taken: stored so that it can be
   * analysed, but not yet kept by the user. `rejected` is an edit that the server refused.
   */
  origin: 'unsaved' | 'draft' | 'rejected' | 'stored';
}

function validateEdits(editedMeal: Meal, meal: Meal, now: number): string | undefined {
  const noteIssue = noteSchema.safeParse(editedMeal.note).error?.issues[0];
  return validateEntryTime(editedMeal, now, meal) ?? (noteIssue && `Note: ${noteIssue.message}`);
}

export function MealReview({ meal, analysis, origin }: MealReviewProps): ReactNode {
  const { clock } = useServices();
  const saveMeal = useSaveMeal();
  const deleteMeal = useDeleteMeal();
  const draft = useMealDraft(meal, analysis);
  const obstacle = useAnalysisObstacle(meal, analysis, origin === 'rejected');
  const isQueued = obstacle === 'queued' || obstacle === 'rejected';
  const isDraft = origin === 'draft' && !meal.isConfirmed && !isQueued;
  const isSavedMeal = origin === 'stored' && meal.isConfirmed;
  const { request, leaveScreen } = useLeaveGuard(draft.hasEdits || isDraft || origin === 'unsaved');
  const error = validateEdits(draft.editedMeal, meal, clock.getTime());

  async function discardMeal(): Promise<void> {
    request?.cancel();
    leaveScreen();
    if (origin !== 'unsaved') await deleteMeal(meal);
  }

  async function keepDraft(): Promise<void> {
    request?.cancel();
    if (error === undefined && (await saveMeal(draft.editedMeal))) leaveScreen();
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={isSavedMeal ? 'Edit meal' : 'Review meal'}
          trailing={
            <IconButton label="Delete meal" icon={Trash} color="textMuted" onPress={discardMeal} />
          }
        />
      }
      footer={
        <ReviewFooter
          draft={draft}
          error={error}
          isQueued={isQueued}
          isRepeatable={isSavedMeal && !draft.hasEdits}
          onFinish={leaveScreen}
        />
      }
    >
      <ReviewContent draft={draft} analysis={analysis} obstacle={obstacle} />
      {isDraft && request ? (
        <KeepDraftDialog onKeep={keepDraft} onDiscard={discardMeal} onCancel={request.cancel} />
      ) : (
        <DiscardChangesDialog request={request} />
      )}
    </Screen>
  );
}
