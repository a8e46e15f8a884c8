import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/text-field';
import { useLogMealNow, useSaveMeal } from '../use-save-meal';
import type { MealDraft } from './use-meal-draft';

interface ReviewFooterProps {
  draft: MealDraft;
  /** The problem that prevents saving, in the user's words. */
  error: string | undefined;
  /** True while the photo waits for its upload, when the meal can be stored without foods. */
  isQueued: boolean;
  isRepeatable: boolean;
  onFinish: () => void;
}

export function ReviewFooter(props: ReviewFooterProps): ReactNode {
  const { draft, error, isQueued, onFinish } = props;
  const { editedMeal, items } = draft;
  const saveMeal = useSaveMeal();
  const logMealNow = useLogMealNow();
  const [isSaving, setIsSaving] = useState(false);
  const hasItems = items.length > 0;

  // `isSaving` stays set after a success, so that a second tap cannot save during the transition.
  async function finishAfter(save: () => Promise<boolean>): Promise<void> {
    setIsSaving(true);
    if (await save()) onFinish();
    else setIsSaving(false);
  }

  if (props.isRepeatable) {
    return (
      <Button
        label="Log this again now"
        icon={Repeat}
        variant="tonal"
        isLoading={isSaving}
        onPress={() => finishAfter(() => logMealNow(items))}
      />
    );
  }
  return (
    <>
      <FieldError message={error} />
      <Button
        label={isQueued && !hasItems ? 'Done' : 'Save meal'}
        isDisabled={error !== undefined || !(hasItems || isQueued)}
        isLoading={isSaving}
        onPress={() => finishAfter(() => saveMeal({ ...editedMeal, items, isConfirmed: hasItems }))}
      />
    </>
  );
}
