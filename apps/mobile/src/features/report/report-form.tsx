import {
  reportOptionsSchema,
  validateReportRange,
  type DateRange,
  type ReportOptions,
} from '@pcos/core';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { validateWithSchema } from '../../ui/form';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { FieldError, TextField } from '../../ui/text-field';
import { listAvailableSections, REPORT_SECTIONS } from './build-report-document';
import { ReportRangeCard } from './report-range-card';

const PAPER_SIZES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

interface ReportFormProps {
  range: DateRange;
  options: ReportOptions;
  onRangeChange: (range: DateRange) => void;
  onOptionsChange: (changes: Partial<ReportOptions>) => void;
  onPreview: () => void;
}

export function ReportForm({
  range,
  options,
  onRangeChange,
  onOptionsChange,
  onPreview,
}: ReportFormProps): ReactNode {
  const sections = listAvailableSections(useSettings());
  const questionsError = validateWithSchema(reportOptionsSchema, options).questions;
  const hasSection = sections.some((section) => options.sections.includes(section));
  const isValid = hasSection && !questionsError && !validateReportRange(range);
  return (
    <Screen
      header={<NavigationHeader title="Doctor report" />}
      footer={
        <>
          <FieldError message={hasSection ? undefined : 'Tick at least one thing to include'} />
          <Button label="Preview" isDisabled={!isValid} onPress={onPreview} />
        </>
      }
    >
      <SectionHeader title="Time covered" />
      <ReportRangeCard range={range} onChange={onRangeChange} />
      <SectionHeader title="What to include" />
      <ListCard>
        {sections.map((section) => (
          <ListRow
            key={section}
            role="checkbox"
            aria-checked={options.sections.includes(section)}
            title={REPORT_SECTIONS[section].title}
            trailing={<CheckMark isChecked={options.sections.includes(section)} />}
            onPress={() => onOptionsChange({ sections: xor(options.sections, [section]) })}
          />
        ))}
      </ListCard>
      <SectionHeader title="Your questions" />
      <TextField
        label="One question a line. They're kept for next time."
        placeholder="What would you like to ask?"
        multiline
        value={options.questions}
        error={questionsError}
        onChangeText={(questions) => onOptionsChange({ questions })}
      />
      <SectionHeader title="Paper" />
      <SegmentedControl
        label="Paper size"
        options={PAPER_SIZES}
        value={options.paperSize}
        onChange={(paperSize) => onOptionsChange({ paperSize })}
      />
    </Screen>
  );
}
