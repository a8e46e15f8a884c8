import { adjustPlan, type PlanPreferences } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useWriteRecords } from '../../../account/use-write-records';
import { useToday } from '../../../services/use-today';
import { createSave } from '../../../sync/record-write';
import { Button } from '../../../ui/button';
import { NavigationHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { DiscardChangesDialog, useLeaveGuard } from '../../../ui/use-leave-guard';
import { PlanGate } from '../plan-gate';
import type { ActivePath } from '../use-path';
import { FoodFields, RecipeCountBanner, TimeFields } from './preference-fields';

function AdjustForm({ path: { plan, context } }: { path: ActivePath }): ReactNode {
  const today = useToday();
  const writeRecords = useWriteRecords();
  const { values, setValues, dirty, submitForm, isSubmitting } = useFormik({
    initialValues: plan.preferences,
    onSubmit: savePreferences,
  });
  const { request, leaveScreen } = useLeaveGuard(dirty);
  const changeValues = (changes: Partial<PlanPreferences>): void =>
    void setValues({ ...values, ...changes });

  async function savePreferences(preferences: PlanPreferences): Promise<void> {
    const adjustedPlan = adjustPlan(plan, preferences, context, today);
    if (await writeRecords([createSave('pathPlan', adjustedPlan)])) leaveScreen();
  }

  return (
    <Screen
      header={<NavigationHeader title="Change your plan" />}
      footer={
        <>
          <RecipeCountBanner catalogue={context.catalogue} preferences={values} />
          <Button label="Update my plan" isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Text color="textMuted">
        Changes start today. Your goal, your dates and everything you have ticked stay.
      </Text>
      <TimeFields values={values} onChange={changeValues} />
      <FoodFields values={values} onChange={changeValues} />
      <DiscardChangesDialog request={request} />
    </Screen>
  );
}

export function AdjustScreen(): ReactNode {
  return <PlanGate>{(path) => <AdjustForm path={path} />}</PlanGate>;
}
