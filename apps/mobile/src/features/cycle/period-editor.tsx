import { countDaysBetween, flowSchema, type CycleRecords, type Period } from '@pcos/core';
import { useEffect, type ReactNode } from 'react';
import { useDeleteRecord } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { ListCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Overline } from '../../ui/headers';
import { RadioChips } from '../../ui/radio-chips';
import { SaveButtons } from '../../ui/save-buttons';
import { SheetBody } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { TextField } from '../../ui/text-field';
import { FLOW_NAMES } from './cycle-labels';
import { DateRangeCard } from './date-range-card';
import { usePeriodForm, type ExtensionOffer } from './use-period-form';

/** An open period that started longer ago than this has probably ended on an unknown date. */
const RECENT_PERIOD_DAYS = 14;

const FLOW_OPTIONS = flowSchema.options.map((value) => ({ value, label: FLOW_NAMES[value] }));

function ExtensionDialog({ offer }: { offer: ExtensionOffer }): ReactNode {
  const date = useFormatter().formatDate(offer.previousPeriod.startDate, 'long');
  return (
    <Dialog
      title="Is this the same period?"
      message={`It starts just after the one that began on ${date}. Bleeding often stops for a day or two and comes back.`}
      confirmAction={{ label: 'Make it one period', onPress: offer.accept }}
      secondaryAction={{ label: 'Keep them separate', onPress: offer.decline }}
      onCancel={offer.cancel}
    />
  );
}

interface PeriodEditorProps {
  initialPeriod: Period;
  records: CycleRecords;
  onSaved: () => void;
  onDirtyChange: (isDirty: boolean) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PeriodEditor(props: PeriodEditorProps): ReactNode {
  const { initialPeriod, records, onSaved, onDirtyChange } = props;
  const deleteRecord = useDeleteRecord();
  const { form, errors, extensionOffer } = usePeriodForm(initialPeriod, records, onSaved);
  const period = form.values;
  const changePeriod = (changes: Partial<Period>): void =>
    void form.setValues({ ...period, ...changes });
  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);

  const storedPeriod = records.periods.find(({ id }) => id === period.id);
  const isCycleFinished = records.periods.some(
    ({ id, startDate }) => id !== period.id && startDate > period.startDate,
  );
  const isRecent = countDaysBetween(period.startDate, records.today) <= RECENT_PERIOD_DAYS;
  const isSaveDisabled = form.isSubmitting || Object.keys(errors).length > 0;

  async function deletePeriod(stored: Period): Promise<void> {
    if (await deleteRecord('period', stored, 'Period deleted')) onSaved();
  }

  return (
    <SheetBody
      footer={
        <SaveButtons
          isSaveDisabled={isSaveDisabled}
          onSave={form.submitForm}
          onDelete={storedPeriod && (() => deletePeriod(storedPeriod))}
        />
      }
    >
      {props.children}
      <DateRangeCard
        range={period}
        openEndLabel={isRecent ? 'Not yet' : "I don't remember"}
        canEndToday={isRecent && period.startDate < records.today}
        error={errors.startDate ?? errors.endDate}
        onChange={changePeriod}
      />
      <Overline>Flow</Overline>
      <RadioChips
        label="Flow"
        options={FLOW_OPTIONS}
        value={period.flow}
        onChange={(flow) => changePeriod({ flow: flow === period.flow ? null : flow })}
      />
      {isCycleFinished && (
        <ListCard>
          <SwitchRow
            title="Leave this cycle out of predictions"
            subtitle="For an odd one, such as after an illness"
            isOn={period.isCycleExcluded}
            onChange={(isCycleExcluded) => changePeriod({ isCycleExcluded })}
          />
        </ListCard>
      )}
      <TextField
        label="Note (optional)"
        value={period.note}
        error={errors.note}
        onChangeText={form.handleChange('note')}
        multiline
      />
      {extensionOffer && <ExtensionDialog offer={extensionOffer} />}
    </SheetBody>
  );
}
