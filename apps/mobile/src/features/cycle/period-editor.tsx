import { countDaysBetween, flowSchema, type CycleRecords, type Period } from '@pcos/core';
import { useEffect, type ReactNode } from 'react';
import { useDeleteRecord } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { Button, TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Dialog } from '../../ui/dialog';
import { Overline } from '../../ui/headers';
import { Row } from '../../ui/layout';
import { SheetBody } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { TextField } from '../../ui/text-field';
import { FLOW_NAMES } from './cycle-labels';
import { DateRangeCard } from './date-range-card';
import { usePeriodForm, type ExtensionOffer } from './use-period-form';

/** An open period that started longer ago than this has probably ended on an unknown date. */
const RECENT_PERIOD_DAYS = 14;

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

function FlowChips(
  props: Pick<Period, 'flow'> & { onChange: (flow: Period['flow']) => void },
): ReactNode {
  return (
    <Row isWrapping role="radiogroup" aria-label="Flow">
      {flowSchema.options.map((flow) => (
        <Chip
          key={flow}
          role="radio"
          label={FLOW_NAMES[flow]}
          isSelected={props.flow === flow}
          onPress={() => props.onChange(props.flow === flow ? null : flow)}
        />
      ))}
    </Row>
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
      footer={<Button label="Save" isDisabled={isSaveDisabled} onPress={form.submitForm} />}
    >
      {props.children}
      <DateRangeCard
        range={period}
        openEndLabel={isRecent ? 'Not yet' : "I don't remember"}
        error={errors.startDate ?? errors.endDate}
        onChange={changePeriod}
      />
      <Overline>Flow</Overline>
      <FlowChips flow={period.flow} onChange={(flow) => changePeriod({ flow })} />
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
        label="Note"
        value={period.note}
        error={errors.note}
        onChangeText={form.handleChange('note')}
        multiline
      />
      {storedPeriod && (
        <TextButton
          label="Delete period"
          color="error"
          onPress={() => deletePeriod(storedPeriod)}
        />
      )}
      {extensionOffer && <ExtensionDialog offer={extensionOffer} />}
    </SheetBody>
  );
}
