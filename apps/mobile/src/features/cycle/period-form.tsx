import {
  createOpenPeriod,
  isDateInRange,
  type CalendarDate,
  type Cycle,
  type Period,
} from '@pcos/core';
import Droplet from 'lucide-react-native/icons/droplet';
import { useState, type ReactNode } from 'react';
import { useEditableRecord } from '../../account/use-records';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { useCycleOverview, type CycleOverview } from './cycle-overview';
import { PeriodEditor } from './period-editor';

interface PeriodFormProps {
  /** The period to edit. Without it, the form opens the period on `date`, or a new one. */
  periodId?: string;
  /** Defaults to today. */
  date?: CalendarDate;
  onSaved: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function findPeriodOnDate(cycles: readonly Cycle[], date: CalendarDate): Period | null {
  return cycles.find(({ bleeding }) => isDateInRange(date, bleeding))?.period ?? null;
}

function PeriodOnDateForm(props: PeriodFormProps & CycleOverview): ReactNode {
  const { records, cycles, date = records.today, onSaved, onDirtyChange } = props;
  const { createId } = useServices();
  const [newPeriod] = useState(() => createOpenPeriod(createId(), date));
  const [existingPeriod, setExistingPeriod] = useState(() => findPeriodOnDate(cycles, date));
  const period = existingPeriod ?? newPeriod;
  return (
    <PeriodEditor key={period.id} initialPeriod={period} {...{ records, onSaved, onDirtyChange }}>
      {existingPeriod && (
        <Banner
          icon={Droplet}
          tone="menstrual"
          message="You're editing the period that covers this day."
          action={{ label: 'Add another', onPress: () => setExistingPeriod(null) }}
        />
      )}
    </PeriodEditor>
  );
}

/** The Period tab of the Log sheet. */
export function PeriodForm(props: PeriodFormProps): ReactNode {
  const { periodId, onSaved, onDirtyChange } = props;
  const overview = useCycleOverview();
  const editedPeriod = useEditableRecord('period', periodId);
  if (overview === undefined || editedPeriod === undefined) return null;
  if (editedPeriod === null) return <PeriodOnDateForm {...props} {...overview} />;
  const { records } = overview;
  return <PeriodEditor initialPeriod={editedPeriod} {...{ records, onSaved, onDirtyChange }} />;
}
