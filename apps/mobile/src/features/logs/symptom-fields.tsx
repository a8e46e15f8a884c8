import {
  filterLogEntries,
  getSymptomName,
  type CalendarDate,
  type CustomSymptom,
  type SymptomFormValues,
  type SymptomUsage,
} from '@pcos/core';
import { uniq } from 'es-toolkit';
import { useFormikContext } from 'formik';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { Overline } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { FieldError } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { CustomSymptomSheet } from './custom-symptom-sheet';
import type { EntryDetails } from './entry-footer';
import { SeverityCard } from './severity-card';
import { listSymptomSections, type SymptomSection } from './symptom-sections';
import { useDayLogEntries } from './use-day-log-entries';
import { useHistoryLock } from './use-history-lock';

const DEFAULT_SEVERITY = 3;

type SymptomValues = SymptomFormValues & EntryDetails;

interface SymptomSelection {
  symptoms: SymptomValues['symptoms'];
  /** Selects the symptom, by default at its last severity. */
  selectSymptom: (symptomKey: string, severity?: number) => unknown;
  deselectSymptom: (symptomKey: string) => unknown;
}

function useSymptomSelection(usages: SymptomUsage[]): SymptomSelection {
  const { values, setValues } = useFormikContext<SymptomValues>();
  const omitSymptom = (key: string): SymptomValues['symptoms'] =>
    values.symptoms.filter(({ symptomKey }) => symptomKey !== key);
  const getLastSeverity = (key: string): number =>
    usages.find(({ symptomKey }) => symptomKey === key)?.lastSeverity ?? DEFAULT_SEVERITY;
  return {
    symptoms: values.symptoms,
    selectSymptom: (symptomKey, severity = getLastSeverity(symptomKey)) =>
      setValues({
        ...values,
        hasNoSymptoms: false,
        symptoms: [...omitSymptom(symptomKey), { symptomKey, severity }],
      }),
    deselectSymptom: (symptomKey) => setValues({ ...values, symptoms: omitSymptom(symptomKey) }),
  };
}

function SymptomGroup(props: SymptomSection & SymptomSelection): ReactNode {
  const { title, symptomKeys, symptoms, selectSymptom, deselectSymptom } = props;
  const severities = new Map(symptoms.map(({ symptomKey, severity }) => [symptomKey, severity]));
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.xs }}>
      <Overline>{title}</Overline>
      <Row isWrapping>
        {symptomKeys.map((key) => (
          <Chip
            key={key}
            role="checkbox"
            label={getSymptomName(key)}
            isSelected={severities.has(key)}
            onPress={() => (severities.has(key) ? deselectSymptom(key) : selectSymptom(key))}
          />
        ))}
      </Row>
      {symptomKeys.map((key) => {
        const severity = severities.get(key);
        return severity === undefined ? null : (
          <SeverityCard
            key={key}
            symptomName={getSymptomName(key)}
            severity={severity}
            onChange={(level) => selectSymptom(key, level)}
          />
        );
      })}
    </Column>
  );
}

/** Returns no name for a locked date. */
function useLoggedSymptomNames(date: CalendarDate): string[] {
  const entries = filterLogEntries(useDayLogEntries(date) ?? [], 'symptom');
  const { isDateLocked } = useHistoryLock();
  if (isDateLocked(date)) return [];
  return uniq(entries.map(({ symptomKey }) => getSymptomName(symptomKey))).sort();
}

/** On a date that has symptoms, names them instead of offering a choice that would be refused. */
function NoSymptomsField(): ReactNode {
  const { values, errors, setValues } = useFormikContext<SymptomValues>();
  const isToday = useToday() === values.time.localDate;
  const loggedNames = useLoggedSymptomNames(values.time.localDate);
  if (loggedNames.length > 0 && !values.hasNoSymptoms) {
    return <Banner icon={Check} message={`Already logged: ${loggedNames.join(', ')}`} />;
  }
  return (
    <Column gap="xs" align="flex-start">
      <Chip
        role="checkbox"
        label={isToday ? 'No symptoms today' : 'No symptoms that day'}
        isSelected={values.hasNoSymptoms}
        onPress={() => setValues({ ...values, symptoms: [], hasNoSymptoms: !values.hasNoSymptoms })}
      />
      <FieldError message={errors.hasNoSymptoms} />
    </Column>
  );
}

interface SymptomFieldsProps {
  usages: SymptomUsage[];
  customSymptoms: CustomSymptom[];
  editedKey: string | undefined;
}

export function SymptomFields(props: SymptomFieldsProps): ReactNode {
  const selection = useSymptomSelection(props.usages);
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);
  const selectedKeys = selection.symptoms.map(({ symptomKey }) => symptomKey);
  return (
    <>
      {props.editedKey === undefined && <NoSymptomsField />}
      {listSymptomSections({ ...props, selectedKeys }).map((section) => (
        <SymptomGroup key={section.title} {...section} {...selection} />
      ))}
      <Row>
        <Chip label="Add your own" icon={Plus} onPress={() => setIsCustomSheetOpen(true)} />
      </Row>
      {isCustomSheetOpen && (
        <CustomSymptomSheet
          customSymptoms={props.customSymptoms}
          onAdded={selection.selectSymptom}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </>
  );
}
