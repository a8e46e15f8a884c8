import type { Catalogue, PathPlan } from '@pcos/core';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { QuestionHeader } from '../../../ui/headers';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { StepProgress } from '../../../ui/step-progress';
import { useAndroidBack } from '../../../ui/use-android-back';
import { DiscardChangesDialog, useLeaveGuard } from '../../../ui/use-leave-guard';
import { useIsWeightTopicAllowed } from '../use-path';
import { getAim, type SetupAnswers, type SetupHistory } from './setup-answers';
import { listSetupSteps } from './setup-steps';
import { useStartPlan } from './use-start-plan';

interface SetupFormProps {
  catalogue: Catalogue;
  latestPlan: PathPlan | null;
  history: SetupHistory;
  /** True when starting this plan ends one that has days left. */
  isReplacingPlan: boolean;
  initialAnswers: SetupAnswers;
}

export function SetupForm(props: SetupFormProps): ReactNode {
  const { catalogue, latestPlan, history, initialAnswers } = props;
  // Read once, because the plan that this form saves is a running plan too.
  const [isReplacingPlan] = useState(props.isReplacingPlan);
  const startPlan = useStartPlan(catalogue, latestPlan);
  const [stepIndex, setStepIndex] = useState(0);
  const [isStarted, setIsStarted] = useState(false);
  const form = useFormik({ initialValues: initialAnswers, onSubmit: submitAnswers });
  const hasFoodConcern = form.values.foodConcern === 'yes';
  const isWeightAllowed = useIsWeightTopicAllowed({ hasFoodConcern }) ?? false;
  // A weight goal stops counting as chosen when a later answer or setting withdraws it.
  const isGoalWithdrawn = form.values.goal === 'weight' && !isWeightAllowed;
  const values = isGoalWithdrawn ? { ...form.values, goal: null } : form.values;
  const leaveGuard = useLeaveGuard(form.dirty && !isStarted);
  const showPreviousStep = stepIndex > 0 ? (): void => setStepIndex(stepIndex - 1) : null;
  useAndroidBack(showPreviousStep);
  useEffect(() => {
    if (isStarted) router.dismissTo('/path');
  }, [isStarted]);

  async function submitAnswers(): Promise<void> {
    const aim = getAim(values, history);
    if (aim === null) return;
    const isWeightNew = aim.goal === 'weight' && values.weight !== form.initialValues.weight;
    const request = { answers: values, aim, isWeightTopicAllowed: isWeightAllowed, isWeightNew };
    setIsStarted(await startPlan(request));
  }

  const changeAnswers = (changes: Partial<SetupAnswers>): void =>
    void form.setValues({ ...values, ...changes });
  const steps = listSetupSteps(
    { values, onChange: changeAnswers },
    { history, catalogue, isReplacingPlan },
  );
  const step = steps[stepIndex] ?? steps[0];
  const isLastStep = stepIndex === steps.length - 1;
  return (
    <Screen
      header={
        <StepProgress
          stepIndex={stepIndex}
          stepCount={steps.length}
          onBack={showPreviousStep ?? navigateBack}
        />
      }
      scrollKey={stepIndex}
      footer={
        <>
          {step.notice}
          <Button
            label={isLastStep ? 'Start my Path' : 'Continue'}
            isDisabled={!step.isAnswered}
            isLoading={form.isSubmitting}
            onPress={isLastStep ? form.submitForm : () => setStepIndex(stepIndex + 1)}
          />
        </>
      }
    >
      <QuestionHeader title={step.title} hint={step.hint} />
      {step.fields}
      <DiscardChangesDialog request={leaveGuard.request} />
    </Screen>
  );
}
