import { noop } from 'es-toolkit';
import { useFormik } from 'formik';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { useSession } from '../../account/session-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { Button, TextButton } from '../../ui/button';
import { QuestionHeader } from '../../ui/headers';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { StepProgress } from '../../ui/step-progress';
import { useAndroidBack } from '../../ui/use-android-back';
import { OnboardingGate, PartnerEntryButton } from '../partners';
import {
  createInitialDraft,
  createOnboardingWrites,
  STORED_DRAFT,
  type OnboardingDraft,
} from './onboarding-draft';
import { ONBOARDING_STEPS } from './onboarding-steps';

function OnboardingForm({ initialDraft }: { initialDraft: OnboardingDraft }): ReactNode {
  const account = useAccount();
  const { createId } = useServices();
  const { endSession } = useSession();
  const writeRecords = useWriteRecords();
  const { values, setValues, submitForm, isSubmitting } = useFormik({
    initialValues: initialDraft,
    async onSubmit(draft) {
      const ids = { userId: account.session.userId, periodId: createId() };
      const isSaved = await writeRecords(createOnboardingWrites(draft, ids));
      if (isSaved) await saveLocalValue(account, STORED_DRAFT, null);
    },
  });
  useEffect(
    () => void saveLocalValue(account, STORED_DRAFT, values).catch(noop),
    [account, values],
  );

  const { stepIndex } = values;
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  const changeDraft = (changes: Partial<OnboardingDraft>): void =>
    void setValues({ ...values, ...changes });
  const showPreviousStep =
    stepIndex > 0 ? (): void => changeDraft({ stepIndex: stepIndex - 1 }) : null;
  useAndroidBack(showPreviousStep);

  return (
    <Screen
      header={
        <StepProgress
          stepIndex={stepIndex}
          stepCount={ONBOARDING_STEPS.length}
          onBack={showPreviousStep}
        />
      }
      scrollKey={stepIndex}
      footer={
        <>
          <Button
            label={isLastStep ? 'Start tracking' : 'Continue'}
            isDisabled={isSubmitting || step.isAnswered?.(values) === false}
            onPress={isLastStep ? submitForm : () => changeDraft({ stepIndex: stepIndex + 1 })}
          />
          {stepIndex === 0 && (
            <Row justify="space-around" isWrapping>
              <PartnerEntryButton />
              <TextButton label="Sign out" onPress={endSession} />
            </Row>
          )}
        </>
      }
    >
      <QuestionHeader title={step.title} hint={step.hint} />
      {step.fieldGroups.map((FieldGroup, index) => (
        <FieldGroup key={index} values={values} onChange={changeDraft} />
      ))}
    </Screen>
  );
}

export function OnboardingScreen(): ReactNode {
  const { locale } = useServices();
  const storedDraft = useLocalValue(STORED_DRAFT);
  if (storedDraft === undefined) return null;
  return (
    <OnboardingGate>
      <OnboardingForm initialDraft={storedDraft ?? createInitialDraft(locale)} />
    </OnboardingGate>
  );
}
