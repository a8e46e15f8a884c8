import { createOpenPeriod, type CycleRecords } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { EditorSheet } from '../../ui/form-sheet';
import { PeriodEditor } from './period-editor';

interface NewPeriodSheetProps {
  records: CycleRecords;
  onClose: () => void;
}

/** Always adds a period, whereas the Log sheet edits the one that covers its date. */
export function NewPeriodSheet({ records, onClose }: NewPeriodSheetProps): ReactNode {
  const { createId } = useServices();
  const [newPeriod] = useState(() => createOpenPeriod(createId(), records.today));
  const [isDirty, setIsDirty] = useState(false);
  return (
    <EditorSheet title="Add a period" hasUnsavedChanges={isDirty} onClose={onClose}>
      <PeriodEditor
        initialPeriod={newPeriod}
        records={records}
        onSaved={onClose}
        onDirtyChange={setIsDirty}
      />
    </EditorSheet>
  );
}
