import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import { FREE_HISTORY_DAY_COUNT } from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditableRecord, useRecord, useRejections } from '../../../account/use-records';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationHeader } from '../../../ui/headers';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { useHistoryLock } from '../../logs';
import { openPaywall } from '../../paywall';
import { MealReview } from './meal-review';

const MISSING_STATE = {
  illustration: plate,
  title: "This meal isn't here",
  message: 'It may have been deleted, on this phone or another.',
  action: { label: 'Go back', onPress: navigateBack },
};

const LOCKED_STATE = {
  illustration: lock,
  title: `This meal is over ${FREE_HISTORY_DAY_COUNT} days old`,
  message: "It's kept safe, and Premium opens it.",
  action: { label: 'See plans', onPress: () => openPaywall('history_locked') },
};

function UnavailableMeal({ state }: { state: typeof MISSING_STATE }): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Meal" />}>
      <EmptyState {...state} />
    </Screen>
  );
}

export function MealScreen(): ReactNode {
  const { mealId, isDraft } = useLocalSearchParams<{ mealId: string; isDraft?: string }>();
  const meal = useEditableRecord('meal', mealId);
  const analysis = useRecord('mealAnalysis', mealId);
  const isRejected = useRejections()?.some((rejection) => rejection.recordId === mealId);
  const { isRecordLocked } = useHistoryLock();
  if (meal === undefined || analysis === undefined) return <Screen />;
  if (meal === null) return <UnavailableMeal state={MISSING_STATE} />;

  // A meal that the user has yet to check opens at any age.
  if (meal.isConfirmed && isRecordLocked(meal)) return <UnavailableMeal state={LOCKED_STATE} />;

  const acceptedOrigin = isDraft === 'true' ? 'draft' : 'stored';
  return (
    <MealReview
      key={meal.id}
      meal={meal}
      analysis={analysis}
      origin={isRejected ? 'rejected' : acceptedOrigin}
    />
  );
}
