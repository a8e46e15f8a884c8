import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import { DEFAULT_REPORT_SECTIONS, reportOptionsSchema, type ReportOptions } from '@pcos/core';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/account-context';
import { useHasAccess } from '../../account/entitlements';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useServices } from '../../services/services-context';
import { useToday } from '../../services/use-today';
import type { LocalValue } from '../../storage/local-values';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { openPaywall } from '../paywall';
import { ReportForm } from './report-form';
import { ReportPreview } from './report-preview';
import { createRecentRange } from './report-range-card';

const DEFAULT_DAY_COUNT = 180;

const STORED_OPTIONS: LocalValue<ReportOptions | null> = {
  key: 'reportOptions',
  // Questions over the limit are kept too, for the user to shorten.
  schema: reportOptionsSchema.extend({ questions: z.string() }),
  defaultValue: null,
};

function ReportEditor({ initialOptions }: { initialOptions: ReportOptions }): ReactNode {
  const account = useAccount();
  const [range, setRange] = useState(createRecentRange(useToday(), DEFAULT_DAY_COUNT));
  const [options, setOptions] = useState(initialOptions);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function changeOptions(changes: Partial<ReportOptions>): void {
    const changedOptions = { ...options, ...changes };
    setOptions(changedOptions);
    saveLocalValue(account, STORED_OPTIONS, changedOptions).catch(noop);
  }

  if (isPreviewOpen) {
    return <ReportPreview range={range} options={options} onBack={() => setIsPreviewOpen(false)} />;
  }
  return (
    <ReportForm
      range={range}
      options={options}
      onRangeChange={setRange}
      onOptionsChange={changeOptions}
      onPreview={() => setIsPreviewOpen(true)}
    />
  );
}

export function ReportScreen(): ReactNode {
  const { locale } = useServices();
  const storedOptions = useLocalValue(STORED_OPTIONS);
  if (!useHasAccess('doctor_report')) {
    return (
      <Screen header={<NavigationHeader title="Doctor report" />}>
        <EmptyState
          illustration={stethoscope}
          title="Walk in prepared"
          message="Your cycles, symptoms, medicines, lab results and questions on a page that a doctor can read in a minute. It's part of Premium."
          action={{ label: 'See plans', onPress: () => openPaywall('doctor_report') }}
        />
      </Screen>
    );
  }
  if (storedOptions === undefined) return <Screen />;
  const paperSize = locale.usesUsUnits ? 'letter' : 'a4';
  return (
    <ReportEditor
      initialOptions={
        storedOptions ?? { sections: DEFAULT_REPORT_SECTIONS, questions: '', paperSize }
      }
    />
  );
}
