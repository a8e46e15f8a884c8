import { calendarDateSchema } from '@pcos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { z } from 'zod';
import { navigateBack } from '../../ui/navigate-back';
import { SheetFrame } from '../../ui/sheet';
import { TabStrip } from '../../ui/tab-strip';
import { DiscardChangesDialog, useLeaveGuard, type LeaveRequest } from '../../ui/use-leave-guard';
import { PeriodForm } from '../cycle';
import { EntryEditor } from './entry-editor';
import type { LogFormProps } from './entry-form';
import { LOG_TABS } from './log-labels';
import { MovementForm } from './movement-form';
import { logTabSchema, type LogTab } from './open-log-sheet';
import { SupplementForm } from './supplement-form';
import { SymptomForm } from './symptom-form';
import { WaterForm } from './water-form';
import { WeightForm } from './weight-form';

const paramsSchema = z.object({
  tab: logTabSchema.catch('symptom'),
  date: calendarDateSchema.optional().catch(undefined),
  recordId: z.string().optional().catch(undefined),
});

const TAB_OPTIONS = logTabSchema.options.map((tab) => ({ value: tab, label: LOG_TABS[tab].name }));

const NEW_ENTRY_FORMS: Record<LogTab, ComponentType<Omit<LogFormProps, 'entry'>>> = {
  symptom: SymptomForm,
  period: PeriodForm,
  weight: WeightForm,
  water: WaterForm,
  supplement: SupplementForm,
  movement: MovementForm,
};

export function LogSheet(): ReactNode {
  const { tab: initialTab, date, recordId } = paramsSchema.parse(useLocalSearchParams());
  const [tab, setTab] = useState(initialTab);
  const [isDirty, setIsDirty] = useState(false);
  const [tabRequest, setTabRequest] = useState<LeaveRequest | null>(null);
  const { request, leaveScreen } = useLeaveGuard(isDirty);
  const callbacks = { onSaved: leaveScreen, onDirtyChange: setIsDirty };

  function requestTab(nextTab: LogTab): void {
    if (nextTab === tab) return;
    const confirm = (): void => {
      setTabRequest(null);
      setIsDirty(false);
      setTab(nextTab);
    };
    if (isDirty) setTabRequest({ confirm, cancel: () => setTabRequest(null) });
    else confirm();
  }

  const dialog = <DiscardChangesDialog request={request ?? tabRequest} />;
  if (recordId !== undefined) {
    return (
      <SheetFrame title={`Edit ${LOG_TABS[tab].name.toLowerCase()}`} onClose={navigateBack}>
        {tab === 'period' ? (
          <PeriodForm periodId={recordId} {...callbacks} />
        ) : (
          <EntryEditor recordId={recordId} {...callbacks} />
        )}
        {dialog}
      </SheetFrame>
    );
  }

  const NewEntryForm = NEW_ENTRY_FORMS[tab];
  return (
    <SheetFrame title={LOG_TABS[tab].prompt} onClose={navigateBack} isTall>
      <TabStrip options={TAB_OPTIONS} value={tab} onChange={requestTab} />
      <NewEntryForm date={date} {...callbacks} />
      {dialog}
    </SheetFrame>
  );
}
