import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import { ImportError, isWritten, type PlannedRecord } from '@pcos/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useAccount } from '../../../account/account-context';
import { useFormatter, type Formatter } from '../../../format/formatter';
import { useServices } from '../../../services/services-context';
import { Button, TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationHeader, QuestionHeader } from '../../../ui/headers';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { SwitchRow } from '../../../ui/switch-row';
import { FieldError } from '../../../ui/text-field';
import { useAndroidBack } from '../../../ui/use-android-back';
import { formatGroupedCount } from '../format-grouped-count';
import { ProgressCard } from '../progress-card';
import { useLongTask } from '../use-long-task';
import { describePlan, describeSource } from './describe-plan';
import { importContent, type ConfirmedImport } from './import-content';
import { PlanOverview } from './plan-overview';
import type { Preview } from './use-import-source';

function isProfileConflict({ recordType, outcome }: PlannedRecord): boolean {
  return recordType === 'profile' && outcome === 'conflict';
}

function describeFailure(error: Error): string {
  const cause =
    error instanceof ImportError
      ? error.message
      : "Couldn't import that. Check that your phone has free space, then try again.";
  return `${cause} Nothing was changed.`;
}

function formatWriteCount(
  { content }: Preview,
  plan: PlannedRecord[],
  formatter: Formatter,
): string {
  const noun = content.kind === 'periods' ? 'period' : 'entry';
  return formatGroupedCount(plan.filter(isWritten).length, noun, formatter);
}

function FinishedImport({ countText }: { countText: string }): ReactNode {
  return (
    <Screen footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        illustration={seedling}
        title={`${countText} imported`}
        message="Your history is saved on this phone, and syncs in the background."
      />
    </Screen>
  );
}

export function PreviewStep(props: { preview: Preview; onBack: () => void }): ReactNode {
  const { preview, onBack } = props;
  const { content } = preview;
  const account = useAccount();
  const { createId } = useServices();
  const formatter = useFormatter();
  const [shouldReplaceProfile, setShouldReplaceProfile] = useState(false);
  const plan = useMemo(
    () =>
      preview.plan.map((record) =>
        shouldReplaceProfile && isProfileConflict(record)
          ? { ...record, outcome: 'replaced' as const }
          : record,
      ),
    [preview, shouldReplaceProfile],
  );
  const sections = useMemo(
    () => describePlan(content, plan, formatter),
    [content, plan, formatter],
  );
  const task = useLongTask((request: ConfirmedImport, reportProgress) =>
    importContent(account, request, reportProgress),
  );
  useAndroidBack(task.isSuccess ? null : onBack);
  if (task.isSuccess) {
    return <FinishedImport countText={formatWriteCount(preview, task.data, formatter)} />;
  }

  const hasWrites = plan.some(isWritten);
  const startImport = (): void =>
    task.startTask({ content, preview: plan, shouldReplaceProfile, createId });
  const footer = task.isPending ? (
    <ProgressCard label="Importing" progress={task.progress} />
  ) : (
    <>
      {task.isError && <FieldError message={describeFailure(task.error)} />}
      <Button
        label={hasWrites ? `Import ${formatWriteCount(preview, plan, formatter)}` : 'Done'}
        onPress={hasWrites ? startImport : navigateBack}
      />
      {!hasWrites && <TextButton label="Choose another file" onPress={onBack} />}
    </>
  );

  return (
    <Screen header={<NavigationHeader title="" onBack={onBack} />} footer={footer}>
      <QuestionHeader
        title={hasWrites ? 'Ready to import' : 'Nothing new to add'}
        hint={`${describeSource(content, formatter)} ${hasWrites ? 'Nothing is saved yet.' : 'Nothing was changed.'}`}
      />
      <PlanOverview sections={sections}>
        {preview.plan.some(isProfileConflict) && (
          <ListCard>
            <SwitchRow
              title="Use the export's settings"
              subtitle="Replaces your goals, cycle settings, units and hidden numbers"
              isOn={shouldReplaceProfile}
              onChange={setShouldReplaceProfile}
            />
          </ListCard>
        )}
      </PlanOverview>
    </Screen>
  );
}
