import {
  buildSharedData,
  filterLogEntries,
  getSharedSymptomRange,
  type ShareField,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';
import { Sheet, SheetBody } from '../../ui/sheet';
import { useCycleRecords } from '../cycle';
import { SharedDataCards } from './shared-data-cards';

interface PreviewSheetProps {
  shareFields: ShareField[];
  onClose: () => void;
}

/** Built from this phone's records by the function that the server uses for the partner. */
export function PreviewSheet({ shareFields, onClose }: PreviewSheetProps): ReactNode {
  const cycleRecords = useCycleRecords();
  const entries = useRecords('logEntry', { dateRange: getSharedSymptomRange(useToday()) });
  const symptomEntries = entries && filterLogEntries(entries, 'symptom');
  const records = cycleRecords && symptomEntries && { ...cycleRecords, symptomEntries };
  return (
    <Sheet title="Their view" closeLabel="Done" isTall onClose={onClose}>
      <SheetBody>
        {records && <SharedDataCards sharedData={buildSharedData(records, shareFields)} />}
      </SheetBody>
    </Sheet>
  );
}
