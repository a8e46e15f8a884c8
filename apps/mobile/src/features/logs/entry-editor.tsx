import searchIllustration from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { LogEntry } from '@pcos/core';
import type { ReactNode } from 'react';
import { useEditableRecord } from '../../account/use-records';
import { useDeleteRecord } from '../../account/use-write-records';
import { EmptyState } from '../../ui/empty-state';
import { SheetBody } from '../../ui/sheet';
import type { LogFormProps } from './entry-form';
import { LockedEntryNotice } from './locked-entry-notice';
import { MovementForm } from './movement-form';
import { SupplementForm } from './supplement-form';
import { SymptomForm } from './symptom-form';
import { useExclusiveAction } from './use-exclusive-action';
import { useHistoryLock } from './use-history-lock';
import { WaterForm } from './water-form';
import { WeightForm } from './weight-form';

type FormCallbacks = Pick<LogFormProps, 'onSaved' | 'onDirtyChange'>;

function StoredEntryForm({ entry, ...callbacks }: FormCallbacks & { entry: LogEntry }): ReactNode {
  const deleteRecord = useDeleteRecord();
  const deleteEntry = useExclusiveAction(() => {
    // Closing first keeps the sheet from showing the entry as missing.
    callbacks.onSaved();
    return deleteRecord('logEntry', entry, 'Entry deleted');
  });
  const formProps = { ...callbacks, onDelete: deleteEntry };
  switch (entry.type) {
    case 'symptom':
    case 'no_symptoms':
      return <SymptomForm {...formProps} entry={entry} />;
    case 'weight':
      return <WeightForm {...formProps} entry={entry} />;
    case 'water':
      return <WaterForm {...formProps} entry={entry} />;
    case 'supplement':
      return <SupplementForm {...formProps} entry={entry} />;
    case 'movement':
      return <MovementForm {...formProps} entry={entry} />;
  }
}

export function EntryEditor({
  recordId,
  ...callbacks
}: FormCallbacks & { recordId: string }): ReactNode {
  const entry = useEditableRecord('logEntry', recordId);
  const { isRecordLocked } = useHistoryLock();
  if (entry === undefined) return null;
  if (entry === null) {
    return (
      <SheetBody>
        <EmptyState
          illustration={searchIllustration}
          title="This entry is no longer here"
          message="It may have been deleted on another phone."
        />
      </SheetBody>
    );
  }
  if (isRecordLocked(entry)) return <LockedEntryNotice />;
  return <StoredEntryForm entry={entry} {...callbacks} />;
}
